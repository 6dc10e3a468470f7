import { t } from "@lingui/core/macro";
import { describeChanges, formatUsage, listDishesOf } from "@splitter/app/wording/amounts";
import {
  formatYen,
  type Ingredient,
  type RowQuestion,
  type RowSave,
  usedCostYen,
} from "@splitter/core";
import type { Answer, Question } from "@splitter/ui";

export function wordQuestion(
  question: RowQuestion,
  dishNameOf: (id: string) => string,
  take: (save: RowSave) => void,
): Question {
  const answer = (label: string, save: RowSave, variant?: "secondary"): Answer => ({
    label,
    variant,
    onPress: () => take(save),
  });
  const anotherPack = (save: RowSave): Answer =>
    answer(t`Another pack for ${{ price: formatYen(save.row.priceYen) }}`, save, "secondary");
  const describeUse = (row: Ingredient): string => {
    const dishName = dishNameOf(row.dishId);
    const usage = formatUsage(row);
    const cost = formatYen(usedCostYen([row]));
    return t`${dishName}: ${usage}, ${cost}`;
  };

  switch (question.kind) {
    case "alike": {
      const { purchase, samePurchase } = question;
      const [{ name, priceYen }] = purchase;
      const price = formatYen(priceYen);
      const dishNames = listDishesOf(purchase, dishNameOf);
      return {
        title: t`Is this the same purchase?`,
        message: [
          t`This buyer's ${name} for ${price} is in ${dishNames} already. As one purchase, it comes to this:`,
          describeUse(samePurchase.row),
          ...describeChanges(samePurchase.changes, dishNameOf),
        ].join("\n"),
        answers: [anotherPack(question.anotherPack), answer(t`Same purchase`, samePurchase)],
      };
    }
    case "resized":
      return {
        title: t`What did the other dishes use?`,
        message: [
          t`If they keep their part of it:`,
          ...question.others.map(({ byPart }) => describeUse(byPart)),
          "",
          t`If they keep their amount:`,
          ...question.others.map(({ byAmount }) => describeUse(byAmount)),
        ].join("\n"),
        answers: [
          answer(t`Keep their amount`, question.keepAmount, "secondary"),
          answer(t`Keep their part`, question.keepPart, "secondary"),
        ],
      };
    case "overused":
      return {
        title: t`That is more than was bought`,
        message: [
          t`If it was all one purchase, the dishes can share it like this:`,
          ...question.shared.map(describeUse),
        ].join("\n"),
        answers: [anotherPack(question.anotherPack), answer(t`Share the purchase`, question.share)],
      };
    case "matched":
      return {
        title: t`Undo the match to the printed total?`,
        message: [
          t`This line is no longer as it was matched, so the receipt's lines go back to their own prices. You can match them again.`,
          "",
          ...describeChanges(question.undoMatch.changes, dishNameOf),
        ].join("\n"),
        answers: [answer(t`Save`, question.undoMatch)],
      };
  }
}
