import { DEFAULT_RATIO, type SetupDraft, toTypedRatio } from "@splitter/app/atoms/setup-draft";
import { isRatio } from "@splitter/core";

type Edit = (draft: SetupDraft) => Partial<SetupDraft>;

function withMembership(
  set: ReadonlySet<string>,
  ids: readonly string[],
  isIn: boolean,
): Set<string> {
  const next = new Set(set);
  for (const id of ids) {
    if (isIn) next.add(id);
    else next.delete(id);
  }
  return next;
}

export function tickDishes(ids: readonly string[], isTicked: boolean): Edit {
  return ({ dishIds }) => ({ dishIds: withMembership(dishIds, ids, isTicked) });
}

export function includePeople(ids: readonly string[], isIncluded: boolean): Edit {
  return ({ addedIds }) => ({ addedIds: withMembership(addedIds, ids, isIncluded) });
}

export function setRatioText(participantId: string, text: string): Edit {
  return ({ ratios }) => ({ ratios: { ...ratios, [participantId]: toTypedRatio(text) } });
}

/** Text that is no ratio steps back to the default. */
export function stepRatio(participantId: string, change: number): Edit {
  return (draft) => {
    const { ratio } = draft.ratios[participantId] ?? DEFAULT_RATIO;
    if (!ratio.ok) return setRatioText(participantId, DEFAULT_RATIO.text)(draft);
    const stepped = ratio.value + change;
    return isRatio(stepped) ? setRatioText(participantId, String(stepped))(draft) : draft;
  };
}
