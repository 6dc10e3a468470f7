import { withIds, withoutIds } from "../ids";
import { type Draft, type Ingredient, type ParticipantChoices, RATIO_STEP } from "../model";
import { isRatio, parseRatio } from "../parsing/quantity";

const DEFAULT_RATIO_TEXT = "1";

export function ratioTextOf(draft: Draft, participantId: string): string {
  return draft.participants[participantId]?.ratioText ?? DEFAULT_RATIO_TEXT;
}

export function changeParticipants(
  draft: Draft,
  ids: Iterable<string>,
  change: (choices: ParticipantChoices, id: string) => ParticipantChoices,
): Draft {
  const participants = { ...draft.participants };
  for (const id of ids) participants[id] = change(participants[id] ?? {}, id);
  return { ...draft, participants };
}

/** Saying anything about someone also says that they were there. */
function choose(draft: Draft, id: string, choices: ParticipantChoices): Draft {
  return changeParticipants(draft, [id], (before) => ({ ...before, isListed: true, ...choices }));
}

export function addParticipants(draft: Draft, ids: readonly string[]): Draft {
  return changeParticipants(draft, ids, (choices) => ({ ...choices, isListed: true }));
}

/** For rows that are about to go or to change hands: their buyers still ate. */
export function keepBuyers(draft: Draft, rows: readonly Ingredient[]): Draft {
  return rows
    .filter(({ dishId }) => draft.dishIds.includes(dishId))
    .reduce(
      (before, { buyerId, dishId }) =>
        changeParticipants(before, [buyerId], ({ boughtForIds = [], ...choices }) => ({
          ...choices,
          boughtForIds: withIds(boughtForIds, [dishId]),
        })),
      draft,
    );
}

function moveHousehold(draft: Draft, fromId: string, toId: string | null): Draft {
  return changeParticipants(draft, Object.keys(draft.participants), (choices) =>
    choices.paysWithId === fromId ? { ...choices, paysWithId: toId } : choices,
  );
}

export function removeParticipant(draft: Draft, id: string): Draft {
  return choose(moveHousehold(draft, id, null), id, { isListed: false, boughtForIds: [] });
}

export function setRatioText(draft: Draft, id: string, ratioText: string): Draft {
  return choose(draft, id, { ratioText });
}

/** Text that is no ratio steps back to the default. */
export function stepRatio(draft: Draft, id: string, steps: number): Draft {
  const ratio = parseRatio(ratioTextOf(draft, id));
  if (!ratio.ok) return setRatioText(draft, id, DEFAULT_RATIO_TEXT);
  const stepped = ratio.value + steps * RATIO_STEP;
  return isRatio(stepped) ? setRatioText(draft, id, String(stepped)) : draft;
}

export function setHad(draft: Draft, id: string, dishId: string, had: boolean): Draft {
  const skips = draft.participants[id]?.skippedDishIds ?? [];
  return choose(draft, id, { skippedDishIds: (had ? withoutIds : withIds)(skips, [dishId]) });
}

/** Anyone who paid with this person comes along, so that no chain forms. */
export function setPaysWith(draft: Draft, id: string, headId: string | null): Draft {
  if (headId === null) return choose(draft, id, { paysWithId: null });
  const joined = choose(moveHousehold(draft, id, headId), id, { paysWithId: headId });
  return choose(joined, headId, { paysWithId: null });
}
