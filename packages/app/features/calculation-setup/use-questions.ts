import { plural } from "@lingui/core/macro";
import {
  calculateStep,
  type DraftAnswer,
  type Step,
  tickStep,
} from "@splitter/app/atoms/draft-steps";
import { showNote } from "@splitter/app/feedback/toast";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { links } from "@splitter/app/navigation/links";
import type { Dish } from "@splitter/core";
import { usePrompt } from "@splitter/ui";
import { router } from "expo-router";
import { useStore } from "jotai";
import { useDraft } from "./draft-scope";
import { wordQuestion } from "./question-words";

type Asking = { tick: (dishes: readonly Dish[]) => void; calculate: () => void };

/** Ticks and calculates, and first asks whatever the app cannot know. */
export function useQuestions(): Asking {
  const store = useStore();
  const which = useDraft();
  const ask = usePrompt();

  function take(answer: DraftAnswer): void {
    const steps: Step[] = [];
    trySaving(() => steps.push(answer()));
    const [step] = steps;
    if (!step) return;
    if (step.kind === "show-result") router.navigate(links.result(which.billId));
    else if (step.kind === "show-draft") router.dismissTo(links.setup(step.billId));
    else if (step.kind !== "ticked") ask(wordQuestion(step, store.get, which, take));
    else if (step.passedOver.length > 0) {
      const count = step.passedOver.length;
      showNote(
        plural(count, {
          one: "# dish is left out, as it is in another bill",
          other: "# dishes are left out, as they are already in a bill",
        }),
      );
    }
  }

  return {
    tick: (dishes) => take(() => tickStep(store, which, dishes)),
    calculate: () => take(() => calculateStep(store, which)),
  };
}
