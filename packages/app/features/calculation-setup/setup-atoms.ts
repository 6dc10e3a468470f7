import { dishesAtom } from "@splitter/app/atoms/dishes";
import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import {
  inRosterOrderAtom,
  type NamedParticipant,
  rosterAtom,
} from "@splitter/app/atoms/participants";
import { lastRoundingUnitAtom } from "@splitter/app/atoms/settings";
import { DEFAULT_RATIO, draftAtom, type TypedRatio } from "@splitter/app/atoms/setup-draft";
import type { ResultRequest } from "@splitter/app/navigation/result-request";
import {
  accept,
  type Dish,
  NO_SHARE_MESSAGE,
  type Parsed,
  type RoundingUnit,
  refuse,
  type SharingParticipant,
  type Spending,
  tallySpending,
} from "@splitter/core";
import { type Atom, atom } from "jotai";

// Each choice has an atom of its own, so that a ratio step never adds the ingredients up again.
export const tickedIdsAtom: Atom<ReadonlySet<string>> = atom((get) => get(draftAtom).dishIds);
const addedIdsAtom = atom((get) => get(draftAtom).addedIds);
const ratiosAtom = atom((get) => get(draftAtom).ratios);
export const newNameAtom: Atom<string> = atom((get) => get(draftAtom).newName);

export const roundingUnitAtom: Atom<RoundingUnit> = atom(
  (get) => get(draftAtom).roundingUnit ?? get(lastRoundingUnitAtom),
);

export const tickedDishesAtom: Atom<readonly Dish[]> = atom((get) => {
  const ticked = get(tickedIdsAtom);
  return get(dishesAtom).filter(({ id }) => ticked.has(id));
});

export const spendingAtom: Atom<Spending> = atom((get) => {
  const rowsOf = get(rowsOfDishAtom);
  return tallySpending(get(tickedDishesAtom).flatMap(({ id }) => rowsOf(id)));
});

export type ListedParticipant = NamedParticipant & { isBuyer: boolean };

export const membersAtom: Atom<readonly ListedParticipant[]> = atom((get) => {
  const spending = get(spendingAtom);
  const added = get(addedIdsAtom);
  const addedIds = get(rosterAtom).flatMap(({ id }) => (added.has(id) ? id : []));
  return get(inRosterOrderAtom)([...spending.keys(), ...addedIds]).map((person) => ({
    ...person,
    isBuyer: spending.has(person.id),
  }));
});

export const absenteesAtom: Atom<readonly NamedParticipant[]> = atom((get) => {
  const memberIds = new Set(get(membersAtom).map(({ id }) => id));
  return get(rosterAtom).filter(({ id }) => !memberIds.has(id));
});

export function typedRatioAtom(participantId: string): Atom<TypedRatio> {
  return atom((get) => get(ratiosAtom)[participantId] ?? DEFAULT_RATIO);
}

export const sharersAtom: Atom<Parsed<SharingParticipant[]>> = atom((get) => {
  const ratios = get(ratiosAtom);
  const sharers: SharingParticipant[] = [];
  for (const { id, name } of get(membersAtom)) {
    const { ratio } = ratios[id] ?? DEFAULT_RATIO;
    if (!ratio.ok) return refuse(`Check the ratio for ${name}`);
    sharers.push({ id, name, ratio: ratio.value });
  }
  return sharers.some(({ ratio }) => ratio > 0) ? accept(sharers) : refuse(NO_SHARE_MESSAGE);
});

/** What Calculate would ask for, or what is missing. */
export const requestAtom: Atom<Parsed<ResultRequest>> = atom((get) => {
  const dishes = get(tickedDishesAtom);
  if (dishes.length === 0) return refuse("Tick at least one dish");
  const newName = get(newNameAtom).trim();
  if (newName !== "") return refuse(`Tap Add to include ${newName}, or clear that name`);
  const sharers = get(sharersAtom);
  if (!sharers.ok) return sharers;
  return accept({
    dishIds: dishes.map(({ id }) => id),
    ratios: new Map(sharers.value.map(({ id, ratio }) => [id, ratio])),
    roundingUnit: get(roundingUnitAtom),
  });
});
