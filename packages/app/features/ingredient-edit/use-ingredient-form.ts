import type { IngredientEntry } from "@splitter/app/atoms/ingredients";
import type { TextFieldProps } from "@splitter/ui";
import { useStore } from "jotai";
import { createContext, useContext } from "react";
import { type Control, type UseFormReturn, useFormContext, useWatch } from "react-hook-form";
import type { TextInput } from "react-native";
import { type FormValues, TEXT_FIELDS, type TextFieldName, usedFromPortion } from "./form-values";
import { labelOf } from "./labels";
import { purchaseBookAtom } from "./purchase-book";
import { type Reading, readForm } from "./read-form";

/** The form library's own setFocus waits a tick, in which a quick typist's key would go astray. */
export const InputsContext = createContext(new Map<TextFieldName, TextInput | null>());

type Wiring = Pick<TextFieldProps, "label" | "ref" | "enterKeyHint" | "onSubmitEditing"> & {
  control: Control<FormValues, unknown, IngredientEntry>;
  name: TextFieldName;
};

export type IngredientForm = UseFormReturn<FormValues, unknown, IngredientEntry> & {
  focus(name: TextFieldName): void;
  /** The props that tie a text field to the form, and its next key to another field. */
  wire(name: TextFieldName, next?: TextFieldName): Wiring;
  /** Sets values on the user's behalf, and brings every error up to date. */
  fill(values: Partial<FormValues>): void;
  /** Whether the user set this field themselves, since the form was last cleared. */
  isTouched(name: keyof FormValues): boolean;
};

export function useIngredientForm(): IngredientForm {
  const form = useFormContext<FormValues, unknown, IngredientEntry>();
  const inputs = useContext(InputsContext);
  const focus = (name: TextFieldName): void => inputs.get(name)?.focus();

  return {
    ...form,
    focus,
    isTouched: (name) => form.getFieldState(name).isTouched,
    wire: (name, next) => ({
      control: form.control,
      name,
      label: labelOf(name),
      ref: (input) => void inputs.set(name, input),
      ...(next && { enterKeyHint: "next", onSubmitEditing: () => focus(next) }),
    }),
    fill: (values) => {
      for (const name of Object.keys(values) as (keyof FormValues)[]) {
        form.setValue(name, values[name] as FormValues[typeof name], { shouldDirty: true });
      }
      const used = usedFromPortion(form.getValues());
      if (used !== undefined) form.setValue("used", used, { shouldDirty: true });
      for (const name of TEXT_FIELDS) {
        const text = form.getValues(name);
        const { invalid } = form.getFieldState(name);
        // A blank field shows no error until Save.
        if (text || invalid)
          form.setValue(name, text, { shouldValidate: true, delayError: !invalid });
      }
    },
  };
}

/** One small part of what the form means. It renders again only when that part changes. */
export function useReading<Part>(select: (reading: Reading, values: FormValues) => Part): Part {
  const store = useStore();
  return useWatch({
    compute: (values: FormValues) => select(readForm(values, store.get(purchaseBookAtom)), values),
  });
}
