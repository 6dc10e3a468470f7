import type { Calculation, Report } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { newId } from "./new-id";
import { slots } from "./stored/slots";
import { type Action, without, writeAction } from "./stored/write-action";

/** Newest first. */
export const historyAtom: Atom<readonly Calculation[]> = atom((get) =>
  [...get(slots.calculations.valueAtom)].reverse(),
);

function fingerprint({ roundingUnit, dishes, lines }: Report): string {
  return JSON.stringify([roundingUnit, dishes, lines]);
}

export function isAmongSaved(report: Report, saved: readonly Calculation[]): boolean {
  return saved.some(
    (entry) => entry.totalYen === report.totalYen && fingerprint(entry) === fingerprint(report),
  );
}

/** The same figures are stored once, however often they are saved. */
export const saveCalculationAtom: Action<[Report]> = writeAction((stores, report) => {
  if (isAmongSaved(report, stores.read("calculations"))) return;
  const entry = { id: newId(), createdAt: new Date().toISOString(), ...report };
  stores.update("calculations", (saved) => [...saved, entry]);
});

export const deleteCalculationAtom: Action<[id: string]> = writeAction((stores, id) =>
  stores.update("calculations", (saved) => without(saved, id)),
);
