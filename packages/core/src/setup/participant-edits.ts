import { lastDateOf } from "../dates";
import {
  type CalcLine,
  type Calculation,
  type ParticipantChoices,
  RATIO_STEP,
  type Setup,
} from "../model";
import { isRatio, parseRatio } from "../parsing/quantity";
import { DEFAULT_RATIO_TEXT, ratioTextOf } from "./calculate";

export function withoutIds(list: readonly string[], ids: readonly string[]): string[] {
  const gone = new Set(ids);
  return list.filter((id) => !gone.has(id));
}

export function withIds(list: readonly string[], ids: readonly string[]): string[] {
  return [...withoutIds(list, ids), ...new Set(ids)];
}

export function changeParticipants(
  setup: Setup,
  ids: Iterable<string>,
  change: (choices: ParticipantChoices, id: string) => ParticipantChoices,
): Setup {
  const participants = { ...setup.participants };
  for (const id of ids) participants[id] = change(participants[id] ?? {}, id);
  return { ...setup, participants };
}

/** Saying anything about someone also says that they were there. */
function choose(setup: Setup, id: string, choices: ParticipantChoices): Setup {
  return changeParticipants(setup, [id], (before) => ({
    ...before,
    presence: "added",
    ...choices,
  }));
}

export function addParticipants(setup: Setup, ids: readonly string[]): Setup {
  return changeParticipants(setup, ids, (choices) => ({ ...choices, presence: "added" }));
}

function moveHousehold(setup: Setup, fromId: string, toId: string | null): Setup {
  return changeParticipants(setup, Object.keys(setup.participants), (choices) =>
    choices.paysWithId === fromId ? { ...choices, paysWithId: toId } : choices,
  );
}

export function removeParticipant(setup: Setup, id: string): Setup {
  return choose(moveHousehold(setup, id, null), id, { presence: "removed" });
}

export function setRatioText(setup: Setup, id: string, ratioText: string): Setup {
  return choose(setup, id, { ratioText });
}

/** Text that is no ratio steps back to the default. */
export function stepRatio(setup: Setup, id: string, steps: number): Setup {
  const ratio = parseRatio(ratioTextOf(setup, id));
  if (!ratio.ok) return setRatioText(setup, id, DEFAULT_RATIO_TEXT);
  const stepped = ratio.value + steps * RATIO_STEP;
  return isRatio(stepped) ? setRatioText(setup, id, String(stepped)) : setup;
}

export function setHad(setup: Setup, id: string, dishId: string, had: boolean): Setup {
  const skips = setup.participants[id]?.skippedDishIds ?? [];
  return choose(setup, id, { skippedDishIds: (had ? withoutIds : withIds)(skips, [dishId]) });
}

/** Anyone who paid with this person comes along, so that no chain forms. */
export function setPaysWith(setup: Setup, id: string, headId: string | null): Setup {
  if (headId === null) return choose(setup, id, { paysWithId: null });
  const joined = choose(moveHousehold(setup, id, headId), id, { paysWithId: headId });
  return choose(joined, headId, { paysWithId: null });
}

export function choicesIn({ ratio, paysWithId }: CalcLine): ParticipantChoices {
  return { ratioText: String(ratio), paysWithId: paysWithId ?? null };
}

/**
 * Brings in the last party's guests, and gives everyone their own last ratio and household, which
 * wait for those who are not listed yet. Nothing that the organiser has said is changed.
 */
export function applyLastRatios(setup: Setup, history: readonly Calculation[]): Setup {
  const remembered = new Map<string, ParticipantChoices>();
  // A correction to an older party may have been saved last.
  const parties = [...history].sort((a, b) => lastDateOf(a).localeCompare(lastDateOf(b)));
  for (const entry of parties) {
    for (const line of entry.lines) {
      const wasAtLast = entry === parties.at(-1);
      remembered.set(line.participantId, {
        ...choicesIn(line),
        ...(wasAtLast && { presence: "added" }),
      });
    }
  }
  return changeParticipants(setup, remembered.keys(), (said, id) => ({
    ...remembered.get(id),
    ...said,
  }));
}
