import { t } from "@lingui/core/macro";
import { PaymentList } from "@splitter/app/components/payment-list";
import { links } from "@splitter/app/navigation/links";
import { Button, Card, Text, TextBlock } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDraft } from "./draft-scope";

/** First on a correction, since its new transfers allow only for what is recorded here. */
export function PaymentsSection(): ReactNode {
  const bill = useAtomValue(useDraft().billAtom);
  if (!bill) return null;
  const hasPayments = bill.payments.length > 0;
  return (
    <Card testID="payments" className={hasPayments ? "px-3 pt-0" : "px-3 py-0.5"}>
      <View className="-mr-2 flex-row flex-wrap items-center justify-between">
        <Text strong className="shrink">
          {hasPayments ? t`Already paid` : t`Has anyone paid already?`}
        </Text>
        <Button
          label={t`Payments`}
          variant="ghost"
          compact
          className="ml-auto"
          onPress={() => router.navigate(links.payments(bill.id))}
        />
      </View>
      <TextBlock size="sm">
        <PaymentList lines={bill.standing.lines} payments={bill.payments} firstCount={4} />
      </TextBlock>
    </Card>
  );
}
