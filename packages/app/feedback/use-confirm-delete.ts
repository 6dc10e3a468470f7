import { t } from "@lingui/core/macro";
import { type Question, usePrompt } from "@splitter/ui";
import { trySaving } from "./try-saving";

type Deletion = Pick<Question, "title" | "message" | "warning"> & {
  remove: () => void;
  onDeleted?: () => void;
};

export function useConfirmDelete(): (deletion: Deletion) => void {
  const ask = usePrompt();
  return ({ remove, onDeleted, ...question }) => {
    const onPress = (): void => {
      if (trySaving(remove)) onDeleted?.();
    };
    ask({ ...question, answers: [{ label: t`Delete`, variant: "destructive", onPress }] });
  };
}
