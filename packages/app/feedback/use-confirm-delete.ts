import { usePrompt } from "@splitter/ui";
import { trySaving } from "./try-saving";

type Deletion = { name: string; consequence: string; remove: () => void; onDeleted?: () => void };

export function useConfirmDelete(): (deletion: Deletion) => void {
  const ask = usePrompt();
  return ({ name, consequence, remove, onDeleted }) =>
    ask({
      title: `Delete ${name}?`,
      message: consequence,
      action: {
        label: "Delete",
        onConfirm: () => {
          if (trySaving(remove)) onDeleted?.();
        },
      },
    });
}
