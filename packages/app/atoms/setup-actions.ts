import {
  addParticipants,
  BLANK_SETUP,
  type Calculation,
  extendParty,
  findSaved,
  keepBuyers,
  markCalculated,
  type Report,
  type RoundingUnit,
  type Setup,
  setupOf,
  tickDishes,
  today,
  untickDishes,
  whichParty,
} from "@splitter/core";
import { atom, type Getter } from "jotai";
import { historyAtom, saveCalculationAtom, settledDishIdsAtom } from "./calculations";
import { dishByIdAtom } from "./dishes";
import { rowsOfDishAtom } from "./ingredients";
import { findOrAddParticipantAtom } from "./participants";
import { saveSettingsAtom } from "./settings";
import {
  type Choices,
  factsAtom,
  listedAtom,
  roundingUnitAtom,
  setupAtom,
  tickedIdsAtom,
  unstoredChoicesAtom,
} from "./setup";
import { ifPossible } from "./stored/if-possible";
import { Refusal } from "./stored/refusal";
import type { Action } from "./stored/write-action";

const chooseAtom = atom(null, (get, set, changes: Partial<Choices>) => {
  const choices = { setup: get(setupAtom), lastRoundingUnit: get(roundingUnitAtom), ...changes };
  try {
    set(saveSettingsAtom, choices);
    set(unstoredChoicesAtom, undefined);
  } catch (error) {
    set(unstoredChoicesAtom, choices);
    throw error;
  }
});

function buyersOf(get: Getter, dishIds: readonly string[]): Set<string> {
  const rowsOf = get(rowsOfDishAtom);
  return new Set(dishIds.flatMap((id) => rowsOf(id).map((row) => row.buyerId)));
}

export const editSetupAtom: Action<[edit: (setup: Setup) => Setup]> = atom(
  null,
  (get, set, edit) => {
    const before = get(setupAtom);
    const after = edit(before);
    const buyerIds =
      after.dishIds === before.dishIds
        ? get(factsAtom).spending.byBuyer.keys()
        : buyersOf(get, after.dishIds);
    const party = after.party && { ...after.party, isFinished: false };
    set(chooseAtom, { setup: { ...keepBuyers(after, buyerIds), party } });
  },
);

export const chooseRoundingUnitAtom: Action<[RoundingUnit]> = atom(null, (_get, set, unit) =>
  set(chooseAtom, { lastRoundingUnit: unit }),
);

export type PartyAnswer = "same" | "new";

/** Changes nothing and gives false if the organiser must first say which party is meant. */
export const tickDishesAtom: Action<[ids: readonly string[], answer?: PartyAnswer], boolean> = atom(
  null,
  (get, set, ids, answer) => {
    const history = get(historyAtom);
    const newIds = ids.filter((id) => !get(tickedIdsAtom).has(id));
    const dishes = newIds.flatMap((id) => get(dishByIdAtom).get(id) ?? []);
    const party = answer ?? whichParty(get(setupAtom), dishes, history, today());
    if (party === "unclear") return false;

    const unsettledIds = newIds.filter((id) => !get(settledDishIdsAtom).has(id));
    set(editSetupAtom, (setup) => {
      if (party === "same") {
        const ticked = tickDishes(setup, newIds, history);
        return answer ? extendParty(ticked, today()) : ticked;
      }
      // A setup that was never calculated is itself the new party.
      if (!setup.party) return tickDishes(setup, unsettledIds, history);
      return tickDishes(BLANK_SETUP, unsettledIds.length > 0 ? unsettledIds : newIds, history);
    });
    return true;
  },
);

export const untickDishesAtom: Action<[ids: readonly string[]]> = atom(null, (get, set, ids) =>
  set(editSetupAtom, (setup) => untickDishes(setup, ids, buyersOf(get, ids))),
);

export const addByNameAtom: Action<[name: string]> = atom(null, (get, set, typedName) => {
  const { id, name } = set(findOrAddParticipantAtom, typedName);
  if (get(listedAtom).some((participant) => participant.id === id))
    throw new Refusal({ reason: "already-listed", name });
  set(editSetupAtom, (setup) => addParticipants(setup, [id]));
});

/** From here on, a tick on another dish has to say which party it is for. */
export const markCalculatedAtom: Action<[Report]> = atom(null, (get, set, report) => {
  const savedId = findSaved(report, get(historyAtom))?.id;
  set(chooseAtom, { setup: markCalculated(get(setupAtom), report, savedId) });
});

export const saveReportAtom: Action<[Report]> = atom(null, (_get, set, report) => {
  set(saveCalculationAtom, report);
  // Without this mark the app only asks one question more.
  ifPossible(() => set(markCalculatedAtom, report));
});

export const reopenCalculationAtom: Action<[Calculation]> = atom(null, (_get, set, entry) =>
  set(chooseAtom, { setup: setupOf(entry), lastRoundingUnit: entry.roundingUnit }),
);
