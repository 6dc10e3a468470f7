import { t } from "@lingui/core/macro";
import { FormTextField } from "@splitter/app/forms/form-text-field";
import { portionOf, unitIn } from "@splitter/core";
import { Chips, type Choice, WrapRow } from "@splitter/ui";
import { type ReactNode, useRef } from "react";
import { useWatch } from "react-hook-form";
import type { FormValues } from "./form-values";
import { useIngredientForm, useReading } from "./use-ingredient-form";

const PORTIONS: Choice<number>[] = [
  { label: "¾", value: 3 / 4 },
  { label: "½", value: 1 / 2 },
  { label: "⅓", value: 1 / 3 },
  { label: "¼", value: 1 / 4 },
];

type AmountFieldsProps = { onFocus: () => void; onDone: () => void };

export function AmountFields({ onFocus, onDone }: AmountFieldsProps): ReactNode {
  const form = useIngredientForm();
  // Unit follows the amounts, letter by letter, for as long as it holds only what they put there.
  const copiedUnit = useRef("");

  function followAmounts(changes: Partial<FormValues>): void {
    const values = form.getValues();
    const follows =
      values.unit === "" || (values.unit === copiedUnit.current && !form.isTouched("unit"));
    copiedUnit.current = follows ? unitIn(values) : "";
    form.fill(follows ? { ...changes, unit: copiedUnit.current } : changes);
  }

  return (
    <>
      <WrapRow>
        <FormTextField
          {...form.wire("bought", "used")}
          numeric
          takesLetters
          placeholder="1"
          className="shrink grow basis-[8rem]"
          onFocus={onFocus}
          onTyped={() => followAmounts({})}
        />
        <FormTextField
          {...form.wire("unit")}
          placeholder={t`pcs, g, ml`}
          autoCapitalize="none"
          enterKeyHint="done"
          className="shrink grow basis-[6rem]"
          onFocus={onFocus}
          onTyped={() => form.fill({})}
          onSubmitEditing={onDone}
        />
      </WrapRow>
      <UsedField onFocus={onFocus} onTyped={() => followAmounts({ portion: null })} />
    </>
  );
}

function UsedField(handlers: { onFocus: () => void; onTyped: () => void }): ReactNode {
  const form = useIngredientForm();
  // Only a bare number needs its unit said.
  const suffix = useWatch({
    control: form.control,
    compute: ({ used, unit }) => (/^[\d\s.,/]+$/.test(used) ? unit.trim() : ""),
  });
  return (
    <FormTextField
      {...form.wire("used", "unit")}
      {...handlers}
      numeric
      takesLetters
      placeholder={t`All`}
      suffix={suffix}
      beside={<PortionChips />}
    />
  );
}

/** A second tap on the chosen part goes back to all. */
function PortionChips(): ReactNode {
  const form = useIngredientForm();
  const selected = useReading(
    ({ bought, used }) =>
      PORTIONS.find(
        ({ value }) => bought.ok && used.ok && portionOf(bought.value, value) === used.value,
      )?.value,
  );
  return (
    <Chips
      label={t`Part used`}
      choices={PORTIONS}
      selected={selected}
      onSelect={(portion) => {
        form.setValue("used", "", { shouldTouch: true });
        form.fill({ used: "", portion: portion === selected ? null : portion });
      }}
    />
  );
}
