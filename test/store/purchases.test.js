import { deleteDishAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom, saveRowsAtom } from "@splitter/app/atoms/ingredients";
import { storeOf } from "../party";
import { start, storageWith } from "./support";

const STORE = storeOf(
  ["A"],
  [
    { name: "Curry", ingredients: [{ buyer: "A", priceYen: 900, purchasedQty: 3 }] },
    { name: "Sushi" },
  ],
);
const [rice] = STORE.ingredients;
const leftover = { ...rice, id: "new", dishId: "d1", purchaseId: rice.id, usedQty: 2 };

test.each([
  ["used the rest", [saveRowsAtom, [{ ...rice, usedQty: 3 }]], "purchase-changed"],
  ["corrected the price", [saveRowsAtom, [{ ...rice, priceYen: 600 }]], "purchase-changed"],
  ["deleted the dish", [deleteDishAtom, "d1"], "dish-deleted"],
])("a leftover is not saved if another tab has %s meanwhile", (_, action, reason) => {
  const storage = storageWith(STORE);
  const asleep = start(storage);
  asleep.get(ingredientsAtom);
  start(storage).set(...action);
  const before = storage.get("ingredients");
  expect(() => asleep.set(saveRowsAtom, [leftover])).toThrow(reason);
  expect(storage.get("ingredients")).toBe(before);
});
