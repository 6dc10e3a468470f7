import { t } from "@lingui/core/macro";
import { ingredientsAtom, purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { NameMatches } from "@splitter/app/components/name-matches";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { links } from "@splitter/app/navigation/links";
import { formatYen, receiptTotalWith } from "@splitter/core";
import {
  Caption,
  ChevronRightIcon,
  Icon,
  SelectControl,
  Tappable,
  useShortChoices,
} from "@splitter/ui";
import { router } from "expo-router";
import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useEditor, useFormPart } from "./editor";
import { RowTextField } from "./row-text-field";

const FIRST_BUYERS = 20;

const recentBuyersFirstAtom = atom((get) => {
  const lastPlaces = new Map<string, number>();
  get(ingredientsAtom).forEach((row, place) => void lastPlaces.set(row.buyerId, place));
  const placeOf = (id: string): number => lastPlaces.get(id) ?? -1;
  return [...get(rosterAtom)].sort((a, b) => placeOf(b.id) - placeOf(a.id));
});

/** One box: its arrow picks from the roster, and its text takes any name. */
export function BuyerField({ opensReceipt }: { opensReceipt: boolean }): ReactNode {
  const editor = useEditor();
  const people = useAtomValue(recentBuyersFirstAtom);
  const text = useFormPart(({ buyer }) => buyer);
  const known = useAtomValue(purchaseBookAtom).findBuyer(text);
  const setBuyer = (name: string): void =>
    editor.send({ kind: "type", field: "buyer", text: name });
  const { choices, onChange } = useShortChoices(
    people,
    ({ id, name }) => ({ value: id, label: name }),
    known?.id ?? "",
    (id) => setBuyer(people.find((person) => person.id === id)?.name ?? ""),
    FIRST_BUYERS,
  );

  return (
    <View className="gap-2">
      <RowTextField
        field="buyer"
        next="name"
        placeholder={t`Type a name`}
        autoCapitalize="words"
        autoFocus={text === ""}
        selectsText
        note={
          known ? (
            <ReceiptLink isDisabled={!opensReceipt} />
          ) : (
            text.trim() !== "" && <Caption>{t`New person`}</Caption>
          )
        }
        trailing={
          people.length > 0 && (
            <SelectControl
              arrowOnly
              label={t`Choose the buyer`}
              choices={[{ value: "", label: t`Someone new…` }, ...choices]}
              value={known?.id ?? ""}
              onChange={onChange}
              onChosen={editor.focusStart}
            />
          )
        }
      />
      {!known && (
        <NameMatches
          people={people}
          text={text}
          onPick={({ name }) => {
            setBuyer(name);
            editor.focus("name");
          }}
        />
      )}
    </View>
  );
}

/** The buyer's purchases of the day, this one included, to check against the paper. */
function ReceiptLink({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { formAtom } = useEditor();
  const { buyerId, date, rowId } = useDerived((get) => {
    const { buyer, dishId, rowId } = get(formAtom);
    const book = get(purchaseBookAtom);
    return { buyerId: book.findBuyer(buyer)?.id ?? "", date: book.dateOf(dishId), rowId };
  });
  if (isDisabled)
    return (
      <Caption tabular>
        <ReceiptTotal />
      </Caption>
    );
  return (
    // A thumb high, though it takes only a label's room. It reaches upwards, away from the arrow.
    <Tappable
      role="button"
      className="-mt-[20px] -mb-1 min-h-11 max-w-full flex-row items-center pt-[20px] pb-1 active:opacity-70"
      onPress={() => router.push(links.receipt(buyerId, date, rowId))}
    >
      <Caption strong tabular isLimited color="primary" className="shrink">
        <ReceiptTotal />
      </Caption>
      <Icon glyph={ChevronRightIcon} color="primary" size={16} />
    </Tappable>
  );
}

/** Bare text, so that a keystroke in the price renders nothing around it. */
function ReceiptTotal(): ReactNode {
  const { formAtom, planAtom } = useEditor();
  const total = useDerived((get) =>
    formatYen(receiptTotalWith(get(formAtom), get(planAtom), get(purchaseBookAtom))),
  );
  return t`Receipt ${total}`;
}
