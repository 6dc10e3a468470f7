import { t } from "@lingui/core/macro";
import { type NamedTransfer, nameTransfers } from "@splitter/app/wording/bills";
import { formatDateRange } from "@splitter/app/wording/formats";
import type { Result } from "@splitter/core";
import { FigureRow, Heading, isolate, Text, TextBlock } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { describeCorrection, describeReplaced, describeTransfer, verdictOf } from "./words";

const DENSITIES = {
  roomy: { words: "md", figure: "lg", padding: "py-2" },
  close: { words: "sm", figure: "md", padding: "py-0.5" },
  tight: { words: "xs", figure: "sm", padding: "py-0" },
} as const;

type Density = keyof typeof DENSITIES;
type TransfersCardProps = { result: Result; density: Density };

/** The one block of solid colour, since it is what everyone looks for. It is grey once replaced. */
export function TransfersCard({ result, density }: TransfersCardProps): ReactNode {
  const { lines, dishes } = result.calculation;
  const { title, detail } = verdictOf(result);
  const replaced = describeReplaced(result);
  const correction = describeCorrection(result);
  return (
    <View
      testID="transfers"
      className={
        replaced ? "rounded-lg bg-subtle px-3 pt-2 pb-1" : "rounded-lg bg-primary px-3 pt-2 pb-1"
      }
    >
      <TextBlock color="on-primary" size={DENSITIES[density].words}>
        <View className="pb-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Heading size="base" className="max-w-full">
              {replaced ? t`Replaced version` : t`Who pays whom`}
            </Heading>
            <Text size="xs" className="max-w-full">
              {formatDateRange(dishes)}
            </Text>
          </View>
          {(replaced ?? correction) && (
            <Text size={density === "roomy" ? "xs" : "2xs"}>{replaced ?? correction}</Text>
          )}
        </View>
        {detail ? (
          <View className="pb-2">
            <Text strong>{title}</Text>
            <Text size="sm">{detail}</Text>
          </View>
        ) : (
          <View role="list">
            {nameTransfers(lines, result.owed).map((transfer) => (
              <TransferRow key={transfer.key} transfer={transfer} density={density} />
            ))}
          </View>
        )}
      </TextBlock>
    </View>
  );
}

/**
 * The sentence in pieces that wrap as wholes. In one run of text, Japanese breaks inside a word,
 * and a browser's capture scatters the words of a right-to-left name.
 */
function piecesOf({ payer, receiver }: NamedTransfer): { slot: string; name?: string }[] {
  const names: Record<string, string> = { "%1": payer, "%2": receiver };
  return t`${{ payer: "%1" }} pays ${{ receiver: "%2" }}`
    .split(" ")
    .map((slot) => ({ slot, name: names[slot] }));
}

function TransferRow({
  transfer,
  density,
}: {
  transfer: NamedTransfer;
  density: Density;
}): ReactNode {
  const { figure, padding } = DENSITIES[density];
  return (
    <View role="listitem" accessible aria-label={describeTransfer(transfer)}>
      {transfer.isPayersFirst && <View className="h-[1px] bg-on-primary opacity-25" />}
      <FigureRow figure={transfer.amount} size={figure} className={padding}>
        <View className="flex-row flex-wrap">
          {piecesOf(transfer).map(({ slot, name }) => (
            <Text key={slot} strong={name !== undefined} className="max-w-full">
              {`${isolate(name ?? slot)}\u00a0`}
            </Text>
          ))}
        </View>
      </FigureRow>
    </View>
  );
}
