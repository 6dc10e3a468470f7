import { partySetUp, storeOf } from "../../party";
import { expectText, input, openApp, restartApp, tap, taps, type } from "../support/app";
import { stored } from "../support/devices";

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

test("a rename keeps a half-typed name, and ends when that person is deleted", async () => {
  await openApp("/participants", storeOf(["Aki", "Ben"]));
  await type({ Name: "Chi" });
  await tap("Rename Aki");
  await type({ "New name for Aki": "Akiko" });
  await taps("Rename Ben", "Keep editing");
  expect(input("New name for Aki").text).toBe("Akiko");
  await taps("Delete Aki", "Delete");
  expect(input("Name").text).toBe("Chi");
});

test("stored names that differ only by a space stay two people, but make no third", async () => {
  const twins = ["佐藤 美咲", "佐藤美咲"];
  await openApp(
    "/ingredient?id=i0-0",
    storeOf(twins, [{ name: "Curry", ingredients: [{ buyer: twins[1], priceYen: 5 }] }]),
  );
  await type({ "Price paid": "6" });
  await taps("Save", "Back", "Participants", `Rename ${twins[1]}`, "Save");
  expect(stored("ingredients")).toMatchObject([{ buyerId: "p1", priceYen: 6 }]);
  await type({ Name: "佐 藤美咲" });
  await tap("Add");
  expectText("佐藤 美咲 is already a participant");
  expect(names()).toEqual(twins);
});

test("a bill can be deleted, and its dishes stay", async () => {
  await openApp("/result", partySetUp);
  await tap("Save calculation");
  await restartApp("/history");
  await tap(/^Delete the bill/);
  expectText("Delete the bill for Mar 14, 2026?", /¥11,006 · 8 people · Saved /);
  await tap("Delete");
  expectText("No saved calculations yet");
  expect(stored("dishes")).toHaveLength(5);
});
