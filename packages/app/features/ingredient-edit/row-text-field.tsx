import { t } from "@lingui/core/macro";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { describeInputProblem } from "@splitter/app/wording/input-problems";
import { type RowField, textOf } from "@splitter/core";
import { TextField, type TextFieldProps } from "@splitter/ui";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useEditor, useFormPart } from "./editor";

export function labelOf(field: RowField): string {
  switch (field) {
    case "buyer":
      return t`Buyer`;
    case "name":
      return t`Ingredient`;
    case "price":
      return t`Price paid`;
    case "percentOff":
      return t`Percent off`;
    case "bought":
      return t`Amount bought`;
    case "used":
      return t`Amount used`;
    case "unit":
      return t`Unit`;
  }
}

type RowTextFieldProps = Partial<Omit<TextFieldProps, "onChangeText">> & {
  field: RowField;
  /** Where the keyboard's next key leads. */
  next?: RowField;
};

export function RowTextField({ field, next, ...props }: RowTextFieldProps): ReactNode {
  const editor = useEditor();
  const setIsSuggesting = useSetAtom(editor.isSuggestingAtom);
  const value = useFormPart((form) => textOf(form, field));
  const problem = useDerived((get) =>
    get(editor.faultyAtom).includes(field) ? get(editor.planAtom).problems[field] : undefined,
  );
  return (
    <TextField
      label={labelOf(field)}
      ref={(input) => void editor.inputs.set(field, input)}
      value={value}
      error={problem && describeInputProblem(problem)}
      onFocus={() => field !== "name" && setIsSuggesting(false)}
      onChangeText={(text) => {
        editor.send({ kind: "type", field, text });
        setIsSuggesting(field === "name");
      }}
      {...(next && { enterKeyHint: "next", onSubmitEditing: () => editor.focus(next) })}
      {...props}
    />
  );
}
