import { zodResolver } from "@hookform/resolvers/zod";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { ERROR_DELAY_MS } from "@splitter/app/forms/form-text-field";
import type { TaxPercent } from "@splitter/core";
import type { TextFieldProps } from "@splitter/ui";
import { atom, type PrimitiveAtom, useAtomValue } from "jotai";
import { useRef } from "react";
import { type Control, type UseFormReturn, useForm, useWatch } from "react-hook-form";
import type { TextInput } from "react-native";
import { type FormOutput, ingredientFormSchema } from "./form-schema";
import {
  type FormSurroundings,
  type FormValues,
  type Reading,
  readForm,
  usedFromPortion,
} from "./form-values";

/** Each buyer's last tax choice. It describes the receipt in hand, so it is not stored. */
export const taxByBuyerAtom: PrimitiveAtom<ReadonlyMap<string, TaxPercent>> = atom<
  ReadonlyMap<string, TaxPercent>
>(new Map());

/** In the order that the keyboard's next key walks them. */
export const TEXT_FIELDS = ["name", "price", "bought", "used", "unit", "newBuyer"] as const;
export const PRICE_VALUES = ["price", "priceIsStored", "taxChoice", "buyerId", "newBuyer"] as const;
export type TextFieldName = (typeof TEXT_FIELDS)[number];

type Wiring = Pick<TextFieldProps, "ref" | "enterKeyHint" | "onSubmitEditing"> & {
  control: Control<FormValues, unknown, FormOutput>;
  name: TextFieldName;
};

export type IngredientForm = UseFormReturn<FormValues, unknown, FormOutput> & {
  surroundings: FormSurroundings;
  focus(name: TextFieldName): void;
  /** The props that tie a text field to the form and to the field after it. */
  wire(name: TextFieldName): Wiring;
  /** Sets any given values, then brings the fields and errors that depend on others up to date. */
  fill(values: Partial<FormValues>): void;
};

export function useIngredientForm(defaultValues: FormValues): IngredientForm {
  const roster = useAtomValue(rosterAtom);
  const taxByBuyer = useAtomValue(taxByBuyerAtom);
  const surroundings = { roster, taxByBuyer };
  const resolver = zodResolver(ingredientFormSchema(surroundings));
  const form = useForm({
    resolver,
    defaultValues,
    mode: "onChange",
    delayError: ERROR_DELAY_MS,
    shouldFocusError: false,
  });

  // The form library's own setFocus waits a tick, in which a quick typist's key would go astray.
  const inputs = useRef(new Map<TextFieldName, TextInput | null>()).current;
  const focus = (name: TextFieldName): void => inputs.get(name)?.focus();

  return {
    ...form,
    surroundings,
    focus,
    wire: (name) => {
      const next = TEXT_FIELDS[TEXT_FIELDS.indexOf(name) + 1];
      return {
        control: form.control,
        name,
        ref: (input) => void inputs.set(name, input),
        ...(next && { enterKeyHint: "next", onSubmitEditing: () => focus(next) }),
      };
    },
    fill: (values) => {
      for (const name of Object.keys(values) as (keyof FormValues)[]) {
        form.setValue(name, values[name] as FormValues[typeof name]);
      }
      const used = usedFromPortion(form.getValues());
      if (used !== undefined) form.setValue("used", used);
      for (const name of [...TEXT_FIELDS, "buyerId" as const]) {
        const text = form.getValues(name);
        const { invalid } = form.getFieldState(name);
        // A blank field that shows no error has not been touched.
        if (text !== "" || invalid)
          form.setValue(name, text, { shouldValidate: true, delayError: !invalid });
      }
    },
  };
}

/** Renders again when a value changes, so it belongs in the small parts. */
export function useReading(form: IngredientForm): { values: FormValues; reading: Reading } {
  const values = useWatch({ control: form.control }) as FormValues;
  return { values, reading: readForm(values, form.surroundings) };
}
