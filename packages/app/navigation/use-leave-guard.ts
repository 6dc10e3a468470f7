import { usePrompt } from "@splitter/ui";
import { type Href, router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useBrowserLeaveGuard } from "./browser-leave-guard";

/** Asks before a changed form is left. Returns the way out for after a save or delete. */
export function useLeaveGuard(hasChanges: boolean): (destination: Href) => void {
  const ask = usePrompt();
  const navigation = useNavigation();
  const isFinished = useRef(false);

  useBrowserLeaveGuard(hasChanges);
  usePreventRemove(hasChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isFinished.current) return leave();
    ask({
      title: "Discard changes?",
      message: "What you typed here has not been saved.",
      dismissLabel: "Keep editing",
      action: { label: "Discard", onConfirm: leave },
    });
  });

  return (destination) => {
    isFinished.current = true;
    router.dismissTo(destination);
  };
}
