import { readFileSync } from "node:fs";
import { restoreBackupAtom } from "@splitter/app/atoms/backup";
import { deleteDishAtom } from "@splitter/app/atoms/dishes";
import { reportAtom } from "@splitter/app/atoms/setup";
import { reopenCalculationAtom } from "@splitter/app/atoms/setup-actions";
import { damagesAtom } from "@splitter/app/atoms/stored/damage";
import { findSaved, migrate, parseBackup } from "@splitter/core";
import version1 from "../fixtures/store-v1.json";
import version2 from "../fixtures/store-v2.json";
import { storeOf } from "../party";
import { sampleStore } from "../sample-store";
import { BROWSER_QUOTA, dataIn, start, storageWith } from "./support";

test("the format 2 backup restores the format 2 fixture", () => {
  const store = start(storageWith({}));
  store.set(
    restoreBackupAtom,
    parseBackup(readFileSync("test/fixtures/backup-v2.json", "utf8")).value,
  );
  expect(dataIn(store)).toEqual(version2);
});

test.each([version1, version2])(
  "the format $formatVersion fixture opens whole, with no figure changed",
  (fixture) => {
    const store = start(storageWith(fixture));
    expect(dataIn(store)).toMatchObject({ ...fixture, formatVersion: 2 });
    expect(store.get(damagesAtom)).toEqual([]);

    const entry = fixture.calculations.at(-1);
    store.set(reopenCalculationAtom, entry);
    expect(findSaved(store.get(reportAtom).value, fixture.calculations)).toBe(entry);
    expect(store.get(reportAtom).value.transfers).toEqual(entry.transfers);
  },
);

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
  const migrated = migrate(data, 1);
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
  expect(storage.get("formatVersion")).toBe("2");
});

test("a store with no room for links keeps every row, and still allows deletes", () => {
  const size = [...storageWith(version1).values].flat().join("").length;
  const store = start(storageWith(version1, size));
  expect(dataIn(store)).toEqual({ ...version1, formatVersion: 2 });
  store.set(deleteDishAtom, version1.dishes[0].id);
  expect(dataIn(store).dishes).toHaveLength(4);
});
