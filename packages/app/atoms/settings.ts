import type { RoundingUnit } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { slots } from "./stored/slots";
import { type Action, writeAction } from "./stored/write-action";

export const lastRoundingUnitAtom: Atom<RoundingUnit> = atom(
  (get) => get(slots.settings.valueAtom).lastRoundingUnit,
);

export const rememberRoundingUnitAtom: Action<[RoundingUnit]> = writeAction((stores, unit) =>
  stores.update("settings", () => ({ lastRoundingUnit: unit })),
);
