import { couldBeOneParty } from "../dates";
import type { Calculation, Dish, Report, Setup } from "../model";
import { standingEntries } from "./corrections";
import {
  addParticipants,
  changeParticipants,
  choicesIn,
  withIds,
  withoutIds,
} from "./participant-edits";

export const BLANK_SETUP: Setup = { dishIds: [], participants: {}, paid: {} };

/** Once listed, a buyer stays in the split even if their receipt proves to be someone else's. */
export function keepBuyers(setup: Setup, buyerIds: Iterable<string>): Setup {
  return changeParticipants(setup, buyerIds, (choices) =>
    choices.presence ? choices : { ...choices, presence: "buyer" },
  );
}

function entriesWith(ids: readonly string[], history: readonly Calculation[]): Calculation[] {
  const wanted = new Set(ids);
  return standingEntries(history).filter(({ dishIds }) => dishIds.some((id) => wanted.has(id)));
}

/** Whether newly ticked dishes and the setup's own belong to one party. */
export function whichParty(
  { party, dishIds }: Setup,
  dishes: readonly Dish[],
  history: readonly Calculation[],
  today: string,
): "same" | "new" | "unclear" {
  const ids = dishes.map(({ id }) => id);
  if (!party) {
    const holdsAll = (entry: Calculation): boolean =>
      [...dishIds, ...ids].every((id) => entry.dishIds.includes(id));
    const entries = entriesWith(ids, history);
    return entries.length === 0 || entries.some(holdsAll) ? "same" : "unclear";
  }
  if (party.extendedOn === today || ids.every((id) => party.dishIds.includes(id))) return "same";
  const isLater = ({ date }: Dish): boolean =>
    party.dates.every((partyDate) => date > partyDate && !couldBeOneParty(date, partyDate));
  return party.isFinished && dishes.every(isLater) ? "new" : "unclear";
}

export function extendParty(setup: Setup, today: string): Setup {
  return { ...setup, party: setup.party && { ...setup.party, extendedOn: today } };
}

/** Adds an entry's party and choices to a setup. Nothing that the organiser has said is changed. */
function takeUp(setup: Setup, entry: Calculation): Setup {
  const chosen = entry.lines.reduce((before, line) => {
    const newSkips = withoutIds(line.skippedDishIds ?? [], setup.party?.dishIds ?? []);
    return changeParticipants(before, [line.participantId], (said) => ({
      ...choicesIn(line),
      ...said,
      presence: said.presence === "removed" ? "removed" : "added",
      skippedDishIds: withIds(said.skippedDishIds ?? [], newSkips),
    }));
  }, setup);
  const party = setup.party ?? { ...partyOf(entry), savedId: entry.id };
  return { ...chosen, party: { ...party, dishIds: withIds(party.dishIds, entry.dishIds) } };
}

/** The whole setup that an entry was calculated with. Its payments follow from the entry itself. */
export function setupOf(entry: Calculation): Setup {
  return takeUp({ ...BLANK_SETUP, dishIds: entry.dishIds }, entry);
}

/** Ticking a settled dish brings back the choices that it was settled with, the latest first. */
export function tickDishes(
  setup: Setup,
  ids: readonly string[],
  history: readonly Calculation[],
): Setup {
  const otherIds = withoutIds(ids, setup.party?.dishIds ?? []);
  const ticked = { ...setup, dishIds: withIds(setup.dishIds, ids) };
  return entriesWith(otherIds, history).reduceRight(takeUp, ticked);
}

export function untickDishes(
  setup: Setup,
  ids: readonly string[],
  theirBuyerIds: Iterable<string>,
): Setup {
  const unticked = { ...setup, dishIds: withoutIds(setup.dishIds, ids) };
  return changeParticipants(unticked, theirBuyerIds, (choices) => {
    const { presence, ...rest } = choices;
    return presence === "buyer" ? rest : choices;
  });
}

function partyOf({ dishIds, dishes }: Report): NonNullable<Setup["party"]> {
  return { dishIds, dates: [...new Set(dishes.map(({ date }) => date))], isFinished: false };
}

/** Notes that a result was shown for these choices, and under which id if it is in History. */
export function markCalculated(setup: Setup, report: Report, savedId?: string): Setup {
  return {
    ...addParticipants(
      setup,
      report.lines.map((line) => line.participantId),
    ),
    party: {
      ...partyOf(report),
      savedId: savedId ?? setup.party?.savedId,
      isFinished: savedId !== undefined,
    },
  };
}

/** Whether the organiser has said something about a party that is not finished. */
export function hasOpenChoices({ party, participants }: Setup): boolean {
  return (
    !party?.isFinished && Object.values(participants).some(({ presence }) => presence === "added")
  );
}
