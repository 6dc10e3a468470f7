// The ingredient form's two functions over plain rows, without a store or a screen.
import {
  createPurchaseBook,
  nextForm,
  openNewRow,
  openStoredRow,
  planSave,
  usedCostYen,
} from "@splitter/core";

const ROSTER = [..."AB"].map((name) => ({ id: name, name }));
const DATES = {
  curry: "2026-03-14",
  salad: "2026-03-14",
  brunch: "2026-03-15",
  bread: "2026-01-10",
};
const DISHES = new Map(Object.entries(DATES).map(([id, date]) => [id, { id, name: id, date }]));

export function createKitchen() {
  let serial = 0;
  const nextIds = () => {
    serial += 1;
    return { rowId: `r${serial}`, spareId: `s${serial}` };
  };
  const me = {
    /** Stores these rows, and takes away those that are gone. */
    store(changed, isGone = () => false) {
      const byId = new Map([...(me.rows ?? []), ...changed].map((row) => [row.id, row]));
      me.rows = JSON.parse(JSON.stringify([...byId.values()].filter((row) => !isGone(row))));
      me.book = createPurchaseBook(ROSTER, DISHES, me.rows);
    },
    begin(dishId, buyer = "A") {
      me.form = openNewRow(nextIds(), dishId, buyer, me.book);
      return me;
    },
    reopen(row) {
      me.form = openStoredRow(row, row.buyerId, nextIds().spareId);
      return me;
    },
    send(kind, details) {
      me.form = nextForm(me.form, { kind, ...details }, me.book);
      return me;
    },
    type(texts) {
      for (const [field, text] of Object.entries(texts)) me.send("type", { field, text });
      return me;
    },
    tax: (tax) => me.send("choose-tax", { tax }),
    next: () => me.send("next-row", nextIds()),
    plan: () => planSave(me.form, me.book),
    /** Fails unless the answers are just those that are asked for. */
    save(...answers) {
      const { problems, save } = me.plan();
      const { question, writes } = answers.reduce((asked, answer) => asked.question[answer], save);
      expect([problems, question?.kind]).toEqual([{}, undefined]);
      me.store(writes);
      return me;
    },
    add: (dishId, texts, ...answers) =>
      me
        .begin(dishId)
        .type(texts)
        .save(...answers),
    costs: () => me.rows.map((row) => usedCostYen([row])),
  };
  me.store([]);
  return me;
}
