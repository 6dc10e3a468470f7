import { t } from "@lingui/core/macro";
import { saveRowsAtom } from "@splitter/app/atoms/ingredients";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { formatYen, type MatchPlan } from "@splitter/core";
import { Button, FooterNote, LiveText, type Question, usePrompt, WrapRow } from "@splitter/ui";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";

function describePlan({ total, sumYen, rows }: MatchPlan): string {
  if (!total.ok) return t`Type the total that is printed on the receipt.`;
  if (rows.length === 0) return t`These lines match the printed total.`;
  const amount = formatYen(Math.abs(total.value - sumYen));
  if (total.value === sumYen) return t`These lines go back to their own prices.`;
  return total.value < sumYen
    ? t`${amount} comes off these lines, in proportion.`
    : t`${amount} is added to these lines, in proportion.`;
}

function wordDoubt({ doubt, sumYen }: MatchPlan, totalYen: number): Question {
  const total = formatYen(totalYen);
  const amount = formatYen(Math.abs(totalYen - sumYen));
  return doubt === "high"
    ? {
        title: t`Is a line missing?`,
        message: t`${total} is ${amount} more than these lines. Matching makes the guests pay that too. If it was for something else, take it off the total first.`,
      }
    : {
        title: t`Is ${total} the right total?`,
        message: t`It is ${amount} less than these lines, which is more than 20% off.`,
      };
}

type MatchFooterProps = { plan: MatchPlan; onProblem: () => void };

export function MatchFooter({ plan, onProblem }: MatchFooterProps): ReactNode {
  const saveRows = useSetAtom(saveRowsAtom);
  const ask = usePrompt();
  const { total, rows, undoRows } = plan;
  const isMatched = total.ok && rows.length === 0;
  const write = (): boolean => trySaving(() => saveRows(rows));

  function match(): void {
    if (!total.ok) onProblem();
    else if (!plan.doubt) write();
    else
      ask({
        ...wordDoubt(plan, total.value),
        answers: [{ label: t`Match anyway`, onPress: write }],
      });
  }

  return (
    <>
      <FooterNote>
        <WrapRow className="items-center gap-y-0">
          <LiveText
            role="status"
            strong={isMatched}
            color={isMatched ? "primary" : "subtle"}
            className="shrink grow basis-32"
          >
            {describePlan(plan)}
          </LiveText>
          {undoRows.length > 0 && (
            <Button
              label={t`Undo`}
              spokenLabel={t`Undo the match`}
              variant="ghost"
              compact
              className="ml-auto pr-0"
              onPress={() => trySaving(() => saveRows(undoRows))}
            />
          )}
        </WrapRow>
      </FooterNote>
      <Button label={t`Match the printed total`} disabled={isMatched} onPress={match} />
    </>
  );
}
