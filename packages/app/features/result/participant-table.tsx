import { t } from "@lingui/core/macro";
import { joinWithDots } from "@splitter/app/wording/formats";
import { type Account, accountsOf, type CalcLine, formatYen, type Result } from "@splitter/core";
import { isolate, Text, TextBlock } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Cell, ColumnHeadings, useColumnWidths } from "./table-layout";
import { describeBalance, describeHandedOver } from "./words";

export type AccountProps = {
  account: Account;
  /** Of the paid, share and balance columns. Without them, figures stand under their name. */
  widths?: readonly number[];
};

type ParticipantTableProps = { result: Result; renderAccount: (props: AccountProps) => ReactNode };

export function ParticipantTable({ result, renderAccount }: ParticipantTableProps): ReactNode {
  const accounts = accountsOf(result);
  const widths = useColumnWidths(
    accounts.map(({ paidYen }) => paidYen),
    accounts.map(({ shareYen }) => shareYen),
    accounts.flatMap(({ toPayYen, toReceiveYen }) => [toPayYen, toReceiveYen]),
  );
  const last = result.payments.length > 0 ? t`Still owed` : t`Balance`;
  return (
    <View>
      {widths && <ColumnHeadings widths={widths} labels={[t`Paid`, t`Fair share`, last]} />}
      {accounts.map((account) => (
        <View
          key={account.head.participantId}
          testID="result-line"
          className="border-border border-t pb-0.5"
        >
          {renderAccount({ account, widths })}
        </View>
      ))}
    </View>
  );
}

type Figures = Pick<CalcLine, "paidYen" | "shareYen">;

function labelFigures({ paidYen, shareYen }: Figures): string[] {
  const paid = formatYen(paidYen);
  const share = formatYen(shareYen);
  return [t`Paid ${paid}`, t`Fair share ${share}`];
}

/** A household's rows as a screen reader says them, since that sees no columns. */
export function describeAccount(account: Account): string {
  return joinWithDots(
    ...[account.head, ...account.others].flatMap(({ nameSnapshot, ratio, ...figures }) => [
      nameSnapshot,
      t`Ratio ${ratio}`,
      ...labelFigures(figures),
    ]),
    ...describeBalance(account).flatMap(({ label, amount }) => [label, amount]),
    describeHandedOver(account),
  );
}

type RowProps = Pick<AccountProps, "widths"> & {
  name: string;
  /** Stands beside the name. */
  tag?: string;
  figures: Figures;
  arrow?: ReactNode;
  balance?: ReactNode;
};

/** A name that does not fit beside its figures takes a line of its own, and is not broken up. */
function Row({ name, tag, figures, widths, arrow, balance }: RowProps): ReactNode {
  const isMember = !balance;
  return (
    <>
      <View
        className={
          isMember
            ? "flex-row flex-wrap items-center gap-x-2 pl-3"
            : "flex-row flex-wrap items-center gap-x-2"
        }
      >
        <View className="max-w-full flex-row items-center gap-0.5">
          <Text strong={!isMember} className="shrink">
            {tag ? `${isolate(name)} ${tag}` : isolate(name)}
          </Text>
          {arrow}
        </View>
        <View className="ml-auto max-w-full flex-row items-center">
          {widths && (
            <>
              <Cell>{formatYen(figures.paidYen)}</Cell>
              <Cell width={widths[1]}>{formatYen(figures.shareYen)}</Cell>
            </>
          )}
          <View style={{ width: widths?.[2] }} className="shrink">
            {balance}
          </View>
        </View>
      </View>
      {!widths && (
        <View
          className={isMember ? "flex-row flex-wrap gap-x-3 pl-8" : "flex-row flex-wrap gap-x-3"}
        >
          {labelFigures(figures).map((figure) => (
            <Text key={figure} tabular isLimited color="subtle" className="max-w-full">
              {figure}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}

function tagOf({ ratio }: CalcLine): string | undefined {
  return ratio === 1 ? undefined : `×${ratio}`;
}

/** One line for a person. A family's line has its sums, with each member beneath. */
export function AccountRows({
  account,
  widths,
  arrow,
}: AccountProps & { arrow?: ReactNode }): ReactNode {
  const { head, others } = account;
  const isFamily = others.length > 0;
  const handedOver = describeHandedOver(account);
  const balances = describeBalance(account);
  // What has changed hands shares a line with the first label, which keeps the picture short.
  const lifted = handedOver && balances[0]?.amount ? balances[0] : undefined;
  return (
    <>
      {handedOver && (
        <Text size="2xs" color={lifted?.color ?? "subtle"} className="-mb-0.5 text-right">
          {joinWithDots(handedOver, lifted?.label)}
        </Text>
      )}
      <Row
        name={head.nameSnapshot}
        tag={isFamily ? `+${others.length}` : tagOf(head)}
        figures={account}
        widths={widths}
        arrow={arrow}
        balance={balances.map((balance) => (
          <TextBlock key={balance.label} color={balance.color}>
            {balance !== lifted && (
              <Text size="2xs" className={balance.amount ? "-mb-0.5 text-right" : "text-right"}>
                {balance.label}
              </Text>
            )}
            {balance.amount && (
              <Text strong tabular className="text-right">
                {balance.amount}
              </Text>
            )}
          </TextBlock>
        ))}
      />
      {isFamily && (
        <TextBlock color="subtle">
          {[head, ...others].map((line) => (
            <Row
              key={line.participantId}
              name={line.nameSnapshot}
              tag={tagOf(line)}
              figures={line}
              widths={widths}
            />
          ))}
        </TextBlock>
      )}
    </>
  );
}
