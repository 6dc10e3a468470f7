import { deleteDishAtom, dishesAtom, saveDishAtom } from "@splitter/app/atoms/dishes";
import {
  deleteIngredientAtom,
  ingredientsAtom,
  saveIngredientAtom,
} from "@splitter/app/atoms/ingredients";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { groupBy, purchaseIdOf, usedCostYen } from "@splitter/core";
import { storeOf } from "../party";
import { seededIntegers } from "../sample-store";
import { dataIn, start, storageWith } from "./support";

function save(store, { buyerId, updatedAt, ...row }, changes) {
  store.set(saveIngredientAtom, { buyerName: store.get(nameOfAtom)(buyerId), ...row, ...changes });
}

test("when 1 kg is corrected to 1000 g, the other dish keeps its part", () => {
  const rice = { buyer: "A", priceYen: 900, unit: "kg", purchaseId: "rice" };
  const store = start(
    storageWith(
      storeOf(
        ["A"],
        [
          { name: "Curry", ingredients: [{ ...rice, usedQty: 0.5 }] },
          { name: "Sushi", ingredients: [{ ...rice, usedQty: 0.3 }] },
        ],
      ),
    ),
  );
  save(store, store.get(ingredientsAtom)[0], { unit: "g", purchasedQty: 1000, usedQty: 500 });
  expect(store.get(ingredientsAtom)[1]).toMatchObject({
    unit: "g",
    purchasedQty: 1000,
    usedQty: 300,
  });
});

test.each([1, 2, 3, 4, 5, 6])(
  "random edits never charge a purchase above its price (seed %d)",
  (seed) => {
    const below = seededIntegers(seed * 7919);
    const anyOf = (items) => items[below(items.length)];
    const storage = storageWith(
      storeOf(
        ["A", "B"],
        [..."WXYZ"].map((name) => ({ name })),
      ),
    );
    const store = start(storage);
    const seen = { refusals: 0, shared: 0 };

    for (let serial = 0; serial < 200; serial += 1) {
      const id = `r${serial}`;
      const dish = anyOf(store.get(dishesAtom));
      const purchasedQty = anyOf([1, 3, 0.7, 500]);
      const usedOf = (bought) => Math.min(bought, (bought * below(7)) / 6);
      const fresh = {
        id,
        dishId: dish.id,
        name: "Onion",
        unit: "",
        buyerId: "p0",
        priceYen: 1 + below(999),
        purchasedQty,
        usedQty: usedOf(purchasedQty),
      };
      const row = anyOf([...store.get(ingredientsAtom), fresh]);
      const sharesOut = below(2) === 0;
      const link = () =>
        save(store, row, {
          id,
          dishId: dish.id,
          purchaseId: purchaseIdOf(row),
          usedQty: usedOf(row.purchasedQty),
          sharesOut,
        });
      try {
        anyOf([
          () => save(store, fresh),
          link,
          link,
          link,
          () => save(store, row, { priceYen: below(999), buyerName: anyOf(["A", "B"]), name: id }),
          () =>
            save(store, row, {
              purchasedQty,
              usedQty: fresh.usedQty,
              unit: anyOf(["", "g", "kg"]),
              sharesOut,
            }),
          () => save(store, row, { usedQty: usedOf(row.purchasedQty), sharesOut }),
          () => save(store, row, { dishId: dish.id }),
          () => save(store, row, { purchaseId: `own${serial}` }),
          () => store.set(saveDishAtom, { ...dish, date: `2026-03-1${below(9)}` }),
          () => store.set(deleteIngredientAtom, row.id),
          () => {
            store.set(deleteDishAtom, dish.id);
            store.set(saveDishAtom, { ...dish, id });
          },
        ])();
      } catch (error) {
        if (error.message !== "purchase-overused") throw error;
        seen.refusals += 1;
      }

      for (const rows of groupBy(store.get(ingredientsAtom), purchaseIdOf).values()) {
        if (rows.length === 1) continue;
        seen.shared += 1;
        expect(usedCostYen(rows)).toBeLessThanOrEqual(rows[0].priceYen);
        const descriptions = rows.map((each) =>
          [each.name, each.priceYen, each.purchasedQty, each.unit, each.buyerId].join(),
        );
        expect(new Set(descriptions).size).toBe(1);
      }
    }
    expect(Math.min(seen.refusals, seen.shared)).toBeGreaterThan(5);
    expect(dataIn(start(storage))).toEqual(dataIn(store));
  },
);
