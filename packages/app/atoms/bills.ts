import {
  type Bill,
  type BillsOfDish,
  billsOf,
  type Calculation,
  cached,
  indexByDish,
  isOutOfDate,
  lastDateOf,
  laterFirst,
  type Transfer,
  type UnsavedCalculation,
  withOpenDrafts,
} from "@splitter/core";
import { type Atom, atom } from "jotai";
import { dishByIdAtom } from "./dishes";
import { rowsOfDishAtom } from "./ingredients";
import { newId } from "./new-id";
import { upsert, without } from "./rows";
import { current } from "./stored/current";
import { ifPossible } from "./stored/if-possible";
import { Refusal } from "./stored/refusal";
import { type Action, type Stores, writeAction } from "./stored/write-action";

/** Oldest first. */
export const calculationsAtom: Atom<readonly Calculation[]> = current.calculations;

export const billByIdAtom: Atom<ReadonlyMap<string, Bill>> = atom((get) =>
  billsOf(get(calculationsAtom), get(current.payments)),
);

/** The latest party first. Correcting an old bill does not move it. */
export const billsAtom: Atom<readonly Bill[]> = atom((get) =>
  [...get(billByIdAtom).values()]
    .reverse()
    .sort((a, b) => laterFirst(lastDateOf(a.standing), lastDateOf(b.standing))),
);

export const billsOfDishAtom: Atom<BillsOfDish> = atom((get) =>
  indexByDish(get(billByIdAtom).values()),
);

/** Worked out for the bills on screen only. */
export const isOutOfDateAtom: Atom<(standing: Calculation) => boolean> = atom((get) => {
  const dishById = get(dishByIdAtom);
  const rowsOf = get(rowsOfDishAtom);
  return cached((standing) =>
    isOutOfDate(standing, (id) => (dishById.has(id) ? rowsOf(id) : undefined)),
  );
});

function readBills(stores: Stores): Map<string, Bill> {
  return billsOf(stores.read("calculations"), []);
}

export const addCalculationAtom: Action<[billId: string, UnsavedCalculation]> = writeAction(
  (stores, billId, calculation) => {
    const saved = { id: newId(), billId, createdAt: new Date().toISOString(), ...calculation };
    stores.update("calculations", (calculations) => [...calculations, saved]);
  },
);

/** The versions go before the payments, which are never shown without them. */
export const deleteBillAtom: Action<[id: string]> = writeAction((stores, id) => {
  const dropEndedDrafts = (): void =>
    stores.update("settings", (settings) => withOpenDrafts(settings, readBills(stores)));
  // Without its bill, the draft that it was saved from would be open again.
  if (stores.read("settings").newBill?.billId === id) dropEndedDrafts();
  stores.remove("calculations", ({ billId }) => billId === id);
  ifPossible(() => stores.remove("payments", ({ billId }) => billId === id));
});

export const addPaymentAtom: Action<[billId: string, Transfer, id?: string]> = writeAction(
  (stores, billId, { fromId, toId, amountYen }, id = newId()) => {
    const lines = readBills(stores).get(billId)?.standing.lines ?? [];
    const isInBill = (id: string): boolean => lines.some((line) => line.participantId === id);
    if (!isInBill(fromId) || !isInBill(toId)) throw new Refusal({ reason: "bill-changed" });
    const createdAt = new Date().toISOString();
    const payment = { id, billId, fromId, toId, amountYen, createdAt };
    stores.update("payments", (payments) => upsert(payments, payment));
  },
);

export const undoPaymentAtom: Action<[id: string]> = writeAction((stores, id) =>
  stores.update("payments", (payments) => without(payments, id)),
);
