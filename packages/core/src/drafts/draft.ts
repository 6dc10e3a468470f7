import type { Bill } from "../bills/bill";
import type { Calculation, Draft, RoundingUnit, Settings } from "../model";

export function blankDraft(roundingUnit: RoundingUnit): Draft {
  return { dishIds: [], equalDishIds: [], chargedAgainIds: [], participants: {}, roundingUnit };
}

/** The choices that a calculation was made with, from which its correction starts. */
export function draftOf({ dishIds, equalDishIds = [], lines, roundingUnit }: Calculation): Draft {
  const participants = Object.fromEntries(
    lines.map(({ participantId, ratio, skippedDishIds, paysWithId = null }) => [
      participantId,
      { isListed: true, ratioText: String(ratio), skippedDishIds, paysWithId },
    ]),
  );
  return { dishIds, equalDishIds, chargedAgainIds: [], participants, roundingUnit };
}

/** Settings without the drafts that have ended. Saving ends one by itself, so a stop does no harm. */
export function withOpenDrafts(settings: Settings, bills: ReadonlyMap<string, Bill>): Settings {
  const { newBill, corrections = {}, ...others } = settings;
  const open = Object.entries(corrections).filter(([id]) =>
    [...bills.values()].some(({ standing }) => standing.id === id),
  );
  return {
    ...others,
    ...(newBill && !bills.has(newBill.billId) && { newBill }),
    ...(open.length > 0 && { corrections: Object.fromEntries(open) }),
  };
}

export function changeDrafts(settings: Settings, change: (draft: Draft) => Draft): Settings {
  const { newBill, corrections } = settings;
  return {
    ...settings,
    newBill: newBill && { ...newBill, draft: change(newBill.draft) },
    corrections:
      corrections &&
      Object.fromEntries(Object.entries(corrections).map(([id, draft]) => [id, change(draft)])),
  };
}
