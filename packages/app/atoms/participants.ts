import {
  findByName,
  foldName,
  type NamedParticipant,
  type Participant,
  placeholderName,
} from "@splitter/core";
import { type Atom, atom } from "jotai";
import { newId } from "./new-id";
import { upsert, without } from "./rows";
import { Refusal, type WriteProblem } from "./stored/refusal";
import { slots } from "./stored/slots";
import { type Action, type Stores, writeAction } from "./stored/write-action";

export const rosterAtom: Atom<readonly Participant[]> = slots.participants.valueAtom;

/** A buyer lacks a name only if their record could not be read. Their money still counts. */
export const nameOfAtom: Atom<(id: string) => string> = atom((get) => {
  const names = new Map(get(rosterAtom).map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? placeholderName(id);
});

export function findOrAddParticipant(
  stores: Stores,
  name: string,
): NamedParticipant & { isNew: boolean } {
  const known = findByName(stores.read("participants"), name);
  if (known) return { ...known, isNew: false };
  const participant = { id: newId(), name, createdAt: new Date().toISOString() };
  stores.update("participants", (roster) => [...roster, participant]);
  return { ...participant, isNew: true };
}

export const findOrAddParticipantAtom: Action<[name: string], NamedParticipant> =
  writeAction(findOrAddParticipant);

/** Adds a person, or renames the one with this id. */
export const saveParticipantAtom: Action<[name: string, id?: string]> = writeAction(
  (stores, name, id = newId()) =>
    stores.update("participants", (roster) => {
      const before = roster.find((participant) => participant.id === id);
      const namesake = findByName(without(roster, id), name);
      // Two stored people whose names fold alike may each keep theirs.
      const keepsName =
        before && foldName(before.name) === foldName(name) && namesake?.name !== name;
      if (namesake && !keepsName) throw new Refusal({ reason: "name-taken", name: namesake.name });
      return upsert(roster, { id, name, createdAt: before?.createdAt ?? new Date().toISOString() });
    }),
);

/**
 * A stop while deleting a dish leaves its rows behind, and those must not hold their buyer. But if
 * some dishes are unreadable, a row without a dish may be a good one.
 */
function whyNotDeletable(stores: Stores, { id, name }: NamedParticipant): WriteProblem | undefined {
  const dishNames = new Map(stores.read("dishes").map((dish) => [dish.id, dish.name]));
  const keepsAll = stores.hasUnread("dishes");
  const places = stores
    .read("ingredients")
    .filter((row) => row.buyerId === id && (keepsAll || dishNames.has(row.dishId)))
    .map((row) => dishNames.get(row.dishId));
  if (places.length === 0) return undefined;
  return { reason: "still-buyer", name, rowCount: places.length, dishName: places.find(Boolean) };
}

export const whyNotDeletableAtom: Action<[NamedParticipant], WriteProblem | undefined> =
  writeAction(whyNotDeletable);

export const deleteParticipantAtom: Action<[NamedParticipant]> = writeAction(
  (stores, participant) => {
    const problem = whyNotDeletable(stores, participant);
    if (problem) throw new Refusal(problem);
    if (stores.read("ingredients").some((row) => row.buyerId === participant.id)) {
      stores.update("ingredients", (rows) => rows.filter((row) => row.buyerId !== participant.id));
    }
    stores.update("participants", (roster) => without(roster, participant.id));
  },
);
