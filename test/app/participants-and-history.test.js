import { partyResultPath, partyStore, storeOf } from "../party";
import { expectText, openApp, restartApp, tap, type } from "./support/app";
import { stored } from "./support/devices";

const names = () => stored("participants").map(({ name }) => name);

test("people are added, renamed and deleted, and names stay unique", async () => {
  await openApp("/participants", storeOf(["Aki"]));
  await type({ Name: "ａｋｉ" });
  await tap("Add");
  expectText("Aki is already a participant");
  await type({ Name: " Ben " });
  await tap("Add");

  await tap("Rename Aki");
  await type({ "New name for Aki": "ben" });
  await tap("Save");
  expectText("Ben is already a participant");
  await type({ "New name for Aki": "AKI" });
  await tap("Save");
  expect(names()).toEqual(["AKI", "Ben"]);

  await tap("Delete Ben");
  await tap("Delete");
  expect(names()).toEqual(["AKI"]);
});

test("a History entry can be deleted, and its dishes stay", async () => {
  await openApp(partyResultPath, partyStore);
  await tap("Save calculation");
  await restartApp("/history");
  await tap(/^Delete the calculation/);
  await tap("Delete");
  expectText("No saved calculations yet");
  expect(stored("dishes")).toHaveLength(5);
});
