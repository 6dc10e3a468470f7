import {
  type Bill,
  blankDraft,
  cached,
  calculate,
  type Dish,
  type Draft,
  type DraftData,
  draftOf,
  findOtherBill,
  type ListedParticipant,
  listParticipants,
  type Obstacle,
  type Parsed,
  type Settings,
  tallySpending,
  type UnsavedCalculation,
  withOpenDrafts,
} from "@splitter/core";
import { type Atom, atom, type PrimitiveAtom } from "jotai";
import { selectAtom } from "jotai/utils";
import { billByIdAtom, billsOfDishAtom } from "./bills";
import { dishesAtom } from "./dishes";
import { rowsOfDishAtom } from "./ingredients";
import { rosterAtom } from "./participants";
import { settingsAtom } from "./settings";

/** Choices whose write failed. Like a form's contents, they stay on screen. */
export const unstoredDraftsAtom: PrimitiveAtom<Settings | undefined> = atom<Settings>();

export const openDraftsAtom: Atom<Settings> = atom((get) =>
  withOpenDrafts(get(unstoredDraftsAtom) ?? get(settingsAtom), get(billByIdAtom)),
);

/** One draft, and what follows from it. */
export type DraftAtoms = {
  /** The bill that it corrects. The draft for a new bill has none. */
  billId?: string;
  billAtom: Atom<Bill | undefined>;
  /** Undefined until the organiser has changed something. */
  changedDraftAtom: Atom<Draft | undefined>;
  draftAtom: Atom<Draft>;
  tickedIdsAtom: Atom<ReadonlySet<string>>;
  /** Oldest first. */
  tickedDishesAtom: Atom<readonly Dish[]>;
  otherBillAtom: Atom<(dishId: string) => Bill | undefined>;
  dataAtom: Atom<DraftData>;
  listedAtom: Atom<readonly ListedParticipant[]>;
  calculationAtom: Atom<Parsed<UnsavedCalculation, Obstacle>>;
};

function createDraftAtoms(billId: string | undefined): DraftAtoms {
  const billAtom = atom((get) => get(billByIdAtom).get(billId ?? ""));
  const standingAtom = atom((get) => get(billAtom)?.standing);
  const changedDraftAtom = atom((get) => {
    const { newBill, corrections } = get(openDraftsAtom);
    return billId ? corrections?.[get(standingAtom)?.id ?? ""] : newBill?.draft;
  });
  const draftAtom = atom((get) => {
    const standing = get(standingAtom);
    return (
      get(changedDraftAtom) ??
      (standing ? draftOf(standing) : blankDraft(get(openDraftsAtom).lastRoundingUnit))
    );
  });

  // These have atoms of their own, so that a ratio step never adds the ingredients up again.
  const dishIdsAtom = atom((get) => get(draftAtom).dishIds);
  const chargedAgainIdsAtom = atom((get) => get(draftAtom).chargedAgainIds);
  const tickedIdsAtom = atom((get) => new Set(get(dishIdsAtom)));
  const tickedDishesAtom = atom((get) => {
    const tickedIds = get(tickedIdsAtom);
    return get(dishesAtom)
      .filter(({ id }) => tickedIds.has(id))
      .reverse();
  });
  const spendingAtom = atom((get) => {
    const rowsOf = get(rowsOfDishAtom);
    return tallySpending(get(tickedDishesAtom).flatMap(({ id }) => rowsOf(id)));
  });
  const dataAtom = atom((get) => ({
    dishes: get(tickedDishesAtom),
    spending: get(spendingAtom),
    roster: get(rosterAtom),
    bill: get(billAtom),
  }));

  return {
    billId,
    billAtom,
    changedDraftAtom,
    draftAtom,
    tickedIdsAtom,
    tickedDishesAtom,
    dataAtom,
    otherBillAtom: atom((get) => {
      const draft = { chargedAgainIds: get(chargedAgainIdsAtom) };
      const billsOfDish = get(billsOfDishAtom);
      return (dishId) => findOtherBill(dishId, draft, billId, billsOfDish);
    }),
    // The same array for as long as it says the same, as it does after a ratio step.
    listedAtom: selectAtom(
      atom((get) => listParticipants(get(draftAtom), get(dataAtom))),
      (listed) => listed,
      (a, b) => JSON.stringify(a) === JSON.stringify(b),
    ),
    calculationAtom: atom((get) => calculate(get(draftAtom), get(dataAtom))),
  };
}

export const draftAtomsFor: (billId: string | undefined) => DraftAtoms = cached(createDraftAtoms);
export const NEW_BILL: DraftAtoms = draftAtomsFor(undefined);
