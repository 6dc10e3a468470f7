import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import type { Href } from "expo-router";
import { type ReactNode, type Ref, useImperativeHandle } from "react";
import { useFormState } from "react-hook-form";

export type FormGuardHandle = { finish: (destination: Href) => void };

/** A component of its own, so that a first keystroke does not render the whole form again. */
export function FormGuard({ ref }: { ref: Ref<FormGuardHandle> }): ReactNode {
  const finish = useLeaveGuard(useFormState().isDirty);
  useImperativeHandle(ref, () => ({ finish }));
  return null;
}
