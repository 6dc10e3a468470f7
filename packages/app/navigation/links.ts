import type { Href } from "expo-router";

// Ids travel in the query, so that the browser build needs one plain file for each route.
export const links = {
  dishes: "/",
  participants: "/participants",
  history: "/history",
  /** With a bill's id, these three are about its correction. Without, they are about a new bill. */
  setup: (bill?: string): Href => ({ pathname: "/calculate", params: bill ? { bill } : {} }),
  allDishes: (bill?: string): Href => ({
    pathname: "/choose-dishes",
    params: bill ? { bill } : {},
  }),
  result: (bill?: string): Href => ({ pathname: "/result", params: bill ? { bill } : {} }),
  payments: (bill: string): Href => ({ pathname: "/payments", params: { bill } }),
  otherAmount: (bill: string): Href => ({ pathname: "/other-amount", params: { bill } }),
  dish: (id: string): Href => ({ pathname: "/dish", params: { id } }),
  newDish: "/edit-dish",
  editDish: (id: string): Href => ({ pathname: "/edit-dish", params: { id } }),
  newIngredient: (dishId: string): Href => ({ pathname: "/ingredient", params: { dishId } }),
  ingredient: (id: string): Href => ({ pathname: "/ingredient", params: { id } }),
  receipt: (buyer: string, date: string, row?: string): Href => ({
    pathname: "/receipt",
    params: { buyer, date, ...(row && { row }) },
  }),
  receiptLine: (id: string): Href => ({ pathname: "/ingredient", params: { id, from: "receipt" } }),
  nextDish: (date: string): Href => ({ pathname: "/edit-dish", params: { date } }),
  settings: "/settings",
  saved: (id: string): Href => ({ pathname: "/saved", params: { id } }),
} as const satisfies Record<string, Href | ((...ids: never[]) => Href)>;
