import { historyAtom } from "@splitter/app/atoms/calculations";
import { findOrAddParticipantAtom } from "@splitter/app/atoms/participants";
import { editDraftAtom, peopleAt } from "@splitter/app/atoms/setup-draft";
import { ParticipantNameForm } from "@splitter/app/components/participant-name-form";
import { Button, Caption, Heading, HistoryIcon, PlusIcon, Text, WrapRow } from "@splitter/ui";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { includePeople } from "./draft-edits";
import { ParticipantRow } from "./participant-row";
import { absenteesAtom, membersAtom, newNameAtom } from "./setup-atoms";

export function PeopleSection(): ReactNode {
  const members = useAtomValue(membersAtom);
  const [last] = useAtomValue(historyAtom);
  const editDraft = useSetAtom(editDraftAtom);

  return (
    <View className="mt-2 gap-2">
      <View className="-mr-2 flex-row flex-wrap items-center justify-between">
        <Heading>Who shares</Heading>
        {last && (
          <Button
            label="Use last ratios"
            icon={HistoryIcon}
            variant="ghost"
            compact
            onPress={() =>
              editDraft(() =>
                peopleAt(new Map(last.lines.map((line) => [line.participantId, line.ratio]))),
              )
            }
          />
        )}
      </View>
      <Absentees />
      <Caption>
        A ratio is portions: a couple with a child might be one name at 2.5, and 0 means “didn't
        eat”.
      </Caption>

      {members.map((member) => (
        <ParticipantRow key={member.id} {...member} />
      ))}

      <NewPerson />
    </View>
  );
}

function Absentees(): ReactNode {
  const absentees = useAtomValue(absenteesAtom);
  const editDraft = useSetAtom(editDraftAtom);
  if (absentees.length === 0) return null;
  return (
    <View className="gap-2 rounded-lg bg-tint p-3">
      <Text strong>Who else ate?</Text>
      <WrapRow>
        {absentees.map(({ id, name }) => (
          <Button
            key={id}
            label={name}
            spokenLabel={`Add ${name}`}
            icon={PlusIcon}
            variant="outline"
            compact
            className="bg-card px-3"
            onPress={() => editDraft(includePeople([id], true))}
          />
        ))}
        <Button
          label="Add everyone"
          variant="ghost"
          compact
          onPress={() =>
            editDraft(
              includePeople(
                absentees.map(({ id }) => id),
                true,
              ),
            )
          }
        />
      </WrapRow>
    </View>
  );
}

function NewPerson(): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  const findOrAddParticipant = useSetAtom(findOrAddParticipantAtom);
  return (
    <View className="gap-2">
      <ParticipantNameForm
        label="Add someone new"
        buttonLabel="Add"
        value={useAtomValue(newNameAtom)}
        onChangeText={(newName) => editDraft(() => ({ newName }))}
        save={(name) => {
          const include = includePeople([findOrAddParticipant(name).id], true);
          editDraft((draft) => ({ ...include(draft), newName: "" }));
        }}
      />
    </View>
  );
}
