import { plural, t } from "@lingui/core/macro";
import { dishStateAtom } from "@splitter/app/atoms/dishes";
import type { DraftAnswer, DraftQuestion } from "@splitter/app/atoms/draft-steps";
import { type DraftAtoms, NEW_BILL } from "@splitter/app/atoms/drafts";
import { formatDateRange, formatNames } from "@splitter/app/wording/formats";
import { markName } from "@splitter/app/wording/sharing";
import { datedDishesOf, formatYen } from "@splitter/core";
import type { Answer, Question } from "@splitter/ui";
import type { Getter } from "jotai";

const NAMED_DISHES = 5;

/** What "Start a new bill" would lose, if anything. */
function describeDiscarded(get: Getter): string | undefined {
  const dates = formatDateRange(get(NEW_BILL.tickedDishesAtom));
  if (dates !== "")
    return t`A new bill discards the unsaved ticks, people and ratios for ${dates}.`;
  return get(NEW_BILL.listedAtom).length > 0
    ? t`A new bill discards the people and ratios that you had chosen for one.`
    : undefined;
}

export function wordQuestion(
  question: DraftQuestion,
  get: Getter,
  which: DraftAtoms,
  take: (answer: DraftAnswer) => void,
): Question {
  const main = (label: string, answer: DraftAnswer): Answer => ({
    label,
    onPress: () => take(answer),
  });
  const other: typeof main = (label, answer) => ({ ...main(label, answer), variant: "secondary" });

  switch (question.kind) {
    case "other-bill": {
      const count = question.dishes.length;
      const dishNames = formatNames(question.dishes, NAMED_DISHES);
      const dates = formatDateRange(question.bill.standing.dishes);
      const total = formatYen(question.bill.standing.totalYen);
      return {
        title: plural(count, {
          one: "This dish is already in a bill",
          other: "These # dishes are already in a bill",
        }),
        message: t`People have been charged for ${dishNames} already. You can correct the ${total} bill for ${dates}, or charge them again in this one.`,
        answers: [
          other(t`Charge it again`, question.chargeAgain),
          main(t`Correct that bill`, question.correctThat),
        ],
      };
    }
    case "further-day": {
      const dates = formatDateRange(datedDishesOf(get(which.dataAtom)));
      const newDates = formatDateRange(question.dishes);
      const dishNames = formatNames(question.dishes, NAMED_DISHES);
      return {
        title: t`Add ${newDates} to this bill?`,
        message: t`This bill is for ${dates}. Everyone in it would share ${dishNames} too. A new bill changes no saved one.`,
        warning: describeDiscarded(get),
        answers: [
          other(t`Add to this bill`, question.add),
          main(t`Start a new bill`, question.startNew),
        ],
      };
    }
    case "doubts": {
      const { dropped, stillCharged, correctThis, startNew } = question;
      const lines = [
        ...dropped.map(({ dishId, name, totalYen }) => {
          const dishName = markName(name, get(dishStateAtom)(dishId));
          const total = formatYen(totalYen);
          return t`The ${total} for ${dishName} comes off the bill.`;
        }),
        ...stillCharged.map(({ name }) => t`${name} has been deleted, but is still charged.`),
      ];
      if (startNew)
        lines.push(t`A new bill takes only the other dishes, and discards this correction.`);
      return {
        title: t`Correct the bill for ${{ dates: formatDateRange(get(which.billAtom)?.standing.dishes ?? []) }}?`,
        message: lines.join("\n"),
        warning: startNew && describeDiscarded(get),
        answers: [
          ...(startNew ? [other(t`Start a new bill`, startNew)] : []),
          main(t`Correct this bill`, correctThis),
        ],
      };
    }
  }
}
