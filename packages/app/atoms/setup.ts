import {
  BLANK_SETUP,
  type Calculation,
  calculate,
  correctedEntries,
  type Dish,
  findSaved,
  hasOpenChoices,
  type ListedParticipant,
  listParticipants,
  type Obstacle,
  type Parsed,
  type Report,
  type RoundingUnit,
  type Settings,
  type Setup,
  type SetupFacts,
  tallySpending,
} from "@splitter/core";
import { type Atom, atom, type PrimitiveAtom } from "jotai";
import { selectAtom } from "jotai/utils";
import { historyAtom } from "./calculations";
import { dishByIdAtom, dishesAtom } from "./dishes";
import { rowsOfDishAtom } from "./ingredients";
import { rosterAtom } from "./participants";
import { settingsAtom } from "./settings";

export type Choices = Pick<Settings, "setup" | "lastRoundingUnit">;

/** Choices whose write failed. Like a form's contents, they stay on screen. */
export const unstoredChoicesAtom: PrimitiveAtom<Choices | undefined> = atom<Choices>();

const choicesAtom = atom((get) => get(unstoredChoicesAtom) ?? get(settingsAtom));

/** The one draft behind both Calculation setup and Result. */
export const setupAtom: Atom<Setup> = atom((get) => get(choicesAtom).setup ?? BLANK_SETUP);
export const roundingUnitAtom: Atom<RoundingUnit> = atom(
  (get) => get(choicesAtom).lastRoundingUnit,
);

// These have atoms of their own, so that a ratio step never adds the ingredients up again.
const dishIdsAtom = atom((get) => get(setupAtom).dishIds);
const savedIdAtom = atom((get) => get(setupAtom).party?.savedId);

export const tickedIdsAtom: Atom<ReadonlySet<string>> = atom((get) => new Set(get(dishIdsAtom)));

/** Oldest first. */
export const tickedDishesAtom: Atom<readonly Dish[]> = atom((get) => {
  const ticked = get(tickedIdsAtom);
  return get(dishesAtom)
    .filter(({ id }) => ticked.has(id))
    .reverse();
});

const spendingAtom = atom((get) => {
  const rowsOf = get(rowsOfDishAtom);
  return tallySpending(get(tickedDishesAtom).flatMap(({ id }) => rowsOf(id)));
});

export const correctedAtom: Atom<readonly Calculation[]> = atom((get) => {
  const dishById = get(dishByIdAtom);
  return correctedEntries(get(historyAtom), {
    tickedIds: get(tickedIdsAtom),
    savedId: get(savedIdAtom),
    dishExists: (id) => dishById.has(id),
  });
});

export const factsAtom: Atom<SetupFacts> = atom((get) => ({
  dishes: get(tickedDishesAtom),
  spending: get(spendingAtom),
  roster: get(rosterAtom),
  corrected: get(correctedAtom),
}));

/** The same array for as long as it says the same, as it does after a ratio step. */
export const listedAtom: Atom<readonly ListedParticipant[]> = selectAtom(
  atom((get) => listParticipants(get(setupAtom), get(factsAtom))),
  (listed) => listed,
  (a, b) => JSON.stringify(a) === JSON.stringify(b),
);

export const reportAtom: Atom<Parsed<Report, Obstacle>> = atom((get) =>
  calculate(get(setupAtom), get(factsAtom), get(roundingUnitAtom)),
);

/** Whether starting afresh would lose something that History does not hold. */
export const hasUnsavedChoicesAtom: Atom<boolean> = atom((get) => {
  if (!hasOpenChoices(get(setupAtom))) return false;
  const report = get(reportAtom);
  return !report.ok || !findSaved(report.value, get(historyAtom));
});
