import { t } from "@lingui/core/macro";
import type { Report } from "@splitter/core";
import { FigureRow, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { nameTransfers } from "./words";

export function PaymentsCard({ report }: { report: Report }): ReactNode {
  const payments = nameTransfers(report, report.payments);
  if (payments.length === 0) return null;
  return (
    <View testID="payments" className="gap-0.5 rounded-lg bg-tint px-3 py-2">
      <Text strong>{t`Already paid, and taken off the transfers above`}</Text>
      {payments.map(({ key, payer, receiver, amount }) => (
        <FigureRow key={key} figure={amount} strong={false}>
          <Text>{t`${payer} has paid ${receiver}`}</Text>
        </FigureRow>
      ))}
    </View>
  );
}
