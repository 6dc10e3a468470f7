import { deleteIngredientAtom } from "@splitter/app/atoms/ingredients";
import { rosterAtom } from "@splitter/app/atoms/participants";
import {
  addParticipants,
  applyLastRatios,
  indexLastSkips,
  mostRecentFirst,
  removeParticipant,
  setEqual,
  setHad,
  setPaysWith,
  setRatioText,
  untickDishes,
} from "@splitter/core";
import { createOrganiser } from "./organiser";

// Beef for ¥3,000 from A and rice for ¥1,000 from B, at ratios 1, 2.5 and 0.5.
let me;
let draft;
beforeEach(() => {
  me = createOrganiser();
  draft = me.draft();
  me.cook("curry", "2026-03-14", "A", 3000);
  me.buy("curry", "rice", "B", 1000);
  draft.tick("curry");
  draft.edit(setRatioText, "B", "2.5");
  draft.edit(setRatioText, "C", "0.5");
});

const takeLastRatios = () => draft.edit(applyLastRatios, me.bills(), me.get(rosterAtom));

function beginParty(id, date, buyer) {
  me.cook(id, date, buyer, 900);
  draft.tick(id);
}

test("unticking takes a dish's buyers out again, but not one about whom a choice was made", () => {
  me.cook("cake", "2026-03-14", "E", 500);
  me.buy("cake", "cream", "D", 100);
  draft.tick("cake");
  draft.edit(setRatioText, "D", "2");
  draft.edit(untickDishes, ["cake"]);
  expect(draft.ratios()).toEqual({ A: 1, B: 2.5, C: 0.5, D: 2 });
});

test("editing a receipt can add a buyer, and takes nobody out", () => {
  me.buy("curry", "curry", "D", 3000);
  me.buy("curry", "curry", "B", 3000);
  me.buy("curry", "salt", "E", 100);
  me.set(deleteIngredientAtom, "salt");
  expect(Object.keys(draft.ratios())).toEqual([..."ABCDE"]);
  draft.edit(removeParticipant, "D");
  expect(Object.keys(draft.ratios())).toEqual([..."ABCE"]);
});

test("moving someone's only row to an unticked dish does not take them out", () => {
  me.cook("cake", "2026-03-14", "E", 500);
  me.buy("cake", "curry", "A", 3000);
  expect(draft.ratios()).toEqual({ A: 1, B: 2.5, C: 0.5 });
});

test("an equal dish is saved as one, and its correction starts as one", () => {
  me.cook("rent", "2026-03-14", "A", 3000);
  draft.tick("rent");
  draft.edit(setEqual, "rent", true);
  expect(me.draft(draft.save()).transfers()).toEqual(["B>A 2500", "C>A 1500"]);
});

test("households form no chain, and taking the named person out frees the others", () => {
  const heads = () =>
    draft
      .listed()
      .map(({ paysWithId }) => paysWithId ?? "-")
      .join("");
  draft.edit(setPaysWith, "A", "B");
  draft.edit(setPaysWith, "B", "C");
  expect(heads()).toBe("CC-");
  draft.edit(removeParticipant, "C");
  draft.edit(addParticipants, ["C"]);
  expect(heads()).toBe("---");
});

describe("Use last ratios", () => {
  test("keeps what was said since, and knows those who missed the last party", () => {
    draft.edit(setPaysWith, "C", "A");
    draft.save();
    beginParty("nabe", "2026-04-14", "A");
    draft.edit(setRatioText, "B", "3");
    draft.edit(setRatioText, "D", "2");
    draft.save();

    beginParty("sushi", "2026-05-14", "D");
    draft.edit(setRatioText, "D", "0");
    draft.edit(addParticipants, ["E"]);
    takeLastRatios();
    expect(draft.ratios()).toEqual({ A: 1, B: 3, D: 0, E: 1 });
    draft.edit(addParticipants, ["C"]);
    expect(draft.calculation().lines[2]).toMatchObject({
      participantId: "C",
      ratio: 0.5,
      paysWithId: "A",
    });
  });

  test("neither adds someone whose last ratio was 0, nor gives a buyer that ratio", () => {
    draft.edit(setRatioText, "A", "0");
    draft.edit(setRatioText, "B", "0");
    draft.save();
    beginParty("nabe", "2026-04-14", "A");
    takeLastRatios();
    expect(draft.ratios()).toEqual({ A: 1, C: 0.5 });
  });

  test("does not take a corrected older party for the last one", () => {
    const curry = draft.save();
    beginParty("nabe", "2026-04-14", "E");
    draft.edit(setRatioText, "B", "3");
    draft.save();
    me.buy("curry", "late", "A", 800);
    me.draft(curry).save();

    beginParty("sushi", "2026-05-14", "E");
    takeLastRatios();
    expect(draft.ratios()).toEqual({ B: 3, E: 1 });
    expect(mostRecentFirst(me.get(rosterAtom), me.bills()).map(({ id }) => id)).toEqual([
      ..."BEACD",
    ]);
  });

  test("knows who skipped the last dish of a name at a party that they were at", () => {
    for (const id of "BC") draft.edit(setHad, id, "curry", false);
    draft.save();
    beginParty("curry2", "2026-04-14", "B");
    draft.save();
    const skippersOf = (name) => [...indexLastSkips(me.bills())({ name })];
    expect([skippersOf("ＣＵＲＲＹ"), skippersOf("Nabe")]).toEqual([["C"], []]);
  });
});
