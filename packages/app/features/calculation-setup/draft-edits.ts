import { DEFAULT_RATIO_TEXT, type SetupDraft } from "@splitter/app/atoms/setup-draft";
import { isRatio, parseRatio } from "@splitter/core";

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

export function setRatioText(personId: string, text: string): Edit {
  return ({ ratioTexts }) => ({ ratioTexts: { ...ratioTexts, [personId]: text } });
}

/** Text that is no ratio steps back to the default. */
export function stepRatio(personId: string, change: number): Edit {
  return (draft) => {
    const ratio = parseRatio(draft.ratioTexts[personId] ?? DEFAULT_RATIO_TEXT);
    if (!ratio.ok) return setRatioText(personId, DEFAULT_RATIO_TEXT)(draft);
    const stepped = ratio.value + change;
    return isRatio(stepped) ? setRatioText(personId, String(stepped))(draft) : draft;
  };
}
