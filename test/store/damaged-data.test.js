import { makeBackup, restoreBackupAtom } from "@splitter/app/atoms/backup";
import { addCalculationAtom, addPaymentAtom } from "@splitter/app/atoms/bills";
import { deleteDishAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import { addParticipantAtom, deleteParticipantAtom } from "@splitter/app/atoms/participants";
import { saveSettingsAtom } from "@splitter/app/atoms/settings";
import {
  damagesAtom,
  discardUnreadAtom,
  dismissDamageAtom,
} from "@splitter/app/atoms/stored/damage";
import version1 from "../fixtures/store-v1.json";
import { sampleStore } from "../sample-store";
import { BROWSER_QUOTA, dataIn, NOW, saveRow, start, storageWith } from "./support";

const KEYS = ["participants", "dishes", "ingredients", "calculations", "payments", "settings"];
const LISTS = KEYS.slice(0, 5);
const [saved] = version1.calculations;
const WHOLE = {
  ...version1,
  formatVersion: 3,
  calculations: ["a", "b", "c"].map((id) => ({ ...saved, id, billId: id })),
  payments: ["a", "b", "c"].map((id) => ({
    id,
    billId: id,
    ...saved.transfers[0],
    createdAt: NOW,
  })),
};
const SOUP = { id: "soup", name: "Soup", date: "2026-05-05" };

const damaged = (changes) => storageWith({ ...WHOLE, ...changes });
const damagedKeys = (storage) =>
  start(storage)
    .get(damagesAtom)
    .map(({ key }) => key);

function savesNamed(name) {
  const { id, createdAt, ...figures } = saved;
  return {
    participants: (store) => store.set(addParticipantAtom, name),
    dishes: (store) => store.set(saveDishAtom, { ...SOUP, id: name }),
    ingredients: (store) =>
      saveRow(store, { id: name, dishId: name, name, buyer: name, priceYen: 1 }),
    calculations: (store) => store.set(addCalculationAtom, name, figures),
    payments: (store) => store.set(addPaymentAtom, name, saved.transfers[0]),
    settings: (store) => store.set(saveSettingsAtom, { lastRoundingUnit: 10 }),
  };
}

/** Writes to every key, twice, from a fresh start each time. A failed save fails the test. */
function saveEverywhere(storage, names = ["First", "Second"]) {
  for (const name of names) {
    const store = start(storage);
    for (const save of Object.values(savesNamed(name))) save(store);
  }
}

describe.each(KEYS)("%s", (key) => {
  test.each([
    ["cut short", JSON.stringify(WHOLE[key]).slice(0, -12)],
    ["of the wrong type", '"just text"'],
    ["null", "null"],
  ])("%s is kept, and reported through later saves", (_, raw) => {
    const storage = damaged({ [key]: raw });
    expect(damagedKeys(storage)).toEqual([key]);
    saveEverywhere(storage);
    expect(storage.get(key)).not.toBe(raw);
    expect(storage.get(`unread.${key}.1`)).toBe(raw.slice(Math.max(0, raw.lastIndexOf('{"id"'))));
    expect(storage.get(`unread.${key}.2`)).toBeUndefined();
    expect(damagedKeys(storage)).toEqual([key]);
  });

  test("that throws on reading is reported, and neither written nor backed up", () => {
    const storage = damaged({});
    saveEverywhere(storage, ["New"]);
    const before = storage.get(key);
    storage.unreadableKeys.add(key);
    expect(damagedKeys(storage)).toEqual([key]);
    expect(() => savesNamed("New")[key](start(storage))).toThrow("Read failed");
    expect(() => makeBackup(start(storage).get)).toThrow(`Could not read ${key}`);
    expect(storage.values.get(key)).toBe(before);
  });
});

describe.each(LISTS)("%s", (key) => {
  const [first, ...rest] = WHOLE[key];

  test.each([
    ["a wrong field", { id: "bad", name: 7 }],
    ["an id that is taken", { ...first, name: "Twin" }],
    [
      "an invalid timestamp",
      { ...first, id: "late", createdAt: "soon", updatedAt: "2026-13-01T00:00:00Z" },
    ],
  ])("a record with %s is left out, and kept", (_, bad) => {
    const storage = damaged({ [key]: [first, bad, ...rest] });
    expect(dataIn(start(storage))[key]).toEqual(WHOLE[key]);
    saveEverywhere(storage);
    expect(JSON.parse(storage.get(`unread.${key}.1`))).toEqual([bad]);
    expect(damagedKeys(storage)).toEqual([key]);
  });

  test("without its last bracket shows every record, and says that some may be missing", () => {
    const storage = damaged({ [key]: JSON.stringify(WHOLE[key]).slice(0, -1) });
    expect(dataIn(start(storage))[key]).toEqual(WHOLE[key]);
    expect(damagedKeys(storage)).toEqual([key]);
  });

  test("with any one character of a record changed still shows its neighbours", () => {
    const records = WHOLE[key].slice(0, 3);
    const raw = JSON.stringify(records);
    for (const place of [0, 1]) {
      const text = JSON.stringify(records[place]);
      const from = raw.indexOf(text);
      for (let at = from; at < from + text.length; at += text.length > 500 ? 41 : 1) {
        const changed = raw.slice(0, at) + '"}x{\\'[at % 5] + raw.slice(at + 1);
        const ids = dataIn(start(storageWith({ formatVersion: 3, [key]: changed })))[key].map(
          ({ id }) => id,
        );
        expect(ids).toEqual(expect.arrayContaining([records[1 - place].id, records[2].id]));
      }
    }
  });
});

test("a transfer from an unknown id is damage", () => {
  const transfers = [{ ...saved.transfers[0], fromId: "stranger" }];
  expect(damagedKeys(damaged({ calculations: [{ ...saved, billId: "a", transfers }] }))).toEqual([
    "calculations",
  ]);
});

test("one bad setting leaves the others", () => {
  const store = start(damaged({ settings: { lastRoundingUnit: 50, language: "ja", newBill: 7 } }));
  expect(dataIn(store).settings).toEqual({ lastRoundingUnit: 50, language: "ja" });
});

test("unreadable data is not overwritten when it cannot be copied aside", () => {
  const storage = damaged({ dishes: "{oops" });
  storage.failNextWrite();
  expect(() => start(storage).set(saveDishAtom, SOUP)).toThrow("Write failed");
  expect(storage.get("dishes")).toBe("{oops");
});

test("a dismissal lasts, but a second damage is reported, and both texts are kept", () => {
  const storage = damaged({});
  for (const raw of ["{one", "{three"]) {
    storage.set("dishes", raw);
    expect(damagedKeys(storage)).toEqual(["dishes"]);
    start(storage).set(dismissDamageAtom, start(storage).get(damagesAtom));
    saveEverywhere(storage, [raw]);
    expect(damagedKeys(storage)).toEqual([]);
  }
  expect(makeBackup(start(storage).get).unread).toEqual({ dishes: ["{one", "{three"] });
});

test("unreadable dishes never get good ingredients, or their buyers, swept away", () => {
  const storage = damaged({ dishes: "{oops" });
  saveEverywhere(storage);
  const store = start(storage);
  store.set(deleteDishAtom, "First");
  const buyer = WHOLE.participants.find(({ id }) => id === WHOLE.ingredients[0].buyerId);
  expect(() => store.set(deleteParticipantAtom, buyer)).toThrow("still-buyer");
  expect(dataIn(store).ingredients).toEqual(expect.arrayContaining(WHOLE.ingredients));
});

test("dishes that were cut off are listed from their rows, also once the cut text is deleted", () => {
  const raw = JSON.stringify(WHOLE.dishes);
  const storage = damaged({ dishes: raw.slice(0, raw.indexOf("ポンチ")) });
  const lastTwo = () => dataIn(start(storage)).dishes.slice(3);
  expect(lastTwo()).toMatchObject([
    { id: WHOLE.dishes[3].id, name: "フルーツ" },
    { id: WHOLE.dishes[4].id, name: expect.stringMatching(/^\? \(/) },
  ]);
  const before = lastTwo();
  start(storage).set(discardUnreadAtom);
  expect([lastTwo(), damagedKeys(storage)]).toEqual([before, []]);
});

test("rows that a deleted dish left behind do not bring it back when another is damaged", () => {
  const [deleted, bad, ...others] = WHOLE.dishes;
  const { dishes } = dataIn(start(damaged({ dishes: [{ ...bad, date: 7 }, ...others] })));
  expect(dishes.map(({ name }) => name)).toEqual([...others, bad].map(({ name }) => name));
  expect(WHOLE.ingredients[0].dishId).toBe(deleted.id);
});

test("data of a newer format is never overwritten", () => {
  const storage = damaged({ formatVersion: 4, dishes: "{newer" });
  const before = new Map(storage.values);
  const backup = makeBackup(start(damaged({})).get);
  for (const save of [
    ...Object.values(savesNamed("New")),
    (store) => store.set(restoreBackupAtom, backup),
    (store) => store.set(discardUnreadAtom),
  ]) {
    expect(() => save(start(storage))).toThrow("newer-format");
  }
  expect(storage.values).toEqual(before);
});

describe("in a browser's store that is nearly full", () => {
  const full = {
    ...sampleStore({ dishCount: 500, rowsPerDish: 50, peopleCount: 30 }),
    formatVersion: 3,
  };
  const raw = JSON.stringify(full.ingredients);

  test("40 characters cut off cost one row, and saves go on", () => {
    const storage = storageWith({ ...full, ingredients: raw.slice(0, -40) }, BROWSER_QUOTA);
    saveEverywhere(storage, ["First"]);
    expect(JSON.parse(storage.get("ingredients"))).toHaveLength(25_000);
  });

  test("text that is too large to set aside goes into a backup, and can then be deleted", () => {
    const garbled = raw.replaceAll('"', "'");
    const storage = storageWith({ ...full, ingredients: garbled }, BROWSER_QUOTA);
    expect(() => saveEverywhere(storage, ["First"])).toThrow("Store full");
    const store = start(storage);
    expect(makeBackup(store.get).unread.ingredients[0] === garbled).toBe(true);
    store.set(discardUnreadAtom);
    saveEverywhere(storage, ["Second"]);
    expect(damagedKeys(storage)).toEqual([]);
  });
});

test.each([
  [
    "a row",
    (store) =>
      saveRow(store, {
        ...WHOLE.ingredients[3],
        buyer: WHOLE.participants[0].name,
        priceYen: Number.NaN,
      }),
  ],
  ["a dish", (store) => store.set(saveDishAtom, { ...SOUP, date: "soon" })],
  ["a payment", (store) => store.set(addPaymentAtom, "a", { ...saved.transfers[0], amountYen: 0 })],
  [
    "a second record with one id",
    (store) => store.set(addCalculationAtom, "a", { ...saved, id: "a" }),
  ],
  ["a setting", (store) => store.set(saveSettingsAtom, { lastRoundingUnit: 7 })],
])("%s that could not be read again is never written", (_, save) => {
  const storage = damaged({});
  const before = new Map(storage.values);
  expect(() => save(start(storage))).toThrow("Would not be able to read");
  expect(storage.values).toEqual(before);
});
