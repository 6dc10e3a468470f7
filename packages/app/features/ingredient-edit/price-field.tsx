import { t } from "@lingui/core/macro";
import { describeMatchPart } from "@splitter/app/wording/amounts";
import { formatYen, TAX_PERCENTS, type TaxChoice } from "@splitter/core";
import { Button, Caption, Chips, Text, WrapRow } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useEditor, useFormPart } from "./editor";
import { RowTextField } from "./row-text-field";

export function PriceField(): ReactNode {
  const { send, openedAtom } = useEditor();
  const tax = useFormPart((form) => form.tax);
  const showsPercentOff = useFormPart((form) => form.showsPercentOff);
  const openedWithIt = useAtomValue(openedAtom).showsPercentOff;
  return (
    <View className="gap-2">
      <WrapRow>
        <RowTextField
          field="price"
          next="bought"
          numeric
          takesLetters
          prefix="¥"
          note={<FinalPrice />}
          className="shrink grow basis-[10rem]"
        />
        {showsPercentOff && (
          <RowTextField
            field="percentOff"
            next="bought"
            numeric
            takesLetters
            autoFocus={!openedWithIt}
            className="max-w-full basis-[7rem]"
          />
        )}
      </WrapRow>
      <Chips<TaxChoice>
        label={t`Tax`}
        choices={[
          { value: 0, label: t`Tax included` },
          ...TAX_PERCENTS.map((percent) => ({ value: percent, label: t`+${percent}%` })),
        ]}
        selected={tax}
        onSelect={(choice) => send({ kind: "choose-tax", tax: choice })}
      >
        <Button
          label={t`% off`}
          variant={showsPercentOff ? "secondary" : "ghost"}
          compact
          aria-expanded={showsPercentOff}
          onPress={() => send({ kind: "toggle-percent-off" })}
        />
      </Chips>
      <MatchPart />
    </View>
  );
}

/** Shown unless the field already says it in plain digits. */
function FinalPrice(): ReactNode {
  const yen = useFormPart(({ price }, { priceYen }) =>
    String(priceYen) === price.trim() ? undefined : priceYen,
  );
  return (
    yen !== undefined && (
      <Text size="sm" strong tabular className="mr-auto">{`= ${formatYen(yen)}`}</Text>
    )
  );
}

function MatchPart(): ReactNode {
  const part = useFormPart((_, { save }) => save && describeMatchPart(save.row));
  return part && <Caption>{part}</Caption>;
}
