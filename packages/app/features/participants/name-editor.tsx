import { type NamedParticipant, saveParticipantAtom } from "@splitter/app/atoms/participants";
import { ParticipantNameForm } from "@splitter/app/components/participant-name-form";
import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import { Button } from "@splitter/ui";
import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

type NameEditorProps = { renamed?: NamedParticipant; onDone: () => void };

/** Adds a person, or renames one. It stands above the list, where no keyboard covers it. */
export function NameEditor({ renamed, onDone }: NameEditorProps): ReactNode {
  const saveParticipant = useSetAtom(saveParticipantAtom);
  const initialText = renamed?.name ?? "";
  const [text, setText] = useState(initialText);
  useLeaveGuard(text.trim() !== initialText);

  return (
    <View className="gap-1 px-4 py-2">
      <ParticipantNameForm
        label={renamed ? `New name for ${renamed.name}` : "Name"}
        buttonLabel={renamed ? "Save" : "Add"}
        autoFocus={renamed !== undefined}
        value={text}
        onChangeText={setText}
        save={(name) => {
          saveParticipant(name, renamed?.id);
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
