import fc from "fast-check";
import receipts from "../../../../test/cases/receipts.json";
import { createKitchen } from "../../../../test/kitchen";
import { linesToMatch, matchTotal, planMatch, unmatchedByDeleting } from "../index";

test.each(receipts.totals)("$prices come to $totalYen", ({ prices, totalYen, expected }) => {
  expect(matchTotal(prices, totalYen)).toEqual(expected);
});

test("any lines reach any total, each within a yen of its proportion", () => {
  const yen = fc.integer({ min: 1, max: 9_999_999 });
  const sum = (values) => values.reduce((all, each) => all + each);
  fc.assert(
    fc.property(fc.array(yen, { minLength: 1 }), yen, (prices, totalYen) => {
      const matched = matchTotal(prices, totalYen);
      const gaps = matched.map((each, place) =>
        Math.abs(each - (prices[place] * totalYen) / sum(prices)),
      );
      expect([sum(matched), Math.max(...gaps) < 1]).toEqual([totalYen, true]);
    }),
    { seed: 20260314 },
  );
});

describe("¥600 of pork in two dishes and ¥400 of rice", () => {
  let me;
  const lines = () => linesToMatch(me.book, "A", "2026-03-14");
  const match = (text, ticked = lines()) => me.store(planMatch(ticked, text, me.book).rows);
  const prices = () => me.rows.map(({ priceYen }) => priceYen);

  beforeEach(() => {
    me = createKitchen();
    me.add("curry", { name: "Pork", price: "600", used: "1/2" });
    me.add("curry", { name: "Rice", price: "400" });
    me.begin("salad").send("pick-leftover", { row: me.rows[0] }).save();
    match("1000-10%");
  });

  test("are matched again from their own prices, and can go back to them", () => {
    expect(prices()).toEqual([540, 360, 540]);
    match("1");
    match("950");
    expect(prices()).toEqual([570, 380, 570]);
    expect(planMatch(lines(), "950", me.book).rows).toEqual([]);
    me.store(planMatch(lines(), "", me.book).undoRows);
    expect([prices(), me.rows.some((row) => row.matchId)]).toEqual([[600, 400, 600], false]);
  });

  test("can be matched as two shops' receipts", () => {
    match("500", lines().slice(0, 1));
    expect(prices()).toEqual([500, 400, 500]);
    match("390", lines().slice(1));
    expect(prices()).toEqual([500, 390, 500]);
  });

  test.each([
    ["1002", undefined],
    ["1003", "high"],
    ["800", undefined],
    ["799", "low"],
  ])("a total of %s is doubted as %s", (text, doubt) => {
    expect(planMatch(lines(), text, me.book).doubt).toBe(doubt);
  });

  test.each([
    [{ name: "Brown rice", used: "1/2" }, [], [540, 360, 540]],
    [{ price: "410" }, ["undoMatch"], [600, 410, 600]],
    [{ buyer: "B" }, ["undoMatch"], [600, 400, 600]],
  ])("changing a line's %j asks %j", (texts, answers, expected) => {
    me.reopen(me.rows[1])
      .type(texts)
      .save(...answers);
    expect(prices()).toEqual(expected);
  });

  test("deleting a line undoes the match, but deleting one use of it does not", () => {
    const pricesWithout = (row) => unmatchedByDeleting([row], me.book).map((each) => each.priceYen);
    expect(me.rows.map(pricesWithout)).toEqual([[], [600, 600], []]);
  });

  test("a line that moves to another day stays on the receipt that it was matched with", () => {
    me.reopen(me.rows[1]).send("choose-dish", { dishId: "bread" }).save();
    expect(lines().map(([{ name }]) => name)).toEqual(["Pork", "Rice"]);
  });

  test("later lines are taxed as if nothing had been matched", () => {
    const addTaxed = (name) => me.begin("curry").tax(8).type({ name, price: "105" }).save();
    addTaxed("Tofu");
    match("1000");
    expect(addTaxed("Natto").rows.at(-1).priceYen).toBe(113);
  });
});
