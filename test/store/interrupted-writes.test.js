import { makeBackup, restoreBackupAtom } from "@splitter/app/atoms/backup";
import { addCalculationAtom, calculationsAtom, deleteBillAtom } from "@splitter/app/atoms/bills";
import { deleteDishAtom, dishesAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import { deleteIngredientAtom, rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import {
  deleteParticipantAtom,
  findOrAddParticipantAtom,
  nameOfAtom,
  renameParticipantAtom,
  rosterAtom,
} from "@splitter/app/atoms/participants";
import { saveSettingsAtom, settingsAtom } from "@splitter/app/atoms/settings";
import { damagesAtom } from "@splitter/app/atoms/stored/damage";
import { Refusal } from "@splitter/app/atoms/stored/refusal";
import version1 from "../fixtures/store-v1.json";
import { sampleStore, seededIntegers } from "../sample-store";
import { breakingAt, dataIn, NOW, saveRow, start, storageWith } from "./support";

const NAMES = ["Aki", "Ben", "Chie", "Dai"];

/** What the screens would show, in the shape of the model below. */
function shownBy(store) {
  const dishes = store.get(dishesAtom);
  const rows = dishes.flatMap(({ id }) => store.get(rowsOfDishAtom)(id));
  const nameOf = store.get(nameOfAtom);
  return {
    people: new Set(store.get(rosterAtom).map(({ name }) => name)),
    dishes: Object.fromEntries(dishes.map(({ id, name }) => [id, name])),
    rows: Object.fromEntries(
      rows.map((row) => [
        row.id,
        { dishId: row.dishId, buyer: nameOf(row.buyerId), priceYen: row.priceYen },
      ]),
    ),
    totals: store.get(calculationsAtom).map(({ totalYen }) => totalYen),
    unit: store.get(settingsAtom).lastRoundingUnit,
  };
}

/** Each write action, with what it should do to a plain model of the data once it is confirmed. */
function randomStep(below, serial) {
  const dishId = `d${below(3)}`;
  const rowId = `i${below(5)}`;
  const name = NAMES[below(NAMES.length)];
  const personIn = (store) =>
    store.get(rosterAtom).find((person) => person.name === name) ?? { id: "none", name };
  const rowsWhere = (model, isWanted) =>
    Object.entries(model.rows).filter(([, row]) => isWanted(row));

  const saveDish = (store, model) => {
    store.set(saveDishAtom, { id: dishId, name: `Dish ${serial}`, date: "2026-03-14" });
    model.dishes[dishId] = `Dish ${serial}`;
  };
  const buy = (store, model) => {
    saveRow(store, { id: rowId, dishId, name: "Rice", buyer: name, priceYen: serial });
    model.rows[rowId] = { dishId, buyer: name, priceYen: serial };
    model.people.add(name);
  };
  const steps = [
    saveDish,
    saveDish,
    buy,
    buy,
    buy,
    (store, model) => {
      store.set(deleteDishAtom, dishId);
      delete model.dishes[dishId];
      model.rows = Object.fromEntries(rowsWhere(model, (row) => row.dishId !== dishId));
      model.deletedIds.add(dishId);
    },
    (store, model) => {
      store.set(deleteIngredientAtom, rowId);
      delete model.rows[rowId];
    },
    (store, model) => {
      store.set(findOrAddParticipantAtom, name);
      model.people.add(name);
    },
    (store, model) => {
      const { id } = store.get(rosterAtom).find((person) => person.name === name) ?? {
        id: `p${serial}`,
      };
      store.set(renameParticipantAtom, { id, name: `${name} ${serial}` });
      model.people.add(`${name} ${serial}`).delete(name);
      for (const [, row] of rowsWhere(model, ({ buyer }) => buyer === name))
        row.buyer = `${name} ${serial}`;
    },
    (store, model) => {
      store.set(deleteParticipantAtom, personIn(store));
      model.people.delete(name);
    },
    (store, model) => {
      const figures = { roundingUnit: 1, totalYen: serial, lines: [], transfers: [] };
      store.set(addCalculationAtom, `b${serial}`, { dishIds: [], dishes: [], ...figures });
      model.totals.push(serial);
    },
    (store, model) => {
      store.set(deleteBillAtom, store.get(calculationsAtom)[0]?.billId ?? "none");
      model.totals.shift();
    },
    (store, model) => {
      store.set(saveSettingsAtom, { lastRoundingUnit: serial % 2 ? 10 : 500 });
      model.unit = serial % 2 ? 10 : 500;
    },
  ];
  const step = steps[below(steps.length)];
  // The app never gives a new dish the id of a deleted one.
  return (store, model) =>
    step === saveDish && model.deletedIds.has(dishId) ? undefined : step(store, model);
}

/** Plays a sequence in which one write fails. With `stops`, the app dies there instead. */
function play(seed, brokenWrite, stops) {
  const storage = storageWith({});
  const broken = breakingAt(storage, brokenWrite, stops);
  const store = start(broken);
  const model = {
    people: new Set(),
    dishes: {},
    rows: {},
    totals: [],
    unit: 1,
    deletedIds: new Set(),
  };
  const below = seededIntegers(seed * 7919);
  for (let serial = 1; serial <= 42 && !(stops && broken.writes >= brokenWrite); serial += 1) {
    try {
      randomStep(below, serial)(store, model);
    } catch (error) {
      if (!(error instanceof Refusal) && error.message !== "Write failed") throw error;
    }
  }
  const { deletedIds, ...confirmed } = model;
  return { storage, store, confirmed, writes: broken.writes };
}

describe.each([
  ["fails", false],
  ["is the last before a stop", true],
])("when each write in turn %s", (_, stops) => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])("sequence %d keeps what was confirmed", (seed) => {
    const { writes } = play(seed, Number.POSITIVE_INFINITY, stops);
    expect(writes).toBeGreaterThan(15);

    for (let broken = 1; broken <= writes; broken += 1) {
      const { storage, store, confirmed } = play(seed, broken, stops);
      const reopened = start(storage);
      const shown = shownBy(reopened);
      expect(shown).toEqual(shownBy(store));
      expect(reopened.get(damagesAtom)).toEqual([]);

      // A stop between a new buyer and their row leaves that one name on the roster.
      const unconfirmed = [...shown.people].filter((name) => !confirmed.people.has(name));
      expect(unconfirmed.length).toBeLessThanOrEqual(stops ? 1 : 0);
      expect(shown).toEqual({
        ...confirmed,
        people: new Set([...confirmed.people, ...unconfirmed]),
      });

      const { participants, ingredients } = dataIn(reopened);
      for (const row of ingredients)
        expect(participants.map(({ id }) => id)).toContain(row.buyerId);
    }
  });

  test.each([
    ["an empty app", { formatVersion: 3 }],
    [
      "other data",
      {
        ...sampleStore({ dishCount: 3, rowsPerDish: 3, peopleCount: 2 }),
        formatVersion: 3,
        "unread.dishes.1": "{old",
      },
    ],
  ])("a restore over %s is all or nothing, even if undoing it is cut off too", (_, data) => {
    const everything = (storage) => ({ ...makeBackup(start(storage).get), savedAt: NOW });
    const backup = everything(storageWith({ ...version1, "unread.settings.1": "{new" }));
    const before = everything(storageWith(data));
    const attempt = (storage, ...action) => {
      try {
        start(storage).set(...action);
        return true;
      } catch (error) {
        if (error.message !== "Write failed") throw error;
        return false;
      }
    };
    const whole = breakingAt(storageWith(data), Number.POSITIVE_INFINITY);
    attempt(whole, restoreBackupAtom, backup);
    expect(whole.writes).toBeGreaterThan(10);

    for (let broken = 1; broken <= whole.writes; broken += 1) {
      const storage = storageWith(data);
      const expected = attempt(breakingAt(storage, broken, stops), restoreBackupAtom, backup)
        ? backup
        : before;
      expect(expected === backup).toBe(broken === whole.writes);
      for (const undoneAt of [1, 4, 9, Number.POSITIVE_INFINITY]) {
        attempt(breakingAt(storage, undoneAt, true), saveSettingsAtom, {});
        expect(everything(storage)).toEqual(expected);
      }
      expect(storage.get("restoring")).toBeUndefined();
    }
  });
});
