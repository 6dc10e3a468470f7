import { t } from "@lingui/core/macro";
import { hasUnsavedChoicesAtom } from "@splitter/app/atoms/setup";
import { usePrompt } from "@splitter/ui";
import { useStore } from "jotai";

/** Runs something that replaces the setup, after asking if that would lose choices. */
export function useReplaceSetup(): (replace: () => void) => void {
  const store = useStore();
  const ask = usePrompt();
  return (replace) => {
    if (!store.get(hasUnsavedChoicesAtom)) return replace();
    ask({
      title: t`Discard the current setup?`,
      message: t`Its ticks, people and ratios are not in a saved calculation.`,
      answers: [{ label: t`Discard`, variant: "destructive", onPress: replace }],
    });
  };
}
