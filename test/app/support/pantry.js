// An empty Salad, beside a Curry of the same day and an older Bread.
import { screen } from "@testing-library/react-native";
import { storeOf } from "../../party";
import { openApp } from "./app";
import { stored } from "./devices";

const onions = {
  name: "Onion",
  buyer: "Aki",
  priceYen: 500,
  purchasedQty: 5,
  usedQty: 3,
  unit: "pcs",
};
const flour = {
  name: "Flour",
  buyer: "Aki",
  priceYen: 400,
  purchasedQty: 1000,
  usedQty: 200,
  unit: "g",
};

export const STORE = storeOf(
  ["Aki", "Ben"],
  [
    { name: "Salad" },
    { name: "Bread", date: "2026-01-10", ingredients: [flour] },
    { name: "Curry", ingredients: [onions, { name: "Roux", buyer: "Ben", priceYen: 258 }] },
  ],
);

export const openNewRow = () => openApp("/ingredient?dishId=d0", STORE);
export const added = () => stored("ingredients").slice(STORE.ingredients.length);
export const chip = (name) => screen.getByRole("radio", { name });
