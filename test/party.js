import fairShareCases from "./cases/fair-shares.json" with { type: "json" };
import party from "./cases/party.json" with { type: "json" };
import settlementCases from "./cases/settlement.json" with { type: "json" };

const STAMP = "2026-03-14T09:00:00.000Z";

export { party };

/** The right answers for the party at a unit of ¥100. Their ids are the people's names. */
export const partyAt100 = settlementCases.find(({ name }) => name === "party.json at 100").expected;
export const familiesAt100 = fairShareCases.find(
  ({ name }) => name === "party.json, families, at 100",
);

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

/** The store with all its dishes and people set up, so that /result shows them. It saves as bill b0. */
export function setUp(store, lastRoundingUnit = 1, choicesOf = () => ({})) {
  const choices = store.participants.map(({ id }, index) => [
    id,
    { isListed: true, ...choicesOf(index) },
  ]);
  const draft = {
    dishIds: store.dishes.map(({ id }) => id),
    equalDishIds: [],
    chargedAgainIds: [],
    participants: Object.fromEntries(choices),
    roundingUnit: lastRoundingUnit,
  };
  const settings = { lastRoundingUnit, newBill: { billId: "b0", draft } };
  return { ...store, formatVersion: 3, settings };
}

const names = party.people.map(({ name }) => name);
const ratioAt = (index) => ({ ratioText: String(party.people[index].ratio) });

export const partyStore = storeOf(names, party.dishes);
export const partySetUp = setUp(partyStore, 100, ratioAt);
export const familiesSetUp = setUp(partyStore, 100, (index) => {
  const { skippedDishIds, paysWithId } = familiesAt100.input.participants[index];
  return {
    ...ratioAt(index),
    skippedDishIds: skippedDishIds && ["d4"],
    paysWithId: paysWithId && `p${names.indexOf(paysWithId)}`,
  };
});

export const yen = (amount) => `¥${Math.round(Math.abs(amount)).toLocaleString("en")}`;
export const sentenceOf = ({ fromId, toId, amountYen }) =>
  `${fromId} pays ${toId} ${yen(amountYen)}`;
