import { t } from "@lingui/core/macro";
import { dishNameOfAtom } from "@splitter/app/atoms/dishes";
import { saveRowsAtom } from "@splitter/app/atoms/ingredients";
import { newId } from "@splitter/app/atoms/new-id";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { formatYen, type Ingredient, ROW_FIELDS, type RowSave, usedCostYen } from "@splitter/core";
import { usePrompt } from "@splitter/ui";
import { useStore } from "jotai";
import { useState } from "react";
import { useEditor } from "./editor";
import { wordQuestion } from "./question-words";

type RowSaver = { save: () => void; saveAndAddAnother: () => void; justAdded?: string };

export function useSaveRow(close: () => void): RowSaver {
  const store = useStore();
  const editor = useEditor();
  const ask = usePrompt();
  const [firstRowId] = useState(() => store.get(editor.formAtom).rowId);
  const [justAdded, setJustAdded] = useState<string>();

  function submit(onSaved: (row: Ingredient) => void): void {
    function take(save: RowSave): void {
      const { buyer } = store.get(editor.formAtom);
      if (save.question) ask(wordQuestion(save.question, store.get(dishNameOfAtom), take));
      else if (trySaving(() => store.set(saveRowsAtom, save.writes, buyer))) onSaved(save.row);
    }
    const [faulty] = editor.showAllProblems();
    const { save } = store.get(editor.planAtom);
    const dishName = store.get(editor.newDishAtom)?.trim();
    if (faulty) editor.focus(faulty);
    else if (dishName) {
      ask({
        title: t`Which dish is this for?`,
        message: t`Tap Add to put it in ${dishName}, or clear that name.`,
      });
    } else if (save) take(save);
  }

  function startNextRow(row: Ingredient): void {
    editor.send({ kind: "next-row", rowId: newId(), spareId: newId() });
    editor.focusStart();
    const { name } = row;
    const cost = formatYen(usedCostYen([row]));
    setJustAdded(t`Added ${name}, ${cost}`);
  }

  // After "Save and add another" the blank form is no mistake: the receipt has ended.
  function isBetweenRows(): boolean {
    const form = store.get(editor.formAtom);
    const isBlank = ROW_FIELDS.every((field) => field === "buyer" || form[field] === "");
    return isBlank && form.rowId !== firstRowId;
  }

  return {
    justAdded,
    save: () => (isBetweenRows() ? close() : submit(close)),
    saveAndAddAnother: () => (isBetweenRows() ? editor.focusStart() : submit(startNextRow)),
  };
}
