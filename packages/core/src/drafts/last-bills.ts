// What earlier parties offer to a draft. Each takes the bills with the latest party first.
import type { Bill } from "../bills/bill";
import { lastDateOf, laterFirst } from "../dates";
import { idsOf } from "../ids";
import type { Dish, Draft, NamedParticipant, Participant, ParticipantChoices } from "../model";
import { foldFoodName } from "../parsing/names";
import { skipped } from "../settlement/shares";
import { changeParticipants } from "./participant-edits";

/**
 * Brings in those who shared the last party, and gives everyone their own last ratio and household,
 * which wait for those who are not listed yet. A ratio of 0 was about that party alone. Nothing that
 * the organiser has said is changed.
 */
export function applyLastRatios(
  draft: Draft,
  bills: readonly Bill[],
  roster: readonly NamedParticipant[],
): Draft {
  const remembered = new Map<string, ParticipantChoices>();
  for (const bill of bills) {
    for (const { participantId, ratio, paysWithId = null } of bill.standing.lines) {
      remembered.set(participantId, {
        paysWithId,
        ...(ratio > 0 && { ratioText: String(ratio) }),
        ...(ratio > 0 && bill === bills[0] && { isListed: true }),
        ...remembered.get(participantId),
      });
    }
  }
  return changeParticipants(
    draft,
    idsOf(roster).filter((id) => remembered.has(id)),
    (said, id) => ({ ...remembered.get(id), ...said }),
  );
}

/** For a dish: the ids of those who skipped the last one of that name at a party they were at. */
export function indexLastSkips(bills: readonly Bill[]): (dish: Dish) => ReadonlySet<string> {
  const byName = new Map<string, Set<string>>();
  for (const { standing } of [...bills].reverse()) {
    for (const { dishId, name } of standing.dishes) {
      const folded = foldFoodName(name);
      const ids = byName.get(folded) ?? new Set();
      for (const line of standing.lines) {
        if (skipped(line, dishId)) ids.add(line.participantId);
        else if (line.ratio > 0) ids.delete(line.participantId);
      }
      byName.set(folded, ids);
    }
  }
  return ({ name }) => byName.get(foldFoodName(name)) ?? new Set();
}

/** By the day of their last party, or else the day they were added. Ties keep roster order. */
export function mostRecentFirst(
  roster: readonly Participant[],
  bills: readonly Bill[],
): Participant[] {
  const lastDates = new Map<string, string>();
  for (const { standing } of [...bills].reverse()) {
    for (const line of standing.lines) lastDates.set(line.participantId, lastDateOf(standing));
  }
  const dateOf = ({ id, createdAt }: Participant): string =>
    lastDates.get(id) ?? createdAt.slice(0, 10);
  return [...roster].sort((a, b) => laterFirst(dateOf(a), dateOf(b)));
}
