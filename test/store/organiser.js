// An organiser with five friends, whose ids are their names, and no screen.
import {
  addPaymentAtom,
  billByIdAtom,
  billsAtom,
  isOutOfDateAtom,
} from "@splitter/app/atoms/bills";
import { dishByIdAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import { editDraftAtom, saveDraftAtom } from "@splitter/app/atoms/draft-actions";
import { calculateStep, tickStep } from "@splitter/app/atoms/draft-steps";
import { draftAtomsFor } from "@splitter/app/atoms/drafts";
import { addParticipants, savedResult } from "@splitter/core";
import { NOW, saveRow, start, storageWith } from "./support";

export const NAMES = [..."ABCDE"];

export const spell = (transfers) =>
  transfers.map(({ fromId, toId, amountYen }) => `${fromId}>${toId} ${amountYen}`);

export function createOrganiser(
  storage = storageWith({
    participants: NAMES.map((name) => ({ id: name, name, createdAt: NOW })),
  }),
) {
  let store = start(storage);
  const me = {
    storage,
    get: (...call) => store.get(...call),
    set: (...call) => store.set(...call),
    restart(on = storage) {
      store = start(on);
    },
    buy: (dishId, id, buyer, priceYen) => saveRow(store, { id, dishId, name: id, buyer, priceYen }),
    cook(id, date, buyer, priceYen) {
      store.set(saveDishAtom, { id, name: id.replace(/\d+$/, ""), date });
      me.buy(id, id, buyer, priceYen);
    },
    bills: () => store.get(billsAtom),
    bill: (id) => store.get(billByIdAtom).get(id),
    owed: (id) => spell(savedResult(me.bill(id)).owed),
    isOutOfDate: (id) => store.get(isOutOfDateAtom)(me.bill(id).standing),
    pay: (id, fromId, toId, amountYen) =>
      store.set(addPaymentAtom, id, { fromId, toId, amountYen }),

    /** The draft for a new bill, or the correction of this one. */
    draft(billId) {
      const which = draftAtomsFor(billId);
      const calculation = () => store.get(which.calculationAtom).value;
      return {
        which,
        calculation,
        tick: (...ids) =>
          tickStep(
            store,
            which,
            ids.map((id) => store.get(dishByIdAtom).get(id)),
          ),
        edit: (change, ...args) =>
          store.set(editDraftAtom, which, (draft) => change(draft, ...args)),
        calculate: () => calculateStep(store, which),
        save: () => store.set(saveDraftAtom, which).id,
        listed: () => store.get(which.listedAtom),
        ratios: () =>
          Object.fromEntries(calculation().lines.map((line) => [line.nameSnapshot, line.ratio])),
        transfers: () => spell(calculation().transfers),
      };
    },

    /** Saves a new bill for these dishes and guests, and gives its id. */
    settle(dishIds, guests) {
      me.draft().tick(...dishIds);
      me.draft().edit(addParticipants, [...guests]);
      return me.draft().save();
    },
  };
  return me;
}
