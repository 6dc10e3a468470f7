import { t } from "@lingui/core/macro";
import { PaymentList } from "@splitter/app/components/payment-list";
import type { Result } from "@splitter/core";
import { Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export function PaymentsCard({ result: { calculation, payments } }: { result: Result }): ReactNode {
  if (payments.length === 0) return null;
  return (
    <View testID="payments" className="rounded-lg bg-tint px-3 py-1.5">
      <Text strong>{t`Already paid`}</Text>
      <PaymentList lines={calculation.lines} payments={payments} firstCount={payments.length} />
    </View>
  );
}
