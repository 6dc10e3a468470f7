import { t } from "@lingui/core/macro";
import {
  addParticipantAtom,
  renameParticipantAtom,
  rosterAtom,
} from "@splitter/app/atoms/participants";
import { EmptyList } from "@splitter/app/components/empty-list";
import { NameForm } from "@splitter/app/components/name-form";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { links } from "@splitter/app/navigation/links";
import { discardQuestion, useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import type { NamedParticipant, Participant } from "@splitter/core";
import { Button, List, type ListHandle, Page, ParticipantsIcon, usePrompt } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { ParticipantRow } from "./participant-row";

export function ParticipantsScreen(): ReactNode {
  const roster = useAtomValue(rosterAtom);
  const addParticipant = useSetAtom(addParticipantAtom);
  const renameParticipant = useSetAtom(renameParticipantAtom);
  const ask = usePrompt();
  // The two are kept apart, so that a half-typed name is still there after a rename.
  const [newName, setNewName] = useState("");
  const [renaming, setRenaming] = useState<NamedParticipant>();
  const oldName = roster.find(({ id }) => id === renaming?.id)?.name;
  const hasRenamed = oldName !== undefined && renaming?.name.trim() !== oldName;
  useLeaveGuard(hasRenamed || newName.trim() !== "");

  const list = useRef<ListHandle<Participant>>(null);
  const [addedCount, setAddedCount] = useState(0);
  useEffect(() => {
    if (addedCount > 0) list.current?.scrollToEnd();
  }, [addedCount]);

  const rename = (participant: NamedParticipant): void => {
    if (participant.id === renaming?.id) return;
    if (hasRenamed) ask(discardQuestion(() => setRenaming(participant)));
    else setRenaming(participant);
  };

  return (
    <Page title={t`Participants`} onBack={() => router.dismissTo(links.dishes)}>
      {/* Above the list, where no keyboard covers it. */}
      <View className="gap-1 px-4 py-2">
        {renaming && oldName !== undefined ? (
          <>
            <NameForm
              key={renaming.id}
              label={t`New name for ${oldName}`}
              buttonLabel={t`Save`}
              autoFocus
              value={renaming.name}
              onChangeText={(name) => setRenaming({ ...renaming, name })}
              save={(name) => {
                renameParticipant({ id: renaming.id, name });
                setRenaming(undefined);
              }}
            />
            <Button
              label={t`Cancel`}
              variant="ghost"
              compact
              className="-ml-2 self-start"
              onPress={() => setRenaming(undefined)}
            />
          </>
        ) : (
          <NameForm
            label={t`Name`}
            buttonLabel={t`Add`}
            value={newName}
            onChangeText={setNewName}
            save={(name) => {
              addParticipant(name);
              setNewName("");
              setAddedCount(addedCount + 1);
            }}
          />
        )}
      </View>
      <List
        ref={list}
        data={roster}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ParticipantRow participant={item} onRename={rename} />}
        ListHeaderComponent={<StorageNotice concerns={{ participants: true }} className="mb-4" />}
        ListEmptyComponent={
          <EmptyList
            of="participants"
            icon={ParticipantsIcon}
            title={t`No participants yet`}
            message={t`Add everyone who bought or ate.`}
          />
        }
      />
    </Page>
  );
}
