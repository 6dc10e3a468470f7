import { t } from "@lingui/core/macro";
import { dishesAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom } from "@splitter/app/atoms/ingredients";
import { deleteParticipantAtom, whyNotDeletable } from "@splitter/app/atoms/participants";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import { describeWriteProblem } from "@splitter/app/wording/write-problems";
import type { NamedParticipant } from "@splitter/core";
import { Button, Card, PencilIcon, Text, TrashIcon, usePrompt } from "@splitter/ui";
import { useStore } from "jotai";
import type { ReactNode } from "react";

type ParticipantRowProps = {
  participant: NamedParticipant;
  onRename: (participant: NamedParticipant) => void;
};

export function ParticipantRow({ participant, onRename }: ParticipantRowProps): ReactNode {
  const store = useStore();
  const explain = usePrompt();
  const confirmDelete = useConfirmDelete();
  const { name } = participant;

  function askToDelete(): void {
    const problem = whyNotDeletable(participant, store.get(dishesAtom), store.get(ingredientsAtom));
    if (problem)
      explain({ title: t`Can't delete ${name}`, message: describeWriteProblem(problem) });
    else {
      confirmDelete({
        title: t`Delete ${name}?`,
        message: t`Saved calculations keep their name.`,
        remove: () => store.set(deleteParticipantAtom, participant),
      });
    }
  }

  return (
    <Card className="flex-row items-center py-1 pr-1">
      <Text className="flex-1">{name}</Text>
      <Button
        label={t`Rename ${name}`}
        icon={PencilIcon}
        iconOnly
        variant="ghost"
        onPress={() => onRename(participant)}
      />
      <Button
        label={t`Delete ${name}`}
        icon={TrashIcon}
        iconOnly
        variant="ghost"
        color="subtle"
        onPress={askToDelete}
      />
    </Card>
  );
}
