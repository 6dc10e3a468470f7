import { countOf, findByName, type Ingredient, type Participant } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { newId } from "./new-id";
import { slots } from "./stored/slots";
import {
  type Action,
  Refusal,
  type Stores,
  upsert,
  without,
  writeAction,
} from "./stored/write-action";

export type NamedParticipant = Pick<Participant, "id" | "name">;

export const rosterAtom: Atom<readonly Participant[]> = slots.participants.valueAtom;

/** A buyer lacks a name only if their record could not be read. Their money still counts. */
export const nameOfAtom: Atom<(id: string) => string> = atom((get) => {
  const names = new Map(get(rosterAtom).map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? `Unknown buyer ${id.slice(-4)}`;
});

/** Roster order breaks ties in a settlement, so the order of ticking never matters. */
export const inRosterOrderAtom: Atom<(ids: Iterable<string>) => NamedParticipant[]> = atom(
  (get) => {
    const nameOf = get(nameOfAtom);
    const places = new Map(get(rosterAtom).map(({ id }, place) => [id, place]));
    const placeOf = (id: string): number => places.get(id) ?? places.size;
    return (ids) =>
      [...new Set(ids)]
        .sort((a, b) => placeOf(a) - placeOf(b) || (a < b ? -1 : 1))
        .map((id) => ({ id, name: nameOf(id) }));
  },
);

export function findOrAddParticipant(stores: Stores, name: string): { id: string; isNew: boolean } {
  const known = findByName(stores.read("participants"), name);
  if (known) return { id: known.id, isNew: false };
  const person = { id: newId(), name, createdAt: new Date().toISOString() };
  stores.update("participants", (roster) => [...roster, person]);
  return { id: person.id, isNew: true };
}

export const findOrAddParticipantAtom: Action<[name: string], { id: string }> =
  writeAction(findOrAddParticipant);

/** Adds a person, or renames the one with this id. */
export const saveParticipantAtom: Action<[name: string, id?: string]> = writeAction(
  (stores, name, id = newId()) =>
    stores.update("participants", (roster) => {
      const namesake = findByName(without(roster, id), name);
      if (namesake) throw new Refusal(`${namesake.name} is already a participant`);
      const createdAt = roster.find((person) => person.id === id)?.createdAt;
      return upsert(roster, { id, name, createdAt: createdAt ?? new Date().toISOString() });
    }),
);

/**
 * A stop while deleting a dish leaves its rows behind, and those must not hold their buyer. But if
 * dishes were ever unreadable, a row without a dish may be a good one.
 */
function purchasesInUse(stores: Stores, buyerId: string): Ingredient[] {
  const dishIds = new Set(stores.read("dishes").map(({ id }) => id));
  const keepsAll = stores.hasEverBeenDamaged("dishes");
  return stores
    .read("ingredients")
    .filter((row) => row.buyerId === buyerId && (keepsAll || dishIds.has(row.dishId)));
}

function whyNotDeletable(stores: Stores, person: NamedParticipant): string | undefined {
  const purchases = purchasesInUse(stores, person.id);
  if (purchases.length === 0) return undefined;
  const dish = stores.read("dishes").find(({ id }) => purchases.some((row) => row.dishId === id));
  const where = dish ? `Start with “${dish.name}”.` : "Their dish could not be read.";
  return `${person.name} is the buyer of ${countOf(purchases.length, "ingredient")}. Change the buyer or delete those first. ${where}`;
}

export const whyNotDeletableAtom: Action<[NamedParticipant], string | undefined> =
  writeAction(whyNotDeletable);

export const deleteParticipantAtom: Action<[NamedParticipant]> = writeAction((stores, person) => {
  const reason = whyNotDeletable(stores, person);
  if (reason) throw new Refusal(reason);
  if (stores.read("ingredients").some((row) => row.buyerId === person.id)) {
    stores.update("ingredients", (rows) => rows.filter((row) => row.buyerId !== person.id));
  }
  stores.update("participants", (roster) => without(roster, person.id));
});
