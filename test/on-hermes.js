// The cases that depend on the engine, for `npm run test:hermes`. Jest does not run on Hermes.
import {
  foldName,
  formatBackup,
  ingredientSchema,
  matchTotal,
  parseAmounts,
  parseBackup,
  parsePrice,
  parseQuantity,
  settle,
  stillOwed,
} from "@splitter/core";
import { listCodec } from "../packages/app/atoms/stored/codecs";
import fairShareCases from "./cases/fair-shares.json";
import paymentCases from "./cases/payments.json";
import receipts from "./cases/receipts.json";
import settlementCases from "./cases/settlement.json";
import typed from "./cases/typed-input.json";
import version2 from "./fixtures/backup-v2-unsaved-correction.json";
import version1 from "./fixtures/store-v1.json";
import { largeCases } from "./large-cases";
import { sampleStore } from "./sample-store";

let passed = 0;
let failed = 0;

function check(name, actual, expected) {
  if (JSON.stringify(actual) === JSON.stringify(expected)) passed += 1;
  else {
    failed += 1;
    console.log(`${name}: got ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`);
  }
}

const balancesOf = (lines) => lines.map(({ balanceYen }) => balanceYen);
for (const { name, input, expected } of [...settlementCases, ...fairShareCases, ...largeCases]) {
  const { totalYen, lines, transfers } = settle(input);
  check(name, [totalYen, transfers], [expected.totalYen, expected.transfers]);
  if (expected.lines) check(name, balancesOf(lines), balancesOf(expected.lines));
}
for (const { name, input, expected } of paymentCases)
  check(name, stillOwed(input.calculation, input.payments), expected);
for (const [text, value] of [...typed.price, ...receipts.price])
  check(text, parsePrice(text).value ?? null, value);
for (const [text, value] of typed.quantity) check(text, parseQuantity(text).value ?? null, value);
for (const [boughtText, usedText, part] of receipts.amounts) {
  const { bought, used } = parseAmounts({ bought: boughtText, used: usedText, unit: "" });
  check(usedText, used.ok ? Number((used.value / bought.value).toFixed(12)) : null, part);
}
for (const { prices, totalYen, expected } of receipts.totals)
  check(`a total of ${totalYen}`, matchTotal(prices, totalYen), expected);
for (const [a, b] of typed.sameName) check(a, foldName(a), foldName(b));

const { ingredients } = sampleStore({ dishCount: 500, rowsPerDish: 50, peopleCount: 30 });
const raw = JSON.stringify([{ id: 1 }, ...ingredients]);
const { decode } = listCodec(ingredientSchema);
check("a full store with one bad record", decode(raw).value.length, 25_000);
check("a full store cut short", decode(raw.slice(0, -40)).value.length, 24_999);

const backup = parseBackup(
  formatBackup({ ...version1, savedAt: "2026-03-15T00:00:00Z", unread: {} }),
);
check("a format 1 backup", backup.value.ingredients.filter((row) => row.purchaseId).length, 4);
const { payments } = parseBackup(JSON.stringify(version2)).value;
check(
  "a format 2 backup",
  payments.map(({ amountYen }) => amountYen),
  [1000, 1500],
);

console.log(`hermes: ${passed} passed, ${failed} failed`);
if (failed > 0) throw new Error("Some cases fail on Hermes");
