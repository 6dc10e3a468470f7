import {
  deleteCalculationAtom,
  historyAtom,
  saveCalculationAtom,
} from "@splitter/app/atoms/calculations";
import { deleteDishAtom, dishesAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import {
  deleteIngredientAtom,
  rowsOfDishAtom,
  saveIngredientAtom,
} from "@splitter/app/atoms/ingredients";
import {
  deleteParticipantAtom,
  findOrAddParticipantAtom,
  nameOfAtom,
  rosterAtom,
  saveParticipantAtom,
} from "@splitter/app/atoms/participants";
import { lastRoundingUnitAtom, rememberRoundingUnitAtom } from "@splitter/app/atoms/settings";
import { storageProblemAtom } from "@splitter/app/atoms/stored/health";
import { storageAtom } from "@splitter/app/atoms/stored/slot";
import { Refusal } from "@splitter/app/atoms/stored/write-action";
import { createMemoryStorage } from "@splitter/app/device/storage/memory";
import { screen } from "@testing-library/react-native";
import { createStore } from "jotai";
import { seededIntegers } from "../sample-store";
import { expectNoText, openApp } from "./support/app";
import { devices, stored } from "./support/devices";

const NAMES = ["Aki", "Ben", "Chie", "Dai"];

function open(storage) {
  const store = createStore();
  store.set(storageAtom, storage);
  return store;
}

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
    totals: store.get(historyAtom).map(({ totalYen }) => totalYen),
    unit: store.get(lastRoundingUnitAtom),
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
  const saveRow = (store, model) => {
    const row = { id: rowId, dishId, name: "Rice", purchasedQty: 2, usedQty: 1, unit: "" };
    store.set(saveIngredientAtom, { ...row, priceYen: serial, buyerName: name });
    model.rows[rowId] = { dishId, buyer: name, priceYen: serial };
    model.people.add(name);
  };
  const steps = [
    saveDish,
    saveDish,
    saveRow,
    saveRow,
    saveRow,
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
      store.set(
        saveParticipantAtom,
        `${name} ${serial}`,
        store.get(rosterAtom).find((person) => person.name === name)?.id,
      );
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
      store.set(saveCalculationAtom, { dishIds: [], dishes: [], ...figures });
      model.totals.unshift(serial);
    },
    (store, model) => {
      store.set(deleteCalculationAtom, store.get(historyAtom)[0]?.id);
      model.totals.shift();
    },
    (store, model) => {
      store.set(rememberRoundingUnitAtom, serial % 2 ? 10 : 500);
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
  const storage = createMemoryStorage();
  let writes = 0;
  const store = open({
    ...storage,
    set: (key, value) => {
      writes += 1;
      if (stops ? writes >= brokenWrite : writes === brokenWrite) storage.failNextWrite();
      storage.set(key, value);
    },
  });
  const model = {
    people: new Set(),
    dishes: {},
    rows: {},
    totals: [],
    unit: 1,
    deletedIds: new Set(),
  };
  const below = seededIntegers(seed * 7919);
  for (let serial = 1; serial <= 30 && !(stops && writes >= brokenWrite); serial += 1) {
    try {
      randomStep(below, serial)(store, model);
    } catch (error) {
      if (!(error instanceof Refusal) && error.message !== "Write failed") throw error;
    }
  }
  const { deletedIds, ...confirmed } = model;
  return { storage, store, confirmed, writes };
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
      const reopened = open(storage);
      const shown = shownBy(reopened);
      expect(shown).toEqual(shownBy(store));
      expect(reopened.get(storageProblemAtom)).toBeUndefined();

      // A stop between a new buyer and their row leaves that one name on the roster.
      const unconfirmed = [...shown.people].filter((name) => !confirmed.people.has(name));
      expect(unconfirmed.length).toBeLessThanOrEqual(stops ? 1 : 0);
      expect(shown).toEqual({
        ...confirmed,
        people: new Set([...confirmed.people, ...unconfirmed]),
      });

      devices.storage = storage;
      const participantIds = stored("participants").map(({ id }) => id);
      for (const row of stored("ingredients")) expect(participantIds).toContain(row.buyerId);
    }
  });
});

test("every screen opens after a stop at each write", async () => {
  const { writes } = play(1, Number.POSITIVE_INFINITY, true);
  for (let broken = 1; broken <= writes; broken += 1) {
    devices.storage = play(1, broken, true).storage;
    const links = [
      "/participants",
      "/history",
      "/calculate",
      ...stored("dishes").map(({ id }) => `/dish?id=${id}`),
      ...stored("ingredients")
        .slice(-1)
        .map(({ id }) => `/ingredient?id=${id}`),
    ];
    for (const link of links) {
      await openApp(link);
      expect(screen.getAllByRole("heading")).not.toHaveLength(0);
      expectNoText(/Something went wrong|Couldn't read|Unknown buyer/);
      screen.unmount();
    }
  }
}, 180_000);
