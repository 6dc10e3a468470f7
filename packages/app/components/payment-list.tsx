import { t } from "@lingui/core/macro";
import { nameTransfers } from "@splitter/app/wording/bills";
import type { CalcLine, Transfer } from "@splitter/core";
import { FigureRow, ShowMore, Text } from "@splitter/ui";
import type { ReactNode } from "react";

type PaymentListProps = {
  lines: readonly CalcLine[];
  payments: readonly Transfer[];
  firstCount: number;
};

export function PaymentList({ lines, payments, firstCount }: PaymentListProps): ReactNode {
  return (
    <ShowMore
      items={nameTransfers(lines, payments)}
      firstCount={firstCount}
      renderItem={({ key, payer, receiver, amount }) => (
        <FigureRow key={key} figure={amount} strong={false}>
          <Text>{t`${payer} paid ${receiver}`}</Text>
        </FigureRow>
      )}
    />
  );
}
