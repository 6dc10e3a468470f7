import { t } from "@lingui/core/macro";
import { billsAtom } from "@splitter/app/atoms/bills";
import { addByNameAtom } from "@splitter/app/atoms/draft-actions";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { NameForm } from "@splitter/app/components/name-form";
import { NameMatches } from "@splitter/app/components/name-matches";
import {
  addParticipants,
  findByName,
  idsOf,
  mostRecentFirst,
  type NamedParticipant,
  removeParticipant,
} from "@splitter/core";
import { Button, ToggleChip, WrapRow } from "@splitter/ui";
import { atom, type PrimitiveAtom, useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useDraft, useEditDraft } from "./draft-scope";

const MOST_GUESTS = 12;

const recentFirstAtom = atom((get) => mostRecentFirst(get(rosterAtom), get(billsAtom)));

type AddPeopleProps = { newNameAtom: PrimitiveAtom<string> };

/** A name stays in its place once added, so that the next one is where the finger expects it. */
export function AddPeople({ newNameAtom }: AddPeopleProps): ReactNode {
  const listed = useAtomValue(useDraft().listedAtom);
  const editDraft = useEditDraft();
  const listedById = new Map(listed.map((participant) => [participant.id, participant]));
  // Under format 2, a deleted guest who was added again got a second id.
  const deleted = listed.filter(({ isDeleted }) => isDeleted);
  const guests = useAtomValue(recentFirstAtom).filter(
    ({ id, name }) =>
      !listedById.get(id)?.isRequired && !(deleted.length > 0 && findByName(deleted, name)),
  );
  const shown = guests.slice(0, MOST_GUESTS);

  return (
    <>
      {shown.length > 0 && (
        <WrapRow>
          {shown.map(({ id, name }) => (
            <ToggleChip
              key={id}
              label={name}
              checked={listedById.has(id)}
              onChange={(isIn) =>
                editDraft((draft) =>
                  isIn ? addParticipants(draft, [id]) : removeParticipant(draft, id),
                )
              }
            />
          ))}
          {shown.some(({ id }) => !listedById.has(id)) && (
            <Button
              label={t`Add everyone`}
              variant="ghost"
              compact
              onPress={() => editDraft((draft) => addParticipants(draft, idsOf(shown)))}
            />
          )}
        </WrapRow>
      )}
      <AddByName
        newNameAtom={newNameAtom}
        others={guests.filter(({ id }) => !listedById.has(id))}
      />
    </>
  );
}

function AddByName({
  newNameAtom,
  others,
}: AddPeopleProps & { others: readonly NamedParticipant[] }): ReactNode {
  const which = useDraft();
  const [text, setText] = useAtom(newNameAtom);
  const addByName = useSetAtom(addByNameAtom);
  const editDraft = useEditDraft();
  return (
    <>
      <NameForm
        label={t`Add someone new`}
        hideLabel
        placeholder={t`+ Name`}
        buttonLabel={t`Add`}
        value={text}
        onChangeText={setText}
        save={(name) => {
          addByName(which, name);
          setText("");
        }}
      />
      <NameMatches
        people={others}
        text={text}
        onPick={({ id }) => {
          editDraft((draft) => addParticipants(draft, [id]));
          setText("");
        }}
      />
    </>
  );
}
