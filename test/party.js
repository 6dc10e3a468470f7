import party from "./cases/party.json" with { type: "json" };
import settlementCases from "./cases/settlement.json" with { type: "json" };

const STAMP = "2026-03-14T09:00:00.000Z";

export { party };

/** The right answer for the party at a unit of ¥100. Its ids are the people's names. */
export const partyAt100 = settlementCases.find(({ name }) => name === "party.json at 100").expected;

/**
 * Stored collections from a short description. People are names; a dish is
 * `{ name, date, ingredients }`, and an ingredient needs only `buyer` and `priceYen`.
 */
export function storeOf(people, dishes = []) {
  return {
    participants: people.map((name, index) => ({ id: `p${index}`, name, createdAt: STAMP })),
    dishes: dishes.map(({ name, date = "2026-03-14" }, index) => ({
      id: `d${index}`,
      name,
      date,
      createdAt: STAMP,
      updatedAt: STAMP,
    })),
    ingredients: dishes.flatMap(({ ingredients = [] }, dish) =>
      ingredients.map(({ buyer, ...row }, index) => ({
        id: `i${dish}-${index}`,
        dishId: `d${dish}`,
        name: "Rice",
        purchasedQty: 1,
        usedQty: 1,
        unit: "",
        buyerId: `p${people.indexOf(buyer)}`,
        updatedAt: STAMP,
        ...row,
      })),
    ),
  };
}

/** One dish, Curry, for which each person paid the given yen. Null bought nothing. */
export function storeOfSpending(spending) {
  const ingredients = Object.entries(spending)
    .filter(([, priceYen]) => priceYen !== null)
    .map(([buyer, priceYen]) => ({ buyer, priceYen }));
  return storeOf(Object.keys(spending), [{ name: "Curry", ingredients }]);
}

export const partyStore = storeOf(
  party.people.map(({ name }) => name),
  party.dishes,
);

/** The link to a Result for all of a store's dishes and people. */
export function resultPath({ dishes, participants }, unit, ratios = participants.map(() => 1)) {
  const ids = (rows) => rows.map(({ id }) => id).join();
  return `/result?dishes=${ids(dishes)}&people=${ids(participants)}&ratios=${ratios}&unit=${unit}`;
}

export const partyResultPath = resultPath(
  partyStore,
  100,
  party.people.map(({ ratio }) => ratio),
);
