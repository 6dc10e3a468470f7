import { readdirSync, readFileSync } from "node:fs";
import { makeBackup, restoreBackupAtom } from "@splitter/app/atoms/backup";
import { deleteBillAtom } from "@splitter/app/atoms/bills";
import { deleteDishAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import { damagesAtom } from "@splitter/app/atoms/stored/damage";
import { formatBackup, isAsSaved, migrate, parseBackup } from "@splitter/core";
import version1 from "../fixtures/store-v1.json";
import { storeOf } from "../party";
import { sampleStore } from "../sample-store";
import { createOrganiser } from "./organiser";
import { BROWSER_QUOTA, breakingAt, dataIn, start, storageWith } from "./support";

const read = (file) => readFileSync(`test/fixtures/${file}`, "utf8");
const fixturesOf = (kind) => readdirSync("test/fixtures").filter((file) => file.startsWith(kind));
const sizeOf = ({ values }) => [...values].flat().join("").length;

/** With each person's id replaced by their name. */
function named(file) {
  const text = JSON.parse(read(file)).participants.reduce(
    (before, { id, name }) => before.replaceAll(id, name),
    read(file),
  );
  return JSON.parse(text);
}

test.each(fixturesOf("backup"))("%s restores the store that it was made from", (file) => {
  const origin = JSON.parse(read(file.replace("backup", "store")));
  const { language } = origin.settings;
  const store = start(storageWith({ settings: { lastRoundingUnit: 1, language } }));
  store.set(restoreBackupAtom, parseBackup(read(file)).value);
  expect(dataIn(store)).toEqual(dataIn(start(storageWith(origin))));
});

test.each(fixturesOf("store"))("%s opens whole, with no figure changed", (file) => {
  const fixture = JSON.parse(read(file));
  const { formatVersion, calculations, settings, ...lists } = fixture;
  const { setup, ...kept } = settings;
  const storage = storageWith(fixture);
  start(storage);
  const store = start(storage);
  expect(dataIn(store)).toMatchObject({
    ...lists,
    settings: kept,
    calculations: calculations.map(({ replacedIds, replacedTotalYen, ...figures }) => figures),
  });
  expect([storage.get("formatVersion"), store.get(damagesAtom)]).toEqual(["3", []]);
});

describe("the step to format 3", () => {
  const open = (data) => createOrganiser(storageWith(data));

  test.each(["store-v1.json", "store-v2.json"])("leaves nothing to correct in %s", (file) => {
    const me = open(JSON.parse(read(file)));
    const [bill] = me.bills();
    expect(isAsSaved(me.draft(bill.id).calculation(), bill)).toBe(true);
    expect([me.isOutOfDate(bill.id), me.draft().calculation()]).toEqual([false, undefined]);
  });

  test("makes one bill of a correction, with the payments that it counted", () => {
    const me = open(named("store-v2-correction.json"));
    const [bill, ...others] = me.bills();
    expect([others, bill.versions.length]).toEqual([[], 2]);
    expect(bill.payments).toMatchObject([{ fromId: "B" }, { fromId: "D" }]);
    expect(me.owed(bill.id)).toEqual(["C>A 1500", "B>A 500", "D>A 500"]);
  });

  test("keeps the total of an earlier version that had been deleted", () => {
    const data = named("store-v2-correction.json");
    const me = open({ ...data, calculations: data.calculations.slice(1) });
    expect(me.bills()[0].standing.replacedTotalYen).toBe(4000);
  });

  test("turns an unsaved correction's ticks into payments, and keeps its choices", () => {
    const me = open(named("store-v2-unsaved-correction.json"));
    const [{ id }] = me.bills();
    expect(me.owed(id)).toEqual(["B>A 500", "D>A 1500"]);
    expect(me.draft(id).ratios()).toEqual({ A: 1, B: 1, C: 1, D: 0.5 });
    expect(me.draft().calculation()).toBeUndefined();
  });

  test("takes no notice of a tick on a version that had been replaced", () => {
    const data = named("store-v2-correction.json");
    data.settings.setup.paid[`${data.calculations[0].id}:1`] = true;
    expect(open(data).bills()[0].payments).toHaveLength(2);
  });

  test("turns an unsaved party into the new bill's draft", () => {
    const me = open(named("store-v2-unsaved-party.json"));
    expect(me.draft().transfers()).toEqual(["A>B 1300", "C>B 600"]);
    me.draft().save();
    expect(me.bills()).toHaveLength(2);
  });

  test("makes one bill of a party that was saved twice, and counts a doubled tick once", () => {
    const { calculations, settings, ...data } = named("store-v2-correction.json");
    const paid = { "x:0": true, "y:0": true, "x:1": true };
    const me = open({
      ...data,
      calculations: ["x", "y"].map((id) => ({ ...calculations[0], id })),
      settings: { ...settings, setup: { ...settings.setup, paid } },
    });
    expect(me.bills().map(({ id }) => me.owed(id))).toEqual([["D>A 1000"]]);
  });

  test.each([
    [[0, 1], [0, 1, 2], 1],
    [[0, 1, 2], [0, 1], 2],
    [[0, 1], [1, 2], 2],
  ])("makes dishes %j and then %j into %d bills", (first, second, count) => {
    const [saved] = version1.calculations;
    const calculations = [first, second].map((places) => ({
      ...saved,
      id: places.join(),
      dishIds: places.map((place) => saved.dishIds[place]),
    }));
    expect(open({ ...version1, calculations }).bills()).toHaveLength(count);
  });
});

describe.each(fixturesOf("store").filter((file) => /v[12]/.test(file)))("migrating %s", (file) => {
  const fixture = JSON.parse(read(file));
  const whole = breakingAt(storageWith(fixture), Number.POSITIVE_INFINITY);
  const migrated = dataIn(start(whole));

  test.each([false, true])("ends the same whichever write fails (the app stops: %j)", (stops) => {
    expect(whole.writes).toBeGreaterThan(2);
    for (let broken = 1; broken <= whole.writes; broken += 1) {
      const storage = storageWith(fixture);
      const store = start(breakingAt(storage, broken, stops));
      expect(storage.get("formatVersion")).not.toBe("3");
      expect(dataIn(store)).toEqual(migrated);
      expect(parseBackup(formatBackup(makeBackup(store.get))).value).toMatchObject(migrated);
      start(storage);
      expect(storage.values).toEqual(whole.values);
    }
  });

  test("in a store that is full at any point shows everything, and lets room be made", () => {
    const size = sizeOf(storageWith(fixture));
    let stuckCount = 0;
    for (let room = 0; room < 400; room += 20) {
      const storage = storageWith(fixture, size + room);
      const store = start(storage);
      expect(dataIn(store)).toEqual(migrated);
      if (storage.get("formatVersion") !== "3") stuckCount += 1;

      const { billId } = migrated.calculations.at(-1);
      store.set(deleteDishAtom, fixture.dishes[0].id);
      store.set(deleteBillAtom, billId);
      store.set(saveDishAtom, { id: "soup", name: "Soup", date: "2027-01-01" });
      expect(storage.get("formatVersion")).toBe("3");
      expect(dataIn(start(storage))).toMatchObject({
        calculations: migrated.calculations.filter((saved) => saved.billId !== billId),
        payments: migrated.payments.filter((payment) => payment.billId !== billId),
      });
    }
    expect(stuckCount).toBeGreaterThan(3);
  });
});

const onion = { name: "たまねぎ", buyer: "A", priceYen: 324, purchasedQty: 3, usedQty: 1 };

test.each([
  ["alike", {}, undefined, true],
  ["in katakana", { name: "タマネギ" }, undefined, true],
  ["more than was bought", { usedQty: 2 }, undefined, false],
  ["another price", { priceYen: 325 }, undefined, false],
  ["another amount bought", { purchasedQty: 4 }, undefined, false],
  ["another buyer", { buyer: "B" }, undefined, false],
  ["another day", {}, "2026-03-15", false],
])("a second row, %s, is linked or not by format 1's rule", (_, changes, date, isLinked) => {
  const data = storeOf(
    ["A", "B"],
    [
      { name: "Curry", ingredients: [{ ...onion, usedQty: 2 }] },
      { name: "Salad", date, ingredients: [{ ...onion, ...changes }] },
    ],
  );
  const migrated = migrate({ ...data, calculations: [], settings: {} }, 1);
  expect(migrated.ingredients.map((row) => row.purchaseId)).toEqual([
    undefined,
    isLinked ? "i0-0" : undefined,
  ]);
  expect(migrate(migrated, 1).ingredients).toBe(migrated.ingredients);
});

test("a store that nearly fills a browser's quota is migrated", () => {
  const full = sampleStore({ dishCount: 500, rowsPerDish: 50, peopleCount: 30 });
  const ingredients = full.ingredients.map((row, index) =>
    index % 50 < 5
      ? {
          ...row,
          name: `Shared ${index % 50}`,
          buyerId: full.participants[0].id,
          priceYen: 500,
          purchasedQty: 5,
          usedQty: 1,
        }
      : row,
  );
  const storage = storageWith({ ...full, ingredients }, BROWSER_QUOTA);
  expect(storage.get("ingredients").length).toBeGreaterThan(BROWSER_QUOTA * 0.85);
  start(storage);
  expect(storage.get("ingredients").match(/purchaseId/g)).toHaveLength(2000);
  expect(storage.get("formatVersion")).toBe("3");
});
