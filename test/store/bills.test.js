import { deleteBillAtom, undoPaymentAtom } from "@splitter/app/atoms/bills";
import { deleteDishAtom } from "@splitter/app/atoms/dishes";
import {
  addByNameAtom,
  chooseRoundingUnitAtom,
  startOverAtom,
} from "@splitter/app/atoms/draft-actions";
import {
  addParticipantAtom,
  deleteParticipantAtom,
  renameParticipantAtom,
} from "@splitter/app/atoms/participants";
import { settingsAtom } from "@splitter/app/atoms/settings";
import {
  accountsOf,
  addParticipants,
  changeBetween,
  removeParticipant,
  savedResult,
  setEqual,
  setPaysWith,
  setRatioText,
  untickDishes,
} from "@splitter/core";
import { createOrganiser, spell } from "./organiser";
import { breakingAt } from "./support";

// A bought a ¥4,000 curry, shared by A, B, C and D, and the bill is saved.
let me;
let curry;
let correction;
let fresh;
beforeEach(() => {
  me = createOrganiser();
  me.cook("curry", "2026-03-14", "A", 4000);
  curry = me.settle(["curry"], "BCD");
  correction = me.draft(curry);
  fresh = me.draft();
});

describe("payments", () => {
  test("the first version's amount can be paid after a correction", () => {
    me.buy("curry", "late", "A", 2000);
    correction.save();
    me.pay(curry, "C", "A", 1000);
    expect(me.owed(curry)).toEqual(["B>A 1500", "C>A 500", "D>A 1500"]);
    const first = savedResult(me.bill(curry), me.bill(curry).versions[0]);
    expect(spell(first.owed)).toEqual(["B>A 1000", "C>A 1000", "D>A 1000"]);
  });

  test("a ¥5,000 note leaves change owing, and can be undone", () => {
    me.pay(curry, "B", "A", 5000);
    expect(me.owed(curry)).toEqual(["A>B 4000", "C>A 1000", "D>A 1000"]);
    me.set(undoPaymentAtom, me.bill(curry).payments[0].id);
    expect(me.owed(curry)).toEqual(["B>A 1000", "C>A 1000", "D>A 1000"]);
  });

  test("one moves nobody else's transfer, even if the bill is saved again unchanged", () => {
    me.cook("nabe", "2026-04-11", "A", 1000);
    me.buy("nabe", "crab", "B", 1500);
    const nabe = me.settle(["nabe"], "CDE");
    expect(me.owed(nabe)).toEqual(["C>B 500", "D>A 500", "E>B 500"]);
    me.pay(nabe, "E", "B", 500);
    me.draft(nabe).save();
    expect([me.owed(nabe), me.bill(nabe).versions.length]).toEqual([["C>B 500", "D>A 500"], 1]);
  });

  test("they carry through every correction, and hold whoever made them", () => {
    me.pay(curry, "C", "A", 1000);
    me.buy("curry", "late", "A", 800);
    correction.save();
    me.set(deleteParticipantAtom, { id: "C", name: "C" });
    me.buy("curry", "later", "A", 800);
    correction.edit(removeParticipant, "C");
    expect(correction.transfers()).toEqual(["B>A 1400", "D>A 1400", "C>A 400"]);
  });

  test("money within a family is not counted as paid", () => {
    correction.edit(setPaysWith, "C", "B");
    correction.save();
    me.pay(curry, "C", "B", 1000);
    me.pay(curry, "C", "A", 300);
    expect(accountsOf(savedResult(me.bill(curry)))[1]).toMatchObject({
      toPayYen: 1700,
      hasPaidYen: 300,
      hasReceivedYen: 0,
    });
  });

  test("they are between people of the bill, and go only with it", () => {
    me.cook("nabe", "2026-04-11", "A", 1000);
    const nabe = me.settle(["nabe"], "E");
    expect(() => me.pay(curry, "E", "A", 1)).toThrow("bill-changed");
    me.pay(curry, "B", "A", 1000);
    me.pay(nabe, "E", "A", 200);
    me.set(deleteBillAtom, curry);
    expect(JSON.parse(me.storage.get("payments"))).toMatchObject([{ billId: nabe }]);
    expect(me.owed(nabe)).toEqual(["E>A 300"]);
  });
});

describe("a dish that another bill holds", () => {
  test("leads to that bill, and leaves a second party's alone", () => {
    me.cook("nabe", "2026-03-15", "E", 2000);
    const nabe = me.settle(["nabe"], "A");
    me.buy("curry", "late", "A", 2000);
    expect(fresh.tick("curry").correctThat()).toEqual({ kind: "show-draft", billId: curry });
    correction.save();
    expect(me.owed(curry)).toEqual(["B>A 1500", "C>A 1500", "D>A 1500"]);
    expect(me.owed(nabe)).toEqual(["A>E 1000"]);
  });

  test("is charged again only if the organiser says so, which outlasts a restart", () => {
    const question = fresh.tick("curry");
    expect([question.kind, fresh.calculation()]).toEqual(["other-bill", undefined]);
    question.chargeAgain();
    me.restart();
    expect(fresh.calculate().kind).toBe("show-result");
    fresh.save();
    expect([me.bills().length, correction.calculate().kind]).toEqual([2, "show-result"]);
  });

  test("is asked about afresh once it has been unticked", () => {
    fresh.tick("curry").chargeAgain();
    fresh.edit(untickDishes, ["curry"]);
    expect(fresh.tick("curry").kind).toBe("other-bill");
  });

  test("is passed over when it is ticked along with others", () => {
    me.cook("cake", "2026-03-14", "B", 600);
    expect(fresh.tick("curry", "cake")).toMatchObject({ passedOver: [{ id: "curry" }] });
    expect(fresh.calculation().totalYen).toBe(600);
  });

  test("is found at Calculate if it was ticked in two drafts, and cannot be saved unasked", () => {
    me.cook("cake", "2026-03-14", "B", 600);
    fresh.tick("cake");
    correction.tick("cake");
    correction.save();
    expect(() => fresh.save()).toThrow("bill-changed");
    const question = fresh.calculate();
    expect(question).toMatchObject({ kind: "other-bill", bill: { id: curry } });
    question.correctThat();
    expect(fresh.calculation()).toBeUndefined();
  });
});

describe("a further day", () => {
  test.each([
    ["add", 3000, { A: 1, B: 1, E: 2 }],
    ["startNew", 1000, { B: 1 }],
  ])("is asked about before any Calculate: %s", (answer, totalYen, ratios) => {
    me.cook("nabe", "2026-04-11", "A", 2000);
    me.cook("sushi", "2026-05-11", "B", 1000);
    fresh.tick("nabe");
    fresh.edit(setRatioText, "E", "2");
    fresh.tick("sushi")[answer]();
    expect([fresh.calculation().totalYen, fresh.ratios()]).toEqual([totalYen, ratios]);
  });

  test("is asked about in a correction, even with nothing else ticked", () => {
    me.cook("nabe", "2026-04-11", "E", 2000);
    correction.edit(untickDishes, ["curry"]);
    correction.tick("nabe").add();
    const question = correction.calculate();
    expect(question.dropped).toMatchObject([{ name: "curry", totalYen: 4000 }]);
    question.startNew();
    expect([fresh.ratios(), correction.calculation().dishIds]).toEqual([{ E: 1 }, ["curry"]]);
  });
});

test("Calculate names a deleted dish that it would drop, and a deleted guest who still pays", () => {
  me.cook("cake", "2026-03-14", "B", 600);
  correction.tick("cake");
  correction.save();
  me.set(deleteDishAtom, "cake");
  me.set(deleteParticipantAtom, { id: "D", name: "D" });
  const question = correction.calculate();
  expect(question).toMatchObject({ dropped: [{ name: "cake" }], stillCharged: [{ name: "D" }] });
  expect(question.startNew).toBeUndefined();
});

describe("a deleted guest", () => {
  beforeEach(() => me.set(deleteParticipantAtom, { id: "B", name: "B" }));

  test.each([
    ["in the correction", () => me.set(addByNameAtom, correction.which, " ｂ ")],
    ["in Participants", () => me.set(addParticipantAtom, "b")],
    ["as a buyer", () => me.buy("curry", "water", "B", 0)],
  ])("who is typed in again %s is one person, in their old place", (_, typeIn) => {
    typeIn();
    expect(correction.listed().map(({ id, isDeleted }) => isDeleted || id)).toEqual([..."ABCD"]);
  });

  test("keeps their name from anyone else", () => {
    expect(() => me.set(renameParticipantAtom, { id: "E", name: "b" })).toThrow("name-in-history");
  });
});

test("a correction has its own unit, and starts over from the standing version", () => {
  me.set(chooseRoundingUnitAtom, fresh.which, 100);
  expect(correction.calculation().roundingUnit).toBe(1);
  me.set(chooseRoundingUnitAtom, correction.which, 500);
  correction.edit(addParticipants, ["E"]);
  expect(me.get(settingsAtom).lastRoundingUnit).toBe(100);
  me.set(startOverAtom, correction.which);
  expect(me.bill(curry).standing).toMatchObject(correction.calculation());
});

test("a choice that moves no money yet is still saved", () => {
  correction.edit(setEqual, "curry", true);
  correction.save();
  expect(me.bill(curry).standing.equalDishIds).toEqual(["curry"]);
});

test("a stop straight after a save leaves no draft to save again, even once its bill is deleted", () => {
  me.cook("nabe", "2026-04-11", "A", 2000);
  fresh.tick("nabe");
  me.restart(breakingAt(me.storage, 2, true));
  const nabe = fresh.save();
  me.restart();
  expect([me.get(settingsAtom).newBill.billId, fresh.calculation()]).toEqual([nabe, undefined]);
  me.set(deleteBillAtom, nabe);
  expect(fresh.calculation()).toBeUndefined();
});

test.each([
  ["a late receipt", true, () => me.buy("curry", "late", "A", 1)],
  ["a lower price", true, () => me.buy("curry", "curry", "A", 3999)],
  ["another buyer", true, () => me.buy("curry", "curry", "B", 4000)],
  ["a free ingredient", false, () => me.buy("curry", "water", "E", 0)],
  ["a deleted dish", false, () => me.set(deleteDishAtom, "curry")],
])("after %s, the bill is out of date: %j", (_, isOutOfDate, change) => {
  change();
  expect(me.isOutOfDate(curry)).toBe(isOutOfDate);
});

test.each([
  [
    { of: "dishes", dishes: [{ name: "curry", changeYen: -500 }] },
    () => me.buy("curry", "curry", "A", 3500),
  ],
  [{ of: "buyers" }, () => me.buy("curry", "curry", "B", 4000)],
  [{ of: "shares" }, () => correction.edit(setRatioText, "B", "2")],
  [{ of: "households" }, () => correction.edit(setPaysWith, "B", "C")],
  [{ of: "nothing" }, () => me.set(chooseRoundingUnitAtom, correction.which, 500)],
])("a correction says what changed: %j", (change, make) => {
  make();
  expect(changeBetween(me.bill(curry).standing, correction.calculation())).toEqual(change);
});
