import { portionOf, quantityLeft, usedCostYen } from "./index";

const row = (priceYen, usedQty, purchasedQty) => ({ priceYen, usedQty, purchasedQty });

test.each([
  [[row(300, 2, 3)], 200],
  [[row(165, 0.7, 1)], 116],
  [[row(100, 1, 3), row(100, 1, 3), row(100, 1, 3)], 100],
  [[row(3, 1 / 6, 1)], 1],
  [[], 0],
])("%j costs ¥%d", (rows, yen) => {
  expect(usedCostYen(rows)).toBe(yen);
});

test("parts and leftovers of a quantity do not drift", () => {
  expect(portionOf(0.3, 1 / 3)).toBe(0.1);
  expect(portionOf(2, 1 / 3)).toBe(2 / 3);
  expect(quantityLeft(1, Array(3).fill({ usedQty: 1 / 3 }))).toBe(0);
  expect(quantityLeft(0.3, [{ usedQty: 0.1 }, { usedQty: 0.3 }])).toBe(-0.1);
});
