import { usePrompt } from "@splitter/ui";
import { type Href, router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { Platform } from "react-native";
import { useBrowserLeaveGuard } from "./browser-leave-guard";

/** Asks before a changed form is left. Returns the way out for after a save or delete. */
export function useLeaveGuard(hasChanges: boolean): (destination: Href) => void {
  const ask = usePrompt();
  const navigation = useNavigation();
  const isFinished = useRef(false);

  const askToLeave = (leave: () => void): void => {
    const discard = (): void => {
      isFinished.current = true;
      leave();
    };
    if (isFinished.current || !hasChanges) leave();
    else {
      ask({
        title: "Discard changes?",
        message: "What you typed here has not been saved.",
        dismissLabel: "Keep editing",
        action: { label: "Discard", onConfirm: discard },
      });
    }
  };
  useBrowserLeaveGuard(hasChanges, askToLeave);
  // Switching this on renders the whole navigator, which a first keystroke would wait for. Only iOS
  // needs it off meanwhile, to keep its swipe back.
  usePreventRemove(hasChanges || Platform.OS !== "ios", ({ data }) =>
    askToLeave(() => navigation.dispatch(data.action)),
  );

  return (destination) => {
    isFinished.current = true;
    router.dismissTo(destination);
  };
}
