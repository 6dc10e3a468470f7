import { t } from "@lingui/core/macro";
import { joinFacts } from "@splitter/app/wording/formats";
import { type CalcLine, formatYen, type Household, householdsOf } from "@splitter/core";
import { isolate, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Columns } from "./table-layout";
import { describeBalance } from "./words";

export type ParticipantProps = { line: CalcLine; household: Household; columns?: Columns };

type ParticipantTableProps = {
  lines: readonly CalcLine[];
  /** Without them, each person's figures stand under their name. */
  columns?: Columns;
  renderParticipant: (participant: ParticipantProps) => ReactNode;
};

export function ParticipantTable({
  lines,
  columns,
  renderParticipant,
}: ParticipantTableProps): ReactNode {
  return (
    <View>
      {columns && (
        <View aria-hidden className="flex-row items-end pb-1">
          <Text color="subtle" className="flex-1">{t`Person`}</Text>
          <Cell width={columns.ratio} isQuiet text={t`Ratio`} />
          <Cell width={columns.paid} isQuiet text={t`Paid`} />
          <Cell width={columns.share} isQuiet text={t`Fair share`} />
          <Cell width={columns.balance} isQuiet text={t`Balance`} />
        </View>
      )}
      {householdsOf(lines).map((household) => (
        <View key={household.head.participantId} className="border-border border-t py-0.5">
          {[household.head, ...household.others].map((line) => (
            <View key={line.participantId} testID="result-line">
              {renderParticipant({ line, household, columns })}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Cell({
  width,
  text,
  isQuiet,
}: {
  width: number;
  text: string;
  isQuiet?: boolean;
}): ReactNode {
  return (
    <View style={{ width }} className={isQuiet ? "pl-0.5" : undefined}>
      <Text tabular color={isQuiet ? "subtle" : "foreground"} className="text-right">
        {text}
      </Text>
    </View>
  );
}

function labelledFigures({ ratio, paidYen, shareYen }: CalcLine): string[] {
  const paid = formatYen(paidYen);
  const share = formatYen(shareYen);
  return [t`Ratio ${ratio}`, t`Paid ${paid}`, t`Fair share ${share}`];
}

/** A row as a screen reader says it, since that sees no columns. */
export function describeParticipant({ line, household }: ParticipantProps): string {
  const name = household.head.nameSnapshot;
  const balance =
    line === household.head ? Object.values(describeBalance(household)) : [t`Pays with ${name}`];
  return joinFacts(line.nameSnapshot, ...labelledFigures(line), ...balance);
}

export function ParticipantFigures({
  line,
  household,
  columns,
  arrow,
}: ParticipantProps & { arrow?: ReactNode }): ReactNode {
  const isHead = line === household.head;
  const { label, amount } = describeBalance(household);
  const color = line.balanceYen > 0 ? "primary" : "foreground";
  return (
    <View className="flex-row flex-wrap items-center py-[1px]">
      <View
        className={
          columns
            ? "flex-1 flex-row items-center gap-0.5"
            : "shrink grow basis-28 flex-row items-center gap-0.5"
        }
      >
        <Text strong={isHead} className="shrink">
          {isHead ? line.nameSnapshot : `+ ${isolate(line.nameSnapshot)}`}
        </Text>
        {arrow}
      </View>
      {columns && (
        <>
          <Cell width={columns.ratio} isQuiet text={String(line.ratio)} />
          <Cell width={columns.paid} text={formatYen(line.paidYen)} />
          <Cell width={columns.share} text={formatYen(line.shareYen)} />
        </>
      )}
      <View
        style={{ width: columns?.balance }}
        className={
          columns && !columns.isLabelBeside
            ? "items-end"
            : "ml-auto max-w-full flex-row flex-wrap justify-end gap-x-1"
        }
      >
        {isHead && (
          <Text color={amount ? color : "subtle"} className="text-right">
            {label}
          </Text>
        )}
        {isHead && amount && (
          <Text strong tabular color={color}>
            {amount}
          </Text>
        )}
      </View>
      {!columns && (
        <View className="w-full flex-row flex-wrap gap-x-3">
          {labelledFigures(line).map((figure) => (
            <Text key={figure} tabular color="subtle" className="max-w-full">
              {figure}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
