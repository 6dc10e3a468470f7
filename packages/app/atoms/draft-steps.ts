// Ticking and calculating, with the three questions that can come between the tap and its effect.
import {
  type Bill,
  type CorrectionDoubts,
  chargeAgain,
  type Dish,
  dishesOfFurtherDays,
  findDoubts,
  idsOf,
  tickDishes,
  untickDishes,
  withoutIds,
} from "@splitter/core";
import type { createStore } from "jotai";
import { editDraftAtom, startNewBillAtom, startOverAtom } from "./draft-actions";
import type { DraftAtoms } from "./drafts";

type Store = ReturnType<typeof createStore>;

/** An answer acts, and gives what comes next. It throws if a write fails. */
export type DraftAnswer = () => Step;

export type DraftQuestion =
  | {
      kind: "other-bill";
      bill: Bill;
      dishes: Dish[];
      correctThat: DraftAnswer;
      chargeAgain: DraftAnswer;
    }
  | { kind: "further-day"; dishes: Dish[]; add: DraftAnswer; startNew: DraftAnswer }
  | ({ kind: "doubts"; correctThis: DraftAnswer; startNew?: DraftAnswer } & CorrectionDoubts);

export type Step =
  | DraftQuestion
  | { kind: "ticked"; passedOver: Dish[] }
  | { kind: "show-draft"; billId?: string }
  | { kind: "show-result" };

function askAboutOtherBill(
  store: Store,
  which: DraftAtoms,
  dishes: Dish[],
  chargeThem: DraftAnswer,
): Step {
  const ids = idsOf(dishes);
  const bill = store.get(which.otherBillAtom)(ids[0] ?? "") as Bill;
  const correctThat: DraftAnswer = () => {
    if (ids.some((id) => store.get(which.tickedIdsAtom).has(id))) {
      const theirIds = ids.filter((id) => bill.standing.dishIds.includes(id));
      store.set(editDraftAtom, which, (draft) => untickDishes(draft, theirIds));
    }
    return { kind: "show-draft", billId: bill.id };
  };
  return { kind: "other-bill", bill, dishes, correctThat, chargeAgain: chargeThem };
}

export function tickStep(store: Store, which: DraftAtoms, wanted: readonly Dish[]): Step {
  const otherBillOf = store.get(which.otherBillAtom);
  const free = wanted.filter(({ id }) => !otherBillOf(id));
  const held = wanted.filter(({ id }) => otherBillOf(id));

  function tick(dishes: Dish[], chargedAgainIds: string[], passedOver: Dish[]): Step {
    const add: DraftAnswer = () => {
      store.set(editDraftAtom, which, (draft) =>
        chargeAgain(tickDishes(draft, idsOf(dishes)), chargedAgainIds),
      );
      return { kind: "ticked", passedOver };
    };
    const further = dishesOfFurtherDays(dishes, store.get(which.dataAtom));
    const startNew: DraftAnswer = () => {
      store.set(startNewBillAtom, { dishIds: idsOf(further), chargedAgainIds });
      return which.billId ? { kind: "show-draft" } : { kind: "ticked", passedOver };
    };
    return further.length > 0 ? { kind: "further-day", dishes: further, add, startNew } : add();
  }

  if (free.length > 0 || held.length === 0) return tick(free, [], held);
  return askAboutOtherBill(store, which, held, () => tick(held, idsOf(held), []));
}

/** For a draft that has no obstacle. */
export function calculateStep(store: Store, which: DraftAtoms): Step {
  const { dishes, bill } = store.get(which.dataAtom);
  const held = dishes.filter(({ id }) => store.get(which.otherBillAtom)(id));
  if (held.length > 0) {
    return askAboutOtherBill(store, which, held, () => {
      store.set(editDraftAtom, which, (draft) => chargeAgain(draft, idsOf(held)));
      return calculateStep(store, which);
    });
  }

  const calculation = store.get(which.calculationAtom);
  const doubts =
    bill && calculation.ok && findDoubts(calculation.value, store.get(which.listedAtom), bill);
  if (!doubts) return { kind: "show-result" };

  const dishIds = withoutIds(idsOf(dishes), bill.standing.dishIds);
  const startNew: DraftAnswer = () => {
    const { chargedAgainIds } = store.get(which.draftAtom);
    store.set(startNewBillAtom, { dishIds, chargedAgainIds });
    store.set(startOverAtom, which);
    return { kind: "show-draft" };
  };
  return {
    kind: "doubts",
    ...doubts,
    correctThis: () => ({ kind: "show-result" }),
    ...(dishIds.length > 0 && { startNew }),
  };
}
