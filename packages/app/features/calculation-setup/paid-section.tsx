import { t } from "@lingui/core/macro";
import { correctedAtom, listedAtom, setupAtom } from "@splitter/app/atoms/setup";
import { earlierTransfers, formatYen } from "@splitter/core";
import {
  Caption,
  Card,
  CheckRow,
  Disclosure,
  DisclosureArrow,
  FigureRow,
  Text,
} from "@splitter/ui";
import { atom, useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useEditSetup } from "./use-edit-setup";

const paidAtom = atom((get) => get(setupAtom).paid);

/** Shows only when the setup corrects a saved calculation. */
export function PaidSection(): ReactNode {
  const corrected = useAtomValue(correctedAtom);
  const listed = useAtomValue(listedAtom);
  const offered = earlierTransfers(corrected, useAtomValue(paidAtom));
  const editSetup = useEditSetup();
  const [isOpen, setIsOpen] = useState(false);
  if (offered.length === 0) return null;

  const names = new Map([
    ...corrected.flatMap(({ lines }) =>
      lines.map((line) => [line.participantId, line.nameSnapshot] as const),
    ),
    ...listed.map(({ id, name }) => [id, name] as const),
  ]);
  const count = offered.length;
  const paidCount = offered.filter(({ isPaid }) => isPaid).length;

  return (
    <Card className="px-3 py-2">
      <Disclosure
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-2"
      >
        <View className="flex-1">
          <Text strong>{t`Has anyone paid already?`}</Text>
          <Caption>{t`Earlier transfers ticked as paid: ${paidCount} of ${count}`}</Caption>
        </View>
        <DisclosureArrow isOpen={isOpen} />
      </Disclosure>
      {isOpen &&
        offered.map(({ key, transfer, isPaid }) => {
          const payer = names.get(transfer.fromId) ?? "";
          const receiver = names.get(transfer.toId) ?? "";
          return (
            <CheckRow
              key={key}
              checked={isPaid}
              onToggle={() =>
                editSetup((setup) => ({ ...setup, paid: { ...setup.paid, [key]: !isPaid } }))
              }
            >
              <FigureRow figure={formatYen(transfer.amountYen)} strong={false}>
                <Text>{t`${payer} has paid ${receiver}`}</Text>
              </FigureRow>
            </CheckRow>
          );
        })}
    </Card>
  );
}
