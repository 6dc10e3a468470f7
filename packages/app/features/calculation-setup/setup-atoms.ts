import { dishesAtom } from "@splitter/app/atoms/dishes";
import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { inRosterOrderAtom, type Person, rosterAtom } from "@splitter/app/atoms/participants";
import { lastRoundingUnitAtom } from "@splitter/app/atoms/settings";
import { DEFAULT_RATIO_TEXT, draftAtom } from "@splitter/app/atoms/setup-draft";
import type { ResultRequest } from "@splitter/app/navigation/result-request";
import {
  accept,
  type Dish,
  NO_SHARE_MESSAGE,
  type Parsed,
  parseRatio,
  type RoundingUnit,
  refuse,
  type Settlement,
  type Sharer,
  type Spending,
  settleSpending,
  tallySpending,
} from "@splitter/core";
import { type Atom, atom } from "jotai";

// Each choice has an atom of its own, so that a ratio step never adds the ingredients up again.
export const tickedIdsAtom: Atom<ReadonlySet<string>> = atom((get) => get(draftAtom).dishIds);
const addedIdsAtom = atom((get) => get(draftAtom).addedIds);
const ratioTextsAtom = atom((get) => get(draftAtom).ratioTexts);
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

export type Member = Person & { isBuyer: boolean };

export const membersAtom: Atom<readonly Member[]> = atom((get) => {
  const spending = get(spendingAtom);
  const added = get(addedIdsAtom);
  const addedIds = get(rosterAtom).flatMap(({ id }) => (added.has(id) ? id : []));
  return get(inRosterOrderAtom)([...spending.keys(), ...addedIds]).map((person) => ({
    ...person,
    isBuyer: spending.has(person.id),
  }));
});

export const absenteesAtom: Atom<readonly Person[]> = atom((get) => {
  const memberIds = new Set(get(membersAtom).map(({ id }) => id));
  return get(rosterAtom).filter(({ id }) => !memberIds.has(id));
});

export function ratioTextAtom(personId: string): Atom<string> {
  return atom((get) => get(ratioTextsAtom)[personId] ?? DEFAULT_RATIO_TEXT);
}

const sharersAtom: Atom<Parsed<Sharer[]>> = atom((get) => {
  const texts = get(ratioTextsAtom);
  const sharers: Sharer[] = [];
  for (const { id, name } of get(membersAtom)) {
    const ratio = parseRatio(texts[id] ?? DEFAULT_RATIO_TEXT);
    if (!ratio.ok) return refuse(`Check the ratio for ${name}`);
    sharers.push({ id, name, ratio: ratio.value });
  }
  return sharers.some(({ ratio }) => ratio > 0) ? accept(sharers) : refuse(NO_SHARE_MESSAGE);
});

/** The result so far, at any unit. Absent while the ratios allow none. */
export const settleAtAtom: Atom<((unit: RoundingUnit) => Settlement) | undefined> = atom((get) => {
  const sharers = get(sharersAtom);
  const spending = get(spendingAtom);
  return sharers.ok ? (unit) => settleSpending(spending, sharers.value, unit) : undefined;
});

export const previewAtom: Atom<Settlement | undefined> = atom((get) =>
  get(settleAtAtom)?.(get(roundingUnitAtom)),
);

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
