import { saveCalculationAtom } from "@splitter/app/atoms/calculations";
import { deleteDishAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import { saveIngredientAtom } from "@splitter/app/atoms/ingredients";
import { deleteParticipantAtom, saveParticipantAtom } from "@splitter/app/atoms/participants";
import { rememberRoundingUnitAtom } from "@splitter/app/atoms/settings";
import { slots } from "@splitter/app/atoms/stored/slots";
import { ifPossible } from "@splitter/app/atoms/stored/write-action";
import { createStore } from "jotai";
import version1 from "../fixtures/store-v1.json";
import { partyAt100, storeOfSpending } from "../party";
import { expectNoText, expectText, openApp, restartApp, tap, transfers, type } from "./support/app";
import { devices, seed, stored } from "./support/devices";

const KEYS = ["participants", "dishes", "ingredients", "calculations", "settings"];
const LISTS = KEYS.slice(0, 4);
const NOUN = { calculations: "saved calculation", dishes: "dish", settings: "setting" };
const nounFor = (key) => NOUN[key] ?? key.slice(0, -1);
const everythingStored = () => [...devices.storage.values.values()];

beforeEach(() => seed(version1));

/** Writes to every key, twice, from a fresh start each time. */
function saveEverywhere() {
  for (const name of ["First", "Second"]) {
    const store = createStore();
    const row = {
      id: name,
      dishId: name,
      name,
      purchasedQty: 1,
      usedQty: 1,
      unit: "",
      priceYen: 1,
    };
    const { id, createdAt, ...report } = version1.calculations[0];
    const saves = [
      [saveParticipantAtom, name],
      [saveDishAtom, { id: name, name, date: "2026-05-05" }],
      [saveIngredientAtom, { ...row, buyerName: name }],
      [saveCalculationAtom, { ...report, totalYen: name.length }],
      [rememberRoundingUnitAtom, 10],
    ];
    for (const [action, value] of saves) ifPossible(() => store.set(action, value));
  }
}

async function expectOpensWithNotice(key) {
  await openApp();
  expectText(new RegExp(`^Couldn't read .*${nounFor(key)}`));
  if (key !== "dishes") expectText("チキンカレー");
}

test("a version 1 store opens whole", async () => {
  const store = createStore();
  for (const key of KEYS) expect(store.get(slots[key].valueAtom)).toEqual(version1[key]);
  await openApp();
  expectNoText(/Couldn't read/);
  await tap("History");
  await tap(/餃子/);
  expect(transfers()).toEqual(
    partyAt100.transfers.map(
      ({ fromId, toId, amountYen }) => `${fromId} pays ${toId} ¥${amountYen.toLocaleString("en")}`,
    ),
  );
});

describe.each(KEYS)("%s", (key) => {
  test.each([
    ["cut short", (raw) => raw.slice(0, -12)],
    ["of the wrong type", () => '"just text"'],
    ["null", () => "null"],
  ])("%s is reported, and kept through later saves", async (_, damage) => {
    const raw = damage(devices.storage.values.get(key));
    devices.storage.values.set(key, raw);
    await expectOpensWithNotice(key);
    saveEverywhere();
    expect(devices.storage.values.get(key)).not.toBe(raw);
    expect(everythingStored().filter((value) => value === raw)).toHaveLength(1);
  });

  test("that throws on reading is reported, and never written", async () => {
    devices.storage.unreadableKeys.add(key);
    await expectOpensWithNotice(key);
    saveEverywhere();
    expect(stored(key)).toEqual(version1[key]);
  });
});

describe.each(LISTS)("%s", (key) => {
  test("with one bad record shows the rest, and keeps the bad one", async () => {
    const bad = { id: "bad", name: 7 };
    seed({ [key]: [bad, ...version1[key]] });
    await openApp();
    expectText(new RegExp(`^Couldn't read 1 ${nounFor(key)}\\.`), "チキンカレー");
    saveEverywhere();
    expect(stored(key).slice(0, -2)).toEqual(version1[key]);
    expect(stored(`unread.${key}.1`)).toEqual([bad]);
  });

  test("cut short still shows the records before the cut", () => {
    devices.storage.values.set(
      key,
      JSON.stringify([...version1[key], version1[key][0]]).slice(0, -9),
    );
    expect(createStore().get(slots[key].valueAtom)).toEqual(version1[key]);
  });
});

test("unreadable data is not overwritten when it cannot be copied aside", () => {
  devices.storage.values.set("dishes", "{oops");
  devices.storage.failNextWrite();
  expect(() =>
    createStore().set(saveDishAtom, { id: "new", name: "Soup", date: "2026-05-05" }),
  ).toThrow();
  expect(devices.storage.values.get("dishes")).toBe("{oops");
});

test("a second damage does not replace the first copy", () => {
  for (const raw of ["{one", "{two"]) {
    devices.storage.values.set("dishes", raw);
    saveEverywhere();
  }
  expect(everythingStored()).toEqual(expect.arrayContaining(["{one", "{two"]));
});

test("unreadable dishes never get good ingredients, or their buyers, swept away", () => {
  devices.storage.values.set("dishes", "{oops");
  saveEverywhere();
  const store = createStore();
  store.set(deleteDishAtom, "First");
  const buyer = version1.participants.find(({ id }) => id === version1.ingredients[0].buyerId);
  expect(() => store.set(deleteParticipantAtom, buyer)).toThrow(/is the buyer of/);
  expect(stored("ingredients")).toEqual(expect.arrayContaining(version1.ingredients));
});

test("a buyer whose record is unreadable still counts in a settlement", async () => {
  const store = storeOfSpending({ Aki: 1000, Ben: 0 });
  await openApp("/calculate", { ...store, participants: [{ id: "p0" }, store.participants[1]] });
  await tap(/Curry/, "checkbox");
  await tap("Calculate");
  expect(transfers()).toEqual(["Ben pays Unknown buyer p0 ¥500"]);
});

test("data of a newer format is never overwritten", async () => {
  seed({ formatVersion: 2 });
  const before = new Map(devices.storage.values);
  await openApp();
  expectText(/saved by a newer version/);
  await restartApp("/participants");
  await type({ Name: "Aki" });
  await tap("Add");
  expectText("Update the app to make changes");
  saveEverywhere();
  expect(devices.storage.values).toEqual(before);
});

test("data without a version is version 1, and the next save says so", () => {
  devices.storage.remove("formatVersion");
  saveEverywhere();
  expect(stored("formatVersion")).toBe(1);
  expect(stored("dishes")).toHaveLength(version1.dishes.length + 2);
});
