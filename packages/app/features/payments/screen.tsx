import { t } from "@lingui/core/macro";
import { addPaymentAtom, billByIdAtom, undoPaymentAtom } from "@splitter/app/atoms/bills";
import { concernsOfBill } from "@splitter/app/atoms/stored/damage";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { links } from "@splitter/app/navigation/links";
import { type NamedTransfer, nameTransfers } from "@splitter/app/wording/bills";
import { formatDateRange, formatDay, joinWithDots } from "@splitter/app/wording/formats";
import { type Bill, formatYen, stillOwed, sumOfTransfers } from "@splitter/core";
import {
  Button,
  Caption,
  CardRow,
  FigureRow,
  FormScroll,
  Heading,
  Page,
  PlusIcon,
  ShowMore,
  Text,
} from "@splitter/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

export function PaymentsScreen(): ReactNode {
  const { bill: id = "" } = useLocalSearchParams<{ bill?: string }>();
  const bill = useAtomValue(billByIdAtom).get(id);
  if (!bill) return <MissingRecord of="calculations" />;
  return (
    <Page
      title={t`Payments`}
      subtitle={formatDateRange(bill.standing.dishes)}
      onBack={() => router.dismiss()}
    >
      <FormScroll
        footer={
          <Button
            label={t`Other amount`}
            icon={PlusIcon}
            variant="outline"
            disabled={bill.standing.lines.length < 2}
            onPress={() => router.navigate(links.otherAmount(id))}
          />
        }
      >
        <StorageNotice concerns={concernsOfBill(bill.standing)} />
        <StillOwed bill={bill} />
        <AlreadyPaid bill={bill} />
      </FormScroll>
    </Page>
  );
}

function StillOwed({ bill }: { bill: Bill }): ReactNode {
  const addPayment = useSetAtom(addPaymentAtom);
  const owed = stillOwed(bill.standing, bill.payments);
  return (
    <View testID="still-owed" className="gap-2">
      <FigureRow figure={formatYen(sumOfTransfers(owed))} size="2xl">
        <Heading>{t`Still owed`}</Heading>
      </FigureRow>
      {owed.length === 0 && <Caption>{t`Nobody owes anything.`}</Caption>}
      <TransferRows
        transfers={nameTransfers(bill.standing.lines, owed)}
        describe={({ payer, receiver }) =>
          t({ context: "beside a button", message: `${payer} pays ${receiver}` })
        }
        renderButton={({ payer, receiver, amount, ...transfer }) => (
          <Button
            label={t`Mark as paid`}
            spokenLabel={t`Mark as paid: ${amount} from ${payer} to ${receiver}`}
            variant="secondary"
            compact
            className="ml-auto px-3"
            onPress={() => trySaving(() => addPayment(bill.id, transfer))}
          />
        )}
      />
    </View>
  );
}

function AlreadyPaid({ bill }: { bill: Bill }): ReactNode {
  const undoPayment = useSetAtom(undoPaymentAtom);
  if (bill.payments.length === 0) return null;
  return (
    <View testID="already-paid" className="gap-2">
      <Heading>{t`Already paid`}</Heading>
      <TransferRows
        transfers={nameTransfers(bill.standing.lines, bill.payments)}
        describe={({ payer, receiver, createdAt }) =>
          joinWithDots(
            t({ context: "beside a button", message: `${payer} paid ${receiver}` }),
            formatDay(createdAt),
          )
        }
        renderButton={({ id, payer, receiver, amount }) => (
          <Button
            label={t`Undo`}
            spokenLabel={t`Undo: ${amount} from ${payer} to ${receiver}`}
            variant="ghost"
            compact
            className="ml-auto"
            onPress={() => trySaving(() => undoPayment(id))}
          />
        )}
      />
    </View>
  );
}

type TransferRowsProps<Item> = {
  transfers: readonly Item[];
  describe: (transfer: Item) => string;
  renderButton: (transfer: Item) => ReactNode;
};

function TransferRows<Item extends NamedTransfer>({
  transfers,
  describe,
  renderButton,
}: TransferRowsProps<Item>): ReactNode {
  return (
    <View>
      <ShowMore
        items={transfers}
        firstCount={30}
        renderItem={(transfer) => (
          <CardRow
            key={transfer.key}
            isFirst={transfer === transfers[0]}
            isLast={transfer === transfers.at(-1)}
            className="flex-row flex-wrap items-center gap-x-3 px-3 py-2"
          >
            <View className="shrink grow basis-[7rem]">
              <Text strong tabular>
                {transfer.amount}
              </Text>
              <Caption>{describe(transfer)}</Caption>
            </View>
            {renderButton(transfer)}
          </CardRow>
        )}
      />
    </View>
  );
}
