// The cases that depend on the engine, for `npm run test:hermes`. Jest does not run on Hermes.
import { foldName, ingredientSchema, parsePrice, parseQuantity, settle } from "@splitter/core";
import { listCodec } from "../packages/app/atoms/stored/codecs";
import settlementCases from "./cases/settlement.json";
import typed from "./cases/typed-input.json";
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

for (const { name, input, expected } of [...settlementCases, ...largeCases]) {
  const { totalYen, transfers } = settle(input);
  check(name, [totalYen, transfers], [expected.totalYen, expected.transfers]);
}
for (const [text, value] of typed.price) check(text, parsePrice(text).value ?? null, value);
for (const [text, value] of typed.quantity) check(text, parseQuantity(text).value ?? null, value);
for (const [a, b] of typed.sameName) check(a, foldName(a), foldName(b));

const { ingredients } = sampleStore({ dishCount: 500, rowsPerDish: 50, peopleCount: 30 });
const stored = listCodec(ingredientSchema).decode(JSON.stringify([...ingredients, { id: 1 }]));
check(
  "a full store with one bad record",
  [stored.value.length, stored.unread.recordCount],
  [25_000, 1],
);

console.log(`hermes: ${passed} passed, ${failed} failed`);
if (failed > 0) throw new Error("Some cases fail on Hermes");
