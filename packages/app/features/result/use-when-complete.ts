import { t } from "@lingui/core/macro";
import {
  type Concerns,
  damagesAmong,
  damagesAtom,
  isNewerFormatAtom,
} from "@splitter/app/atoms/stored/damage";
import { usePrompt } from "@splitter/ui";
import { useStore } from "jotai";

/** Runs something that passes a bill on, after asking if data may be missing from it. */
export function useWhenComplete(concerns: Concerns): (passOn: () => void) => void {
  const store = useStore();
  const ask = usePrompt();
  return (passOn) => {
    const damages = damagesAmong(store.get(damagesAtom), concerns);
    if (damages.length === 0 && !store.get(isNewerFormatAtom)) return passOn();
    ask({
      title: t`This bill may be incomplete`,
      message: t`Some data could not be read and is left out, so these amounts may be wrong.`,
      answers: [{ label: t`Continue anyway`, variant: "destructive", onPress: passOn }],
    });
  };
}
