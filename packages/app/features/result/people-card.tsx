import { describeShift } from "@splitter/app/wording/rounding";
import { type CalcLine, formatYen, type Report, roundingShiftYen } from "@splitter/core";
import {
  Bar,
  Caption,
  Card,
  ChevronDownIcon,
  ChevronUpIcon,
  FigureRow,
  Heading,
  Icon,
  Tappable,
  Text,
} from "@splitter/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { PaidBreakdown } from "./paid-breakdown";

type PeopleCardProps = {
  report: Report;
  /** Only a fresh result can be traced back to ingredients: they may have changed since a save. */
  isTraceable?: boolean;
};

export function PeopleCard({ report, isTraceable = false }: PeopleCardProps): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const barMax = Math.max(...report.lines.flatMap((line) => [line.paidYen, line.shareYen]));

  return (
    <Card className="pb-0">
      <Heading>Each person</Heading>
      <Caption className="pb-2">
        Paid counts only what was used. The bar is what they paid; the mark is their fair share.
      </Caption>
      {report.lines.map((line) => {
        const id = line.participantId;
        const isOpen = id === openId;
        return (
          <View key={id} testID="person" className="border-border border-t">
            {isTraceable ? (
              <Tappable
                role="button"
                aria-expanded={isOpen}
                onPress={() => setOpenId(isOpen ? undefined : id)}
                className="active:opacity-70"
              >
                <PersonFigures line={line} barMax={barMax}>
                  <Icon glyph={isOpen ? ChevronUpIcon : ChevronDownIcon} color="subtle" size={16} />
                </PersonFigures>
              </Tappable>
            ) : (
              <PersonFigures line={line} barMax={barMax} />
            )}
            {isOpen && <PaidBreakdown line={line} dishes={report.dishes} />}
          </View>
        );
      })}
    </Card>
  );
}

function describeBalance(balanceYen: number): string {
  const direction = balanceYen > 0 ? "receives" : "pays";
  return `${balanceYen === 0 ? "even" : direction} ${formatYen(Math.abs(balanceYen))}`;
}

type PersonFiguresProps = { line: CalcLine; barMax: number; children?: ReactNode };

function PersonFigures({ line, barMax, children }: PersonFiguresProps): ReactNode {
  const shiftYen = roundingShiftYen(line);
  return (
    <View className="gap-0.5 py-3">
      <FigureRow
        figure={describeBalance(line.balanceYen)}
        color={line.balanceYen > 0 ? "primary" : "foreground"}
      >
        <View className="flex-row items-center gap-1">
          <Text strong className="shrink">
            {line.nameSnapshot}
          </Text>
          {children}
        </View>
      </FigureRow>
      <Bar value={line.paidYen} mark={line.shareYen} max={barMax} />
      <View className="flex-row flex-wrap gap-x-3">
        <Caption tabular>{`Ratio ${line.ratio}`}</Caption>
        <Caption tabular>{`Paid ${formatYen(line.paidYen)}`}</Caption>
        <Caption tabular>{`Fair share ${formatYen(line.shareYen)}`}</Caption>
      </View>
      {shiftYen !== 0 && <Caption tabular>{`${describeShift(shiftYen)} from rounding`}</Caption>}
    </View>
  );
}
