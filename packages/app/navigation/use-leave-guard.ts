import { t } from "@lingui/core/macro";
import { type Question, usePrompt } from "@splitter/ui";
import { type Href, router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { Platform } from "react-native";
import { useBrowserLeaveGuard } from "./browser-leave-guard";

export function discardQuestion(discard: () => void): Question {
  return {
    title: t`Discard changes?`,
    message: t`What you typed here has not been saved.`,
    dismissLabel: t`Keep editing`,
    answers: [{ label: t`Discard`, variant: "destructive", onPress: discard }],
  };
}

/** Asks before a changed form is left. Returns the way out for after a save or delete. */
export function useLeaveGuard(hasChanges: boolean): (destination?: Href) => void {
  const ask = usePrompt();
  const navigation = useNavigation();
  const isFinished = useRef(false);

  const askToLeave = (leave: () => void): void => {
    const discard = (): void => {
      isFinished.current = true;
      leave();
    };
    if (isFinished.current || !hasChanges) leave();
    else ask(discardQuestion(discard));
  };
  useBrowserLeaveGuard(hasChanges, askToLeave);
  // Switching this on renders the whole navigator, which a first keystroke would wait for. Only iOS
  // needs it off meanwhile, to keep its swipe back.
  usePreventRemove(hasChanges || Platform.OS !== "ios", ({ data }) =>
    askToLeave(() => navigation.dispatch(data.action)),
  );

  return (destination) => {
    isFinished.current = true;
    if (destination) router.dismissTo(destination);
    else router.dismiss();
  };
}
