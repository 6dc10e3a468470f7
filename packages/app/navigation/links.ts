import type { Href } from "expo-router";

// Ids travel in the query, so that the browser build needs one plain file for each route.
export const links = {
  dishes: "/",
  participants: "/participants",
  history: "/history",
  setup: "/calculate",
  allDishes: "/choose-dishes",
  dish: (id: string): Href => ({ pathname: "/dish", params: { id } }),
  newDish: "/edit-dish",
  editDish: (id: string): Href => ({ pathname: "/edit-dish", params: { id } }),
  newIngredient: (dishId: string): Href => ({ pathname: "/ingredient", params: { dishId } }),
  ingredient: (id: string): Href => ({ pathname: "/ingredient", params: { id } }),
  nextDish: (date: string): Href => ({ pathname: "/edit-dish", params: { date } }),
  result: "/result",
  settings: "/settings",
  saved: (id: string): Href => ({ pathname: "/saved", params: { id } }),
} as const satisfies Record<string, Href | ((argument: never) => Href)>;
