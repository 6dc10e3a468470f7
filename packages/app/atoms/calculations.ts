import {
  type Calculation,
  findSaved,
  type Report,
  replacedIdsIn,
  standingEntries,
} from "@splitter/core";
import { type Atom, atom } from "jotai";
import { newId } from "./new-id";
import { without } from "./rows";
import { slots } from "./stored/slots";
import { type Action, writeAction } from "./stored/write-action";

/** Oldest first. */
export const historyAtom: Atom<readonly Calculation[]> = slots.calculations.valueAtom;

export const replacedIdsAtom: Atom<ReadonlySet<string>> = atom((get) =>
  replacedIdsIn(get(historyAtom)),
);

export const settledDishIdsAtom: Atom<ReadonlySet<string>> = atom(
  (get) => new Set(standingEntries(get(historyAtom)).flatMap(({ dishIds }) => dishIds)),
);

export const isDaySettledAtom: Atom<(date: string) => boolean> = atom((get) => {
  const settledIds = get(settledDishIdsAtom);
  const openDates = new Set(
    get(slots.dishes.valueAtom).flatMap(({ id, date }) => (settledIds.has(id) ? [] : date)),
  );
  return (date) => !openDates.has(date);
});

/** The same figures are stored once, however often they are saved. */
export const saveCalculationAtom: Action<[Report]> = writeAction((stores, report) => {
  const createdAt = new Date().toISOString();
  if (findSaved(report, stores.read("calculations"))) return;
  stores.update("calculations", (history) => [...history, { id: newId(), createdAt, ...report }]);
});

export const deleteCalculationAtom: Action<[id: string]> = writeAction((stores, id) =>
  stores.update("calculations", (history) => without(history, id)),
);
