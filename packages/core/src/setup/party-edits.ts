import { couldBeOneParty } from "../dates";
import type { Calculation, Dish, ParticipantChoices, Report, Setup } from "../model";
import { standingEntries } from "./corrections";
import { addParticipants, changeParticipants, choicesIn, toggleIds } from "./participant-edits";

export const BLANK_SETUP: Setup = { dishIds: [], participants: {}, paid: {} };

/** Once listed, a buyer stays in the split even if their receipt proves to be someone else's. */
export function keepBuyers(setup: Setup, buyerIds: Iterable<string>): Setup {
  return changeParticipants(setup, buyerIds, (choices) =>
    choices.presence ? choices : { ...choices, presence: "buyer" },
  );
}

/** Whether newly ticked dishes belong to the party that was last calculated. */
export function whichParty(
  { party }: Setup,
  dishes: readonly Dish[],
  today: string,
): "same" | "new" | "unclear" {
  if (!party || party.extendedOn === today) return "same";
  if (dishes.every(({ id }) => party.dishIds.includes(id))) return "same";
  const isLater = ({ date }: Dish): boolean =>
    party.dates.every((partyDate) => date > partyDate && !couldBeOneParty(date, partyDate));
  return party.isFinished && dishes.every(isLater) ? "new" : "unclear";
}

export function extendParty(setup: Setup, today: string): Setup {
  return { ...setup, party: setup.party && { ...setup.party, extendedOn: today } };
}

/** Ticking a settled dish in an untouched setup brings back the choices that it was settled with. */
export function tickDishes(
  setup: Setup,
  ids: readonly string[],
  history: readonly Calculation[],
): Setup {
  const dishIds = toggleIds(setup.dishIds, ids, true);
  const isUntouched = !setup.party && setup.dishIds.length === 0;
  const entry = standingEntries(isUntouched ? history : [])
    .reverse()
    .find((saved) => ids.some((id) => saved.dishIds.includes(id)));
  if (!entry) return { ...setup, dishIds };
  const saved = { ...setupOf(entry), dishIds };
  return changeParticipants(saved, Object.keys(setup.participants), (choices, id) => ({
    ...choices,
    ...setup.participants[id],
  }));
}

export function untickDishes(
  setup: Setup,
  ids: readonly string[],
  theirBuyerIds: Iterable<string>,
): Setup {
  const unticked = { ...setup, dishIds: toggleIds(setup.dishIds, ids, false) };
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

/** The whole setup that an entry was calculated with. Its payments follow from the entry itself. */
export function setupOf(entry: Calculation): Setup {
  const choices = entry.lines.map((line): [string, ParticipantChoices] => [
    line.participantId,
    { ...choicesIn(line), presence: "added", skippedDishIds: line.skippedDishIds ?? [] },
  ]);
  return {
    dishIds: entry.dishIds,
    participants: Object.fromEntries(choices),
    paid: {},
    party: { ...partyOf(entry), savedId: entry.id },
  };
}

/** Whether the organiser has said something about a party that is not finished. */
export function hasOpenChoices({ party, participants }: Setup): boolean {
  return (
    !party?.isFinished && Object.values(participants).some(({ presence }) => presence === "added")
  );
}
