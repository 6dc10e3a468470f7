import { t } from "@lingui/core/macro";
import { portionOf, textOf } from "@splitter/core";
import { Chips, type Choice, WrapRow } from "@splitter/ui";
import type { ReactNode } from "react";
import { useEditor, useFormPart } from "./editor";
import { RowTextField } from "./row-text-field";

const PORTIONS: Choice<number>[] = [
  { label: "¾", value: 3 / 4 },
  { label: "½", value: 1 / 2 },
  { label: "⅓", value: 1 / 3 },
  { label: "¼", value: 1 / 4 },
];

export function BoughtFields({ onDone }: { onDone: () => void }): ReactNode {
  const unit = useFormPart((_, { amounts }) => amounts.unit);
  return (
    <WrapRow>
      <RowTextField
        field="bought"
        next="used"
        numeric
        takesLetters
        placeholder="1"
        className="shrink grow basis-[8rem]"
      />
      <RowTextField
        field="unit"
        impliedValue={unit}
        placeholder={unit || t`pcs, g, ml`}
        selectsText
        autoCapitalize="none"
        enterKeyHint="done"
        className="shrink grow basis-[6rem]"
        onSubmitEditing={onDone}
      />
    </WrapRow>
  );
}

type UsedFieldProps = { hasLeftover: boolean; onDone: () => void };

export function UsedField({ hasLeftover, onDone }: UsedFieldProps): ReactNode {
  // Only a bare number needs its unit said.
  const suffix = useFormPart((form, { amounts }) =>
    /^[\d\s.,/]+$/.test(textOf(form, "used")) ? amounts.unit : "",
  );
  return (
    <RowTextField
      field="used"
      numeric
      takesLetters
      placeholder={t`All`}
      suffix={suffix}
      beside={!hasLeftover && <PortionChips />}
      {...(hasLeftover ? { enterKeyHint: "done", onSubmitEditing: onDone } : { next: "unit" })}
    />
  );
}

/** A second tap on the chosen part goes back to all. */
function PortionChips(): ReactNode {
  const { send } = useEditor();
  const selected = useFormPart(
    (_, { amounts: { bought, used } }) =>
      PORTIONS.find(
        ({ value }) => bought.ok && used.ok && portionOf(bought.value, value) === used.value,
      )?.value,
  );
  return (
    <Chips
      label={t`Part used`}
      choices={PORTIONS}
      selected={selected}
      onSelect={(portion) =>
        send({ kind: "choose-portion", portion: portion === selected ? undefined : portion })
      }
    />
  );
}
