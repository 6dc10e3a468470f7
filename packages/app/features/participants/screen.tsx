import {
  deleteParticipantAtom,
  type NamedParticipant,
  rosterAtom,
  whyNotDeletableAtom,
} from "@splitter/app/atoms/participants";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import { links } from "@splitter/app/navigation/links";
import {
  Button,
  Card,
  EmptyState,
  List,
  Page,
  PencilIcon,
  PeopleIcon,
  Text,
  TrashIcon,
  usePrompt,
} from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useStore } from "jotai";
import { type ReactNode, useState } from "react";
import { NameEditor } from "./name-editor";

export function ParticipantsScreen(): ReactNode {
  const store = useStore();
  const roster = useAtomValue(rosterAtom);
  const explain = usePrompt();
  const confirmDelete = useConfirmDelete();
  const [renamedId, setRenamedId] = useState<string>();

  function askToDelete(person: NamedParticipant): void {
    const reason = store.set(whyNotDeletableAtom, person);
    if (reason) explain({ title: `Can't delete ${person.name}`, message: reason });
    else {
      confirmDelete({
        name: person.name,
        consequence: "Saved calculations keep their name.",
        remove: () => store.set(deleteParticipantAtom, person),
      });
    }
  }

  return (
    <Page title="Participants" onBack={() => router.dismissTo(links.dishes)}>
      <NameEditor
        key={renamedId}
        renamed={roster.find(({ id }) => id === renamedId)}
        onDone={() => setRenamedId(undefined)}
      />
      <List
        data={roster}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card className="flex-row items-center py-1 pr-1">
            <Text className="flex-1">{item.name}</Text>
            <Button
              label={`Rename ${item.name}`}
              icon={PencilIcon}
              iconOnly
              variant="ghost"
              onPress={() => setRenamedId(item.id)}
            />
            <Button
              label={`Delete ${item.name}`}
              icon={TrashIcon}
              iconOnly
              variant="ghost"
              color="destructive"
              onPress={() => trySaving(() => askToDelete(item))}
            />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={PeopleIcon}
            title="No participants yet"
            message="Add everyone who bought or ate."
          />
        }
      />
    </Page>
  );
}
