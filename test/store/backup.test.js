import { makeBackup, restoreBackupAtom } from "@splitter/app/atoms/backup";
import { formatBackup, parseBackup } from "@splitter/core";
import fc from "fast-check";
import version1 from "../fixtures/store-v1.json";
import { setUp } from "../party";
import { sampleStore } from "../sample-store";
import { BROWSER_QUOTA, dataIn, start, storageWith } from "./support";

const backUp = (storage) => formatBackup(makeBackup(start(storage).get));
const restore = (storage, text) => start(storage).set(restoreBackupAtom, parseBackup(text).value);
const asideIn = ({ values }) => [...values].filter(([key]) => key.startsWith("unread.")).sort();

const FILE = backUp(storageWith(version1));
const changed = (changes) => JSON.stringify({ ...JSON.parse(FILE), ...changes });

test("restoring a backup over any other data gives the same data", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("\ufffd", "\ud83c", '{"id":', "\ufeff"),
  );
  const size = fc.record({
    dishCount: fc.nat(4),
    rowsPerDish: fc.nat(4),
    peopleCount: fc.integer({ min: 1, max: 4 }),
    seed: fc.integer({ min: 1, max: 9999 }),
  });
  const storage = fc
    .tuple(size, text, fc.array(text, { maxLength: 3 }), fc.nat(1))
    .map(([sizes, name, unread, saved]) => {
      const data = setUp(sampleStore(sizes), 50, () => ({ ratioText: name, paysWithId: null }));
      return storageWith({
        ...data,
        ingredients: data.ingredients.map((row, index) =>
          index % 2 ? { ...row, name, purchaseId: "shared", preTaxYen: 98, taxPercent: 8 } : row,
        ),
        calculations: version1.calculations
          .slice(0, saved)
          .map((each) => ({ ...each, billId: "b1" })),
        ...Object.fromEntries(unread.map((each, index) => [`unread.dishes.${index + 1}`, each])),
      });
    });
  fc.assert(
    fc.property(storage, storage, (from, to) => {
      restore(to, Buffer.from(backUp(from)).toString());
      expect(dataIn(start(to))).toEqual(dataIn(start(from)));
      expect(asideIn(to)).toEqual(asideIn(from));
    }),
    { seed: 12, numRuns: 60 },
  );
});

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ["a byte-order mark", `\ufeff${FILE}`],
  [
    "indentation and CRLF",
    `${JSON.stringify(JSON.parse(FILE), null, "\t").replaceAll("\n", "\r\n")}\r\n`,
  ],
  ["another key order", JSON.stringify(JSON.parse(FILE), reversed)],
])("a file with %s stores the very same text", (_, text) => {
  const [plain, other] = [storageWith({}), storageWith({})];
  restore(plain, FILE);
  restore(other, text);
  expect(text).not.toBe(FILE);
  expect(other.values).toEqual(plain.values);
});

test("a format 1 file goes through the migration", () => {
  expect(parseBackup(changed(version1))).toEqual(parseBackup(FILE));
});

test.each([
  ["empty", " \n"],
  ["not-a-backup", '{"name":"another app","dishes":[]}'],
  ["not-a-backup", "name,price\nrice,100"],
  ["not-a-backup", "null"],
  ["not-utf-8", Buffer.from(`\ufeff${FILE}`, "utf16le").toString()],
  ["cut-short", FILE.slice(0, -1)],
  [
    "cut-short",
    Buffer.from(FILE.slice(0, FILE.indexOf("餃") + 1))
      .subarray(0, -1)
      .toString(),
  ],
  ["newer-format", changed({ formatVersion: 4, dishes: {} })],
  ["bad-records", changed({ ingredients: undefined })],
  ["bad-records", changed({ dishes: [version1.dishes[0], version1.dishes[0]] })],
  ["bad-records", FILE.replace('"priceYen":603', '"priceYen":"603"')],
])("a file is refused as %s", (reason, text) => {
  expect(parseBackup(text)).toEqual({ ok: false, reason });
});

test.each(["participants", "dishes"])(
  "rows whose %s are missing are refused by name, unless the app did that",
  (key) => {
    const lacking = { [key]: version1[key].slice(1) };
    expect(parseBackup(changed(lacking)).rows[0].name).toBe("豚ひき肉");
    expect(parseBackup(changed({ ...lacking, unread: { [key]: ["{oops"] } })).ok).toBe(true);
    // Release 1.1.0 backed such a store up as it was.
    expect(parseBackup(changed({ ...version1, ...lacking, formatVersion: 2 })).ok).toBe(true);
    expect(parseBackup(backUp(storageWith({ ...version1, ...lacking }))).ok).toBe(true);
  },
);

describe("500 dishes of 50 rows", () => {
  const full = (seed) =>
    storageWith(
      {
        ...sampleStore({ dishCount: 500, rowsPerDish: 50, peopleCount: 30, seed }),
        formatVersion: 3,
      },
      BROWSER_QUOTA,
    );
  const source = full(1);
  const backup = parseBackup(backUp(source)).value;

  test("replace as many within a browser's quota", () => {
    const storage = full(2);
    start(storage).set(restoreBackupAtom, backup);
    expect(storage.get("ingredients") === source.get("ingredients")).toBe(true);
  });

  test("change nothing in a store without room for them", () => {
    const storage = storageWith({ ...version1, formatVersion: 2 }, 1_000_000);
    start(storage);
    const before = new Map(storage.values);
    expect(() => start(storage).set(restoreBackupAtom, backup)).toThrow("Store full");
    expect(storage.values).toEqual(before);
  });
});
