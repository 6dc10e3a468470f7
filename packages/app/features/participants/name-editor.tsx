import { type Person, savePersonAtom } from "@splitter/app/atoms/participants";
import { PersonNameForm } from "@splitter/app/components/person-name-form";
import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import { Button } from "@splitter/ui";
import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

type NameEditorProps = { renamed?: Person; onDone: () => void };

/** Adds a person, or renames one. It stands above the list, where no keyboard covers it. */
export function NameEditor({ renamed, onDone }: NameEditorProps): ReactNode {
  const savePerson = useSetAtom(savePersonAtom);
  const initialText = renamed?.name ?? "";
  const [text, setText] = useState(initialText);
  useLeaveGuard(text.trim() !== initialText);

  return (
    <View className="gap-1 px-4 py-2">
      <PersonNameForm
        label={renamed ? `New name for ${renamed.name}` : "Name"}
        buttonLabel={renamed ? "Save" : "Add"}
        autoFocus={renamed !== undefined}
        value={text}
        onChangeText={setText}
        save={(name) => {
          savePerson(name, renamed?.id);
          setText("");
          onDone();
        }}
      />
      {renamed && (
        <Button
          label="Cancel"
          variant="ghost"
          compact
          className="-ml-2 self-start"
          onPress={onDone}
        />
      )}
    </View>
  );
}
