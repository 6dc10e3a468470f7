import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import type { Href } from "expo-router";
import { type ReactNode, type Ref, useImperativeHandle } from "react";
import { useFormState, useWatch } from "react-hook-form";
import type { FormValues } from "./form-values";
import type { IngredientForm } from "./use-ingredient-form";

export type FormGuardHandle = { finish: (destination: Href) => void };

type FormGuardProps = Pick<IngredientForm, "control"> & { ref: Ref<FormGuardHandle> };

/** A component of its own, so that a keystroke does not render the whole form again. */
export function FormGuard({ control, ref }: FormGuardProps): ReactNode {
  const { defaultValues } = useFormState({ control });
  const values = useWatch({ control });
  // The library's own isDirty arrives after validation, and costs that keystroke a second render.
  const names = Object.keys(values) as (keyof FormValues)[];
  const finish = useLeaveGuard(names.some((name) => values[name] !== defaultValues?.[name]));
  useImperativeHandle(ref, () => ({ finish }));
  return null;
}
