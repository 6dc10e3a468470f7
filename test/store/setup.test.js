import { historyAtom } from "@splitter/app/atoms/calculations";
import { saveDishAtom } from "@splitter/app/atoms/dishes";
import { saveIngredientAtom } from "@splitter/app/atoms/ingredients";
import { deleteParticipantAtom } from "@splitter/app/atoms/participants";
import {
  correctedAtom,
  hasUnsavedChoicesAtom,
  listedAtom,
  reportAtom,
} from "@splitter/app/atoms/setup";
import {
  chooseRoundingUnitAtom,
  editSetupAtom,
  markCalculatedAtom,
  reopenCalculationAtom,
  saveReportAtom,
  tickDishesAtom,
  untickDishesAtom,
} from "@splitter/app/atoms/setup-actions";
import {
  addParticipants,
  applyLastRatios,
  BLANK_SETUP,
  earlierTransfers,
  removeParticipant,
  setHad,
  setPaysWith,
  setRatioText,
} from "@splitter/core";
import { seededIntegers } from "../sample-store";
import { NOW, start, storageWith } from "./support";

const NAMES = [..."ABCDE"];

/** An organiser with five friends, whose ids are their names. */
function createOrganiser() {
  const storage = storageWith({
    participants: NAMES.map((name) => ({ id: name, name, createdAt: NOW })),
  });
  let store = start(storage);
  const report = () => store.get(reportAtom).value;
  const buy = (dishId, id, buyerName, priceYen) =>
    store.set(saveIngredientAtom, {
      id,
      dishId,
      name: id,
      buyerName,
      priceYen,
      purchasedQty: 1,
      usedQty: 1,
      unit: "",
    });
  return {
    get: (...call) => store.get(...call),
    set: (...call) => store.set(...call),
    report,
    buy,
    cook(id, date, buyer, priceYen) {
      store.set(saveDishAtom, { id, name: id, date });
      buy(id, id, buyer, priceYen);
    },
    edit: (change, ...args) => store.set(editSetupAtom, (setup) => change(setup, ...args)),
    calculate: () => store.set(markCalculatedAtom, report()),
    save: () => store.set(saveReportAtom, report()),
    restart() {
      store = start(storage);
    },
    ratios: () =>
      Object.fromEntries(report().lines.map((line) => [line.participantId, line.ratio])),
    transfers: () =>
      report().transfers.map(({ fromId, toId, amountYen }) => `${fromId}>${toId} ${amountYen}`),
    markPaid(fromId) {
      const { key } = earlierTransfers(store.get(correctedAtom), {}).findLast(
        ({ transfer }) => transfer.fromId === fromId,
      );
      store.set(editSetupAtom, (setup) => ({ ...setup, paid: { ...setup.paid, [key]: true } }));
    },
  };
}

describe("with beef ¥3,000 from A and rice ¥1,000 from B, at ratios 1, 2.5 and 0.5", () => {
  let me;
  beforeEach(() => {
    me = createOrganiser();
    me.cook("curry", "2026-03-14", "A", 3000);
    me.buy("curry", "rice", "B", 1000);
    me.set(tickDishesAtom, ["curry"]);
    me.edit(setRatioText, "B", "2.5");
    me.edit(setRatioText, "C", "0.5");
    me.calculate();
  });

  test("a dish a week after a saved party starts a new one", () => {
    me.save();
    me.cook("nabe", "2026-03-21", "D", 2000);
    expect(me.set(tickDishesAtom, ["nabe"])).toBe(true);
    expect([me.report().totalYen, me.ratios(), me.report().replacedIds]).toEqual([
      2000,
      { D: 1 },
      undefined,
    ]);
  });

  test.each([
    ["new", 2500],
    ["same", 6500],
  ])("where that is unclear it is asked once: %s", (answer, totalYen) => {
    me.cook("nabe", "2026-03-21", "D", 2000);
    me.cook("cake", "2026-03-21", "D", 500);
    expect([me.set(tickDishesAtom, ["nabe"]), me.report().totalYen]).toEqual([false, 4000]);
    me.set(tickDishesAtom, ["nabe"], answer);
    expect([me.set(tickDishesAtom, ["cake"]), me.report().totalYen]).toEqual([true, totalYen]);
  });

  test("a day with a settled dish and a new one asks too, and a new party leaves the old one out", () => {
    me.save();
    me.edit(() => BLANK_SETUP);
    me.cook("supper", "2026-03-14", "D", 700);
    expect(me.set(tickDishesAtom, ["curry", "supper"])).toBe(false);
    me.set(tickDishesAtom, ["curry", "supper"], "new");
    expect(me.report().totalYen).toBe(700);
  });

  test("after Calculate again, a late dish with a later date is asked about, and loses no choice", () => {
    me.save();
    me.cook("wine", "2026-03-21", "A", 800);
    me.set(reopenCalculationAtom, me.get(historyAtom)[0]);
    expect(me.get(hasUnsavedChoicesAtom)).toBe(false);
    expect(me.set(tickDishesAtom, ["wine"])).toBe(false);
    me.set(tickDishesAtom, ["wine"], "same");
    expect(me.transfers()).toEqual(["B>A 2000", "C>A 600"]);
    expect(me.get(hasUnsavedChoicesAtom)).toBe(true);
  });

  test("correcting an older party does not make it the last one", () => {
    me.save();
    me.cook("nabe", "2026-04-14", "A", 2000);
    me.set(tickDishesAtom, ["nabe"]);
    me.edit(setRatioText, "B", "3");
    me.save();
    me.buy("curry", "late", "A", 800);
    me.set(reopenCalculationAtom, me.get(historyAtom)[0]);
    me.save();

    me.cook("sushi", "2026-05-14", "A", 900);
    me.set(tickDishesAtom, ["sushi"]);
    me.edit(applyLastRatios, me.get(historyAtom));
    expect(me.ratios()).toEqual({ A: 1, B: 3 });
  });

  test.each([
    ["new", false, ["D>A 300"]],
    ["same", false, ["B>A 2000", "D>A 600", "C>A 100"]],
    ["same", true, ["B>A 2000", "D>A 600", "C>A 100"]],
  ])(
    "a settled dish ticked after a new one is asked about: %s, calculated %j",
    (answer, isCalculated, transfers) => {
      me.edit(setHad, "C", "curry", false);
      me.edit(setRatioText, "D", "3");
      me.save();
      me.edit(() => BLANK_SETUP);
      me.cook("wine", "2026-03-14", "A", 900);
      me.set(tickDishesAtom, ["wine"]);
      me.edit(setRatioText, "D", "0.5");
      if (isCalculated) me.calculate();
      expect(me.set(tickDishesAtom, ["curry"])).toBe(false);
      me.set(tickDishesAtom, ["curry"], answer);
      expect(me.transfers()).toEqual(transfers);
    },
  );

  test("ticking a settled dish brings its setup back", () => {
    me.save();
    me.edit(() => BLANK_SETUP);
    me.set(tickDishesAtom, ["curry"]);
    expect(me.ratios()).toEqual({ A: 1, B: 2.5, C: 0.5 });
  });

  test("a corrected buyer stays in the split, but one from a slip of the finger does not", () => {
    me.buy("curry", "rice", "A", 1000);
    me.cook("cake", "2026-03-14", "E", 500);
    me.set(tickDishesAtom, ["cake"], "same");
    me.set(untickDishesAtom, ["cake"]);
    expect(me.transfers()).toEqual(["B>A 2500", "C>A 500"]);
  });

  test("Use last ratios keeps what was said since, and knows those who missed the last party", () => {
    me.edit(setPaysWith, "C", "A");
    me.save();
    me.cook("nabe", "2026-04-14", "A", 2000);
    me.set(tickDishesAtom, ["nabe"]);
    me.edit(setRatioText, "B", "3");
    me.edit(setRatioText, "D", "2");
    me.save();

    me.cook("sushi", "2026-05-14", "D", 900);
    me.set(tickDishesAtom, ["sushi"]);
    me.edit(setRatioText, "D", "0");
    me.edit(addParticipants, ["E"]);
    me.edit(applyLastRatios, me.get(historyAtom));
    expect(me.ratios()).toEqual({ A: 1, B: 3, D: 0, E: 1 });
    me.edit(addParticipants, ["C"]);
    expect(me.report().lines[2]).toMatchObject({ participantId: "C", ratio: 0.5, paysWithId: "A" });
  });

  test("households form no chain, and taking the named person out frees the others", () => {
    const heads = () =>
      me
        .get(listedAtom)
        .map(({ paysWithId }) => paysWithId ?? "-")
        .join("");
    me.edit(setPaysWith, "A", "B");
    me.edit(setPaysWith, "B", "C");
    expect(heads()).toBe("CC-");
    me.edit(removeParticipant, "C");
    me.edit(addParticipants, ["C"]);
    expect(heads()).toBe("---");
  });

  test("payments carry through a second correction, and hold whoever made them", () => {
    me.save();
    me.buy("curry", "late", "A", 800);
    me.markPaid("C");
    expect(me.transfers()).toEqual(["B>A 2000", "C>A 100"]);
    me.save();
    me.save();

    me.set(deleteParticipantAtom, { id: "C", name: "C" });
    me.buy("curry", "later", "A", 800);
    me.set(reopenCalculationAtom, me.get(historyAtom)[0]);
    me.edit(removeParticipant, "C");
    me.markPaid("B");
    expect(me.transfers()).toEqual(["B>A 500", "C>A 200"]);
    expect(me.report()).toMatchObject({
      replacedIds: me.get(historyAtom).map(({ id }) => id),
      replacedTotalYen: 4800,
    });
    expect(me.get(historyAtom)).toHaveLength(2);
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "no party is charged again unasked, and no correction loses a choice (seed %d)",
  (seed) => {
    const below = seededIntegers(seed * 7919);
    const anyOf = (items) => items[below(items.length)];
    const me = createOrganiser();
    let day = 0;
    let unit = 1;
    let party;

    const said = (name) => (party.people[name] ??= { ratio: 1, skips: new Set() });
    function addDish(id, meant) {
      const buyer = party.dishIds.length === 0 ? "A" : anyOf(NAMES);
      me.cook(
        id,
        new Date(Date.UTC(2026, 0, 1 + day)).toISOString().slice(0, 10),
        buyer,
        100 + below(3000),
      );
      if (!me.set(tickDishesAtom, [id])) {
        expect(party.mayAsk).toBe(true);
        me.set(tickDishesAtom, [id], meant);
      }
      party.mayAsk = false;
      party.dishIds.push(id);
      said(buyer);
    }
    function startParty(id) {
      party = { dishIds: [], people: {}, mayAsk: true };
      addDish(id, "new");
    }
    const finish = (how) => () => {
      me[how]();
      party.mayAsk = true;
    };

    startParty("first");
    for (let serial = 0; serial < 80; serial += 1) {
      // A eats everything and pays with nobody, so that every setup can be calculated.
      const name = anyOf(NAMES.slice(1));
      const dishId = anyOf(party.dishIds);
      anyOf([
        () => addDish(`d${serial}`, "same"),
        () => {
          said(name).ratio = below(7) / 2;
          me.edit(setRatioText, name, String(said(name).ratio));
        },
        () => {
          said(name).skips.add(dishId);
          me.edit(setHad, name, dishId, false);
        },
        () => {
          said(name).paysWithId = "A";
          me.edit(setPaysWith, name, "A");
        },
        () => {
          unit = anyOf([1, 50, 1000]);
          me.set(chooseRoundingUnitAtom, unit);
        },
        () => me.buy(dishId, dishId, anyOf(Object.keys(party.people)), 100 + below(3000)),
        finish("calculate"),
        finish("save"),
        me.restart,
        () => {
          finish("save")();
          me.set(reopenCalculationAtom, me.get(historyAtom).at(-1));
          day += anyOf([0, 7]);
          addDish(`d${serial}`, "same");
        },
        () => {
          finish(anyOf(["calculate", "save"]))();
          day += anyOf([0, 1, 7, 30]);
          startParty(`d${serial}`);
        },
      ])();

      const { dishIds, lines, roundingUnit } = me.report();
      expect([[...dishIds].sort(), roundingUnit]).toEqual([[...party.dishIds].sort(), unit]);
      expect(
        Object.fromEntries(
          lines.map((line) => [
            line.participantId,
            { ratio: line.ratio, skips: new Set(line.skippedDishIds), paysWithId: line.paysWithId },
          ]),
        ),
      ).toEqual(party.people);
    }
  },
);
