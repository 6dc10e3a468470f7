import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import type { Href } from "expo-router";
import { type ReactNode, type Ref, useImperativeHandle } from "react";
import { useFormState } from "react-hook-form";
import type { IngredientForm } from "./use-ingredient-form";

export type FormGuardHandle = { finish: (destination: Href) => void };

type FormGuardProps = Pick<IngredientForm, "control"> & { ref: Ref<FormGuardHandle> };

/** A component of its own, so that the first keystroke does not render the whole form again. */
export function FormGuard({ control, ref }: FormGuardProps): ReactNode {
  const finish = useLeaveGuard(useFormState({ control }).isDirty);
  useImperativeHandle(ref, () => ({ finish }));
  return null;
}
