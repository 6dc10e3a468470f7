import {
  addParticipants,
  type Bill,
  blankDraft,
  type Draft,
  findByName,
  isAsSaved,
  type RoundingUnit,
  type Settings,
} from "@splitter/core";
import { atom, type Getter } from "jotai";
import { addCalculationAtom, billByIdAtom } from "./bills";
import { type DraftAtoms, NEW_BILL, openDraftsAtom, unstoredDraftsAtom } from "./drafts";
import { newId } from "./new-id";
import { findOrAddParticipantAtom } from "./participants";
import { saveSettingsAtom } from "./settings";
import { ifPossible } from "./stored/if-possible";
import { Refusal } from "./stored/refusal";
import { type Action, reloadStoredAtom } from "./stored/write-action";

const storeDraftsAtom = atom(null, (get, set, changes: Partial<Settings>) => {
  const { lastRoundingUnit, newBill, corrections } = { ...get(openDraftsAtom), ...changes };
  const drafts = { lastRoundingUnit, newBill, corrections };
  try {
    set(saveSettingsAtom, drafts);
    set(unstoredDraftsAtom, undefined);
  } catch (error) {
    set(unstoredDraftsAtom, drafts);
    throw error;
  }
});

/** The change to the settings that keeps this draft, or with none, drops it. */
function keeping(get: Getter, { billId, billAtom }: DraftAtoms, draft?: Draft): Partial<Settings> {
  const { newBill, corrections } = get(openDraftsAtom);
  if (!billId) return { newBill: draft && { billId: newBill?.billId ?? newId(), draft } };
  const standingId = get(billAtom)?.standing.id ?? "";
  const { [standingId]: _, ...others } = corrections ?? {};
  return { corrections: draft ? { ...others, [standingId]: draft } : others };
}

export const editDraftAtom: Action<[DraftAtoms, edit: (draft: Draft) => Draft]> = atom(
  null,
  (get, set, which, edit) => set(storeDraftsAtom, keeping(get, which, edit(get(which.draftAtom)))),
);

export const chooseRoundingUnitAtom: Action<[DraftAtoms, RoundingUnit]> = atom(
  null,
  (get, set, which, roundingUnit) =>
    set(storeDraftsAtom, {
      ...keeping(get, which, { ...get(which.draftAtom), roundingUnit }),
      // A correction's unit is its own.
      ...(!which.billId && { lastRoundingUnit: roundingUnit }),
    }),
);

export const startOverAtom: Action<[DraftAtoms]> = atom(null, (get, set, which) =>
  set(storeDraftsAtom, keeping(get, which)),
);

/** Replaces the draft for a new bill with one that has only these dishes. */
export const startNewBillAtom: Action<[Pick<Draft, "dishIds" | "chargedAgainIds">]> = atom(
  null,
  (_get, set, dishes) =>
    set(editDraftAtom, NEW_BILL, ({ roundingUnit }) => ({
      ...blankDraft(roundingUnit),
      ...dishes,
    })),
);

export const addByNameAtom: Action<[DraftAtoms, name: string]> = atom(
  null,
  (get, set, which, typedName) => {
    const listed = findByName(get(which.listedAtom), typedName);
    // This also brings a deleted guest back onto the roster.
    const { id, name } = set(findOrAddParticipantAtom, typedName);
    if (listed && !(listed.isDeleted && listed.id === id))
      throw new Refusal({ reason: "already-listed", name });
    set(editDraftAtom, which, (draft) => addParticipants(draft, [id]));
  },
);

/** Ends a draft. A new one becomes a bill, and a correction its bill's next version. */
export const saveDraftAtom: Action<[DraftAtoms], Bill> = atom(null, (get, set, which) => {
  // Another tab may have saved these dishes meanwhile.
  set(reloadStoredAtom);
  const billId = which.billId ?? get(openDraftsAtom).newBill?.billId;
  const calculation = get(which.calculationAtom);
  if (!billId || !calculation.ok || calculation.value.dishIds.some(get(which.otherBillAtom)))
    throw new Refusal({ reason: "bill-changed" });

  const bill = get(which.billAtom);
  if (!bill || !isAsSaved(calculation.value, bill))
    set(addCalculationAtom, billId, calculation.value);
  ifPossible(() => set(startOverAtom, which));
  return get(billByIdAtom).get(billId) as Bill;
});
