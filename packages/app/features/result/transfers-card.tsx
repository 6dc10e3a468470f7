import { t } from "@lingui/core/macro";
import { Trans } from "@lingui/react/macro";
import { formatDateRange } from "@splitter/app/wording/formats";
import { FigureRow, Heading, isolate, Text, TextBlock } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  type Bill,
  describeCorrection,
  describeTransfer,
  type NamedTransfer,
  nameTransfers,
  verdictOf,
} from "./words";

const DENSITIES = {
  roomy: { words: "base", figure: "lg", padding: "py-2" },
  close: { words: "sm", figure: "base", padding: "py-1" },
  tight: { words: "xs", figure: "sm", padding: "py-0.5" },
} as const;

type Density = keyof typeof DENSITIES;
type TransfersCardProps = { bill: Bill; density: Density };

/** The one block of solid colour, since it is what everyone looks for. */
export function TransfersCard({ bill, density }: TransfersCardProps): ReactNode {
  const { title, detail } = verdictOf(bill);
  const correction = describeCorrection(bill);
  return (
    <View testID="transfers" className="rounded-lg bg-primary px-3 pt-2 pb-1">
      <TextBlock color="on-primary" size={DENSITIES[density].words}>
        <View className="pb-1.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Heading className="max-w-full">{t`Who pays whom`}</Heading>
            <Text size="xs" className="max-w-full">
              {formatDateRange(bill.dishes)}
            </Text>
          </View>
          {correction && (
            <Text size="2xs" strong>
              {correction}
            </Text>
          )}
        </View>
        {detail ? (
          <View className="pb-2">
            <Text strong>{title}</Text>
            <Text size="sm">{detail}</Text>
          </View>
        ) : (
          <View role="list">
            {nameTransfers(bill, bill.transfers).map((transfer) => (
              <TransferRow key={transfer.key} transfer={transfer} density={density} />
            ))}
          </View>
        )}
      </TextBlock>
    </View>
  );
}

function TransferRow({
  transfer,
  density,
}: {
  transfer: NamedTransfer;
  density: Density;
}): ReactNode {
  const { figure, padding } = DENSITIES[density];
  const payer = <Text strong>{isolate(transfer.payer)}</Text>;
  const receiver = <Text strong>{isolate(transfer.receiver)}</Text>;
  return (
    <View role="listitem" accessible aria-label={describeTransfer(transfer)}>
      {transfer.isPayersFirst && <View className="h-[1px] bg-on-primary opacity-25" />}
      <FigureRow figure={transfer.amount} size={figure} className={padding}>
        <Text>
          <Trans>
            {payer} pays {receiver}
          </Trans>{" "}
        </Text>
      </FigureRow>
    </View>
  );
}
