import type { Report } from "@splitter/core";
import { FigureRow, Heading, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { namedTransfers, transferSentence } from "./words";

/** The one block of solid colour, since it is what everyone looks for. */
export function TransfersCard({ report }: { report: Report }): ReactNode {
  if (report.transfers.length === 0) return null;
  return (
    <View testID="transfers" className="rounded-lg bg-primary px-4 pt-3 pb-1">
      <Heading color="on-primary" className="pb-2">
        Who pays whom
      </Heading>
      <View role="list">
        {namedTransfers(report).map((transfer) => (
          <View
            key={transfer.key}
            role="listitem"
            accessible
            aria-label={transferSentence(transfer)}
          >
            <View className="h-[1px] bg-on-primary opacity-25" />
            <FigureRow figure={transfer.amount} size="lg" color="on-primary" className="py-2">
              <Text color="on-primary">
                <Text strong color="on-primary">
                  {transfer.from}
                </Text>
                {" pays "}
                <Text strong color="on-primary">
                  {transfer.to}
                </Text>{" "}
              </Text>
            </FigureRow>
          </View>
        ))}
      </View>
    </View>
  );
}
