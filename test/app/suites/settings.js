import { readFileSync } from "node:fs";
import { createMemoryStorage } from "@splitter/app/device/storage/memory";
import { useLocales } from "expo-localization";
import backup2 from "../../fixtures/backup-v2.json";
import version1 from "../../fixtures/store-v1.json";
import { storeOfSpending } from "../../party";
import { sampleStore } from "../../sample-store";
import {
  button,
  choose,
  expectNoText,
  expectText,
  openApp,
  restartApp,
  tap,
  taps,
  type,
} from "../support/app";
import { devices, seed } from "../support/devices";

const offer = (text, byteCount = text.length) =>
  devices.files.pick.mockResolvedValue({ byteCount, readText: async () => text });

test("a backup moves everything to a new phone, which asks first", async () => {
  await openApp("/", version1);
  await taps("Settings", "Back up");
  expectText(/lives only on this device/);
  const [[name, text]] = devices.files.give.mock.calls;
  expect(name).toMatch(/^cost-splitter-backup-\d{4}-\d\d-\d\d\.json$/);

  devices.storage.values.clear();
  await restartApp();
  offer(text);
  await tap("Restore a backup");
  expectText(
    /5 dishes · 34 ingredients\s8 people · 1 saved calculation\s+There is nothing on this device/,
  );
  await tap("Restore");
  expectText("Backup restored", "チキンカレー");

  await taps("Settings", "Restore");
  expectText(/This device holds:\s+5 dishes/, "It replaces everything on this device.");
});

test("a restore keeps this phone's language, and clears an old search", async () => {
  await openApp("/settings", { ...version1, settings: { lastRoundingUnit: 1, language: "ja" } });
  await tap("バックアップ");
  const [name, text] = devices.files.give.mock.lastCall;
  expect(name).toMatch(/^食材割り勘-バックアップ-/);
  offer(text);

  seed({
    ...sampleStore({ dishCount: 20, rowsPerDish: 1, peopleCount: 1 }),
    settings: { lastRoundingUnit: 1 },
  });
  await restartApp();
  await type({ "Search dishes": "Dish 1" });
  await taps("Settings", "Restore", "Restore", "Back");
  expectText("Dishes", "チキンカレー");
});

test("a backup that does not fit says so", async () => {
  devices.storage = createMemoryStorage(1000);
  offer(JSON.stringify(backup2));
  await openApp();
  await taps("Restore a backup", "Restore");
  expectText("It is too large for this browser. Nothing was changed.");
});

test("a file that is refused names the cause, and changes nothing", async () => {
  await openApp("/settings", storeOfSpending({ Aki: 100 }));
  const before = new Map(devices.storage.values);
  for (const [file, message] of [
    [["{}"], /not a backup made by this app/],
    [["{}", 50_000_001], /over 50 MB/],
  ]) {
    offer(...file);
    await tap("Restore");
    expectText(message);
    await tap("OK");
  }
  expect(devices.storage.values).toEqual(before);
});

test("the app follows the phone's language, History too, unless Settings says otherwise", async () => {
  useLocales.mockReturnValue(["ko", "ja", "en"].map((languageCode) => ({ languageCode })));
  await openApp("/history", { ...version1, dishes: version1.dishes.slice(1) });
  expectText("2026年3月14日", /^餃子（削除済み）、チキンカレー/, /^8人/);
  await taps("戻る", "設定");
  await choose("言語", "English");
  await tap("Back");
  expectText("Mar 14 · 2 ingredients");
  await restartApp();
  expectText("Dishes");
});

test("unreadable data can be deleted only once a backup holds it", async () => {
  await openApp("/settings", { ...version1, calculations: "{oops" });
  expect(button("Delete unreadable data")).toBeDisabled();
  await taps("Back up", "Delete unreadable data", "Delete", "Back", "History");
  expect(devices.files.give.mock.lastCall[1]).toContain("{oops");
  expectText("No saved calculations yet");
});

test.each([
  ["fr-FR", "Dishes"],
  ["ja-JP", "料理"],
])(
  "with the locales that Android adds for kanji, a phone set to %s shows %s",
  async (own, title) => {
    const plugin = readFileSync("apps/expo/plugins/with-japanese-glyphs.js", "utf8");
    const added = [...plugin.matchAll(/\.plus\("(.*?)"\)/g)].map(([, tag]) => tag);
    expect(added).toContain("ja-JP");
    useLocales.mockReturnValue([own, ...added].map((tag) => ({ languageCode: tag.slice(0, 2) })));
    await openApp();
    expectText(title);
  },
);

test("where a backup can be saved to Files, it is called saved only once it is", async () => {
  devices.files.saveToFolder = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
  await openApp("/settings", version1);
  await taps("Back up", "Send to another app", "Back up", "Save to Files");
  expectNoText("Backup saved");
  await taps("Back up", "Save to Files");
  expectText("Backup saved");
});
