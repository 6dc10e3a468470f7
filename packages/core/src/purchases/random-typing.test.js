import { createKitchen } from "../../../../test/kitchen";
import { seededIntegers } from "../../../../test/sample-store";
import {
  groupBy,
  ingredientSchema,
  linesToMatch,
  planMatch,
  purchaseIdOf,
  unmatchedByDeleting,
  usedCostYen,
} from "../index";

const TEXTS = {
  buyer: ["A", "B"],
  name: ["Onion", "Pork"],
  price: ["300", "98", "698-140", ""],
  percentOff: ["20", "半額", "x"],
  bought: ["", "3", "400g", "1kg", "1袋(200g)"],
  used: ["", "1/3", "半分", "1", "100g"],
  unit: ["", "", "g"],
};

const costByDish = (rows) =>
  new Map([...groupBy(rows, (row) => row.dishId)].map(([id, ofDish]) => [id, usedCostYen(ofDish)]));

/** The tax of a buyer's last row of the day that was typed, or else of their last pack. */
function lastTax({ rows, book, form }) {
  const bought = [...groupBy(rows, purchaseIdOf).values()]
    .map(([first]) => first)
    .filter(
      (row) => row.buyerId === form.buyer && book.dateOf(row.dishId) === book.dateOf(form.dishId),
    );
  return [...bought, ...bought.filter((row) => !row.purchaseId)].at(-1)?.taxPercent ?? 0;
}

/** Types, picks and saves at random, and gives the answers that it gave. */
function play(seed) {
  const below = seededIntegers(seed * 7919);
  const anyOf = (items) => items[below(items.length)];
  const me = createKitchen().add("curry", { name: "Onion", price: "300", used: "1/3" }).next();
  const met = [];

  function sendAnything() {
    const field = anyOf(Object.keys(TEXTS));
    const before = me.form;
    const [kind, details] = anyOf([
      ...Array(8).fill(["type", { field, text: anyOf(TEXTS[field]) }]),
      ["choose-dish", { dishId: anyOf(["curry", "salad", "brunch"]) }],
      ["choose-tax", { tax: anyOf([0, 8]) }],
      ["choose-portion", { portion: anyOf([undefined, 1 / 4]) }],
      [anyOf(["pick-suggestion", "pick-suggestion", "pick-leftover"]), { row: anyOf(me.rows) }],
      [anyOf(["toggle-percent-off", "drop-leftover", "separate"])],
    ]);
    me.send(kind, details);
    const setsBuyer = details?.field === "buyer" && !before.leftover;
    const bringsTax = setsBuyer && before.price === "" && !before.isTaxTapped;
    expect([me.form.buyer, me.form.tax]).toEqual([
      setsBuyer ? details.text : before.buyer,
      details?.tax ?? (bringsTax ? lastTax(me) : before.tax),
    ]);
  }

  function save(shown) {
    if (shown.question) {
      const answer = anyOf(Object.keys(shown.question).filter((key) => shown.question[key].row));
      met.push(`${shown.question.kind} ${answer}`);
      return save(shown.question[answer]);
    }
    const { rowId, buyer, tax } = me.form;
    const before = me.rows;
    me.store(shown.writes);
    expect(me.book.findRow(rowId)).toEqual(shown.row);

    const moved = before.filter(
      (row) => row.id !== rowId && usedCostYen([row]) !== usedCostYen([me.book.findRow(row.id)]),
    );
    const after = costByDish(moved.map(({ id }) => me.book.findRow(id)));
    expect(new Set(shown.changes)).toEqual(
      new Set(
        [...costByDish(moved)].map(([dishId, beforeYen]) => ({
          dishId,
          beforeYen,
          afterYen: after.get(dishId),
        })),
      ),
    );
    const { form } = me.next();
    expect(form).toMatchObject({ buyer, tax });
    for (const { id } of shown.writes)
      expect(me.reopen(me.book.findRow(id)).plan().save.writes).toEqual([]);
    me.form = form;
  }

  for (let round = 0; round < 150; round += 1) {
    if (below(2) === 0) me.reopen(anyOf(me.rows));
    else me.next().type({ name: anyOf(TEXTS.name), price: anyOf(TEXTS.price) });
    for (let count = below(6); count >= 0; count -= 1) sendAnything();
    const plan = me.plan();
    if (Object.keys(plan.problems).length === 0) save(plan.save);

    if (below(8) === 0) {
      const lines = linesToMatch(me.book, "A", "2026-03-14").filter(() => below(4) > 0);
      me.store(planMatch(lines, String(250 * lines.length), me.book).rows);
    }
    if (me.rows.length > 8) {
      const gone = anyOf(me.rows);
      me.store(unmatchedByDeleting([gone], me.book), ({ id }) => id === gone.id);
    }
    for (const rows of groupBy(me.rows, purchaseIdOf).values()) {
      expect(usedCostYen(rows)).toBeLessThanOrEqual(rows[0].priceYen);
      const bought = rows.map(({ id, dishId, usedQty, usedText, purchaseId, ...shared }) => shared);
      expect(bought).toEqual(rows.map(() => bought[0]));
      for (const row of rows) ingredientSchema.parse({ ...row, updatedAt: "2026-03-14T12:00:00Z" });
    }
  }
  return met;
}

test("random typing stores what was shown, and changes nothing else", () => {
  expect([...new Set([1, 2, 3, 4, 5, 6].flatMap(play))].sort()).toEqual([
    "alike anotherPack",
    "alike samePurchase",
    "matched undoMatch",
    "overused anotherPack",
    "overused share",
    "resized keepAmount",
    "resized keepPart",
  ]);
});
