import { editSetupAtom } from "@splitter/app/atoms/setup-actions";
import { trySaving } from "@splitter/app/feedback/try-saving";
import type { Setup } from "@splitter/core";
import { useSetAtom } from "jotai";

export function useEditSetup(): (edit: (setup: Setup) => Setup) => void {
  const editSetup = useSetAtom(editSetupAtom);
  return (edit) => void trySaving(() => editSetup(edit));
}
