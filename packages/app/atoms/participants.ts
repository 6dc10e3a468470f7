import {
  type Dish,
  findByName,
  foldName,
  type Ingredient,
  idsOf,
  type NamedParticipant,
  type Participant,
  placeholderName,
} from "@splitter/core";
import { type Atom, atom } from "jotai";
import { newId } from "./new-id";
import { upsert, without } from "./rows";
import { current } from "./stored/current";
import { Refusal, type WriteProblem } from "./stored/refusal";
import { type Action, type Stores, writeAction } from "./stored/write-action";

export const rosterAtom: Atom<readonly Participant[]> = current.participants;

export const nameOfAtom: Atom<(id: string) => string> = atom((get) => {
  const names = new Map(get(rosterAtom).map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? placeholderName(id);
});

/** Someone who has left the roster, but whom History knows by this name. */
function findDeleted(stores: Stores, name: string): NamedParticipant | undefined {
  const rosterIds = new Set(idsOf(stores.read("participants")));
  const deleted = stores
    .read("calculations")
    .flatMap(({ lines }) => lines.filter((line) => !rosterIds.has(line.participantId)))
    .map((line) => ({ id: line.participantId, name: line.nameSnapshot }));
  return findByName(deleted.reverse(), name);
}

/** A name is one person, so one that comes back gets the id that it has in History. */
export function findOrAddParticipant(
  stores: Stores,
  name: string,
): NamedParticipant & { isNew: boolean } {
  const known = findByName(stores.read("participants"), name);
  if (known) return { ...known, isNew: false };
  const id = findDeleted(stores, name)?.id ?? newId();
  const participant = { id, name, createdAt: new Date().toISOString() };
  stores.update("participants", (roster) => [...roster, participant]);
  return { ...participant, isNew: true };
}

export const findOrAddParticipantAtom: Action<[name: string], NamedParticipant> =
  writeAction(findOrAddParticipant);

export const addParticipantAtom: Action<[name: string]> = writeAction((stores, typedName) => {
  const { name, isNew } = findOrAddParticipant(stores, typedName);
  if (!isNew) throw new Refusal({ reason: "name-taken", name });
});

export const renameParticipantAtom: Action<[NamedParticipant]> = writeAction(
  (stores, { id, name }) =>
    stores.update("participants", (roster) => {
      const before = roster.find((participant) => participant.id === id);
      const namesake = findByName(without(roster, id), name);
      // Two stored people whose names fold alike may each keep theirs.
      const keepsName =
        before && foldName(before.name) === foldName(name) && namesake?.name !== name;
      if (!keepsName) {
        if (namesake) throw new Refusal({ reason: "name-taken", name: namesake.name });
        if (findDeleted(stores, name)) throw new Refusal({ reason: "name-in-history", name });
      }
      return upsert(roster, { id, name, createdAt: before?.createdAt ?? new Date().toISOString() });
    }),
);

/** A stop while deleting a dish leaves its rows behind, and those must not hold their buyer. */
export function whyNotDeletable(
  { id, name }: NamedParticipant,
  dishes: readonly Dish[],
  rows: readonly Ingredient[],
): WriteProblem | undefined {
  const dishNames = new Map(dishes.map((dish) => [dish.id, dish.name]));
  const places = rows.flatMap((row) =>
    row.buyerId === id ? (dishNames.get(row.dishId) ?? []) : [],
  );
  const [dishName] = places;
  if (dishName === undefined) return undefined;
  return { reason: "still-buyer", name, rowCount: places.length, dishName };
}

export const deleteParticipantAtom: Action<[NamedParticipant]> = writeAction(
  (stores, participant) => {
    const problem = whyNotDeletable(participant, stores.read("dishes"), stores.read("ingredients"));
    if (problem) throw new Refusal(problem);
    stores.remove("ingredients", (row) => row.buyerId === participant.id);
    stores.remove("participants", ({ id }) => id === participant.id);
  },
);
