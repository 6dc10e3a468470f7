const FOODS = [
  "Onion",
  "玉ねぎ",
  "Pork",
  "鶏もも肉",
  "Rice",
  "にんじん",
  "Egg",
  "Miso",
  "Tofu",
  "Leek",
];
const USUAL_AMOUNTS = [1, 1, 2, 3, 4, 5, 6, 10, 12, 200, 360, 500, 1000];
const STAMP = "2026-03-14T09:00:00.000Z";

/** A repeatable stream of integers from 0 up to, not including, a bound. */
export function seededIntegers(seed) {
  let state = seed;
  return (bound) => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
}

const idOf = (letter, index) => letter + String(index).padStart(11, "0");

/** Stored collections of any size. With `distinct`, no two rows share an amount bought. */
export function sampleStore({ dishCount, rowsPerDish, peopleCount, distinct = false, seed = 1 }) {
  const below = seededIntegers(seed);
  const participants = Array.from({ length: peopleCount }, (_, index) => ({
    id: idOf("p", index),
    name: `Guest ${index + 1}`,
    createdAt: STAMP,
  }));
  const dishes = Array.from({ length: dishCount }, (_, index) => ({
    id: idOf("d", index),
    name: `Dish ${index + 1}`,
    date: new Date(Date.UTC(2024, 0, 1 + 7 * Math.floor(index / 5))).toISOString().slice(0, 10),
    createdAt: new Date(Date.UTC(2024, 0, 1, 0, index)).toISOString(),
    updatedAt: STAMP,
  }));
  const ingredients = Array.from({ length: dishCount * rowsPerDish }, (_, index) => {
    const purchasedQty = distinct
      ? (1001 + index * 7) / 10
      : USUAL_AMOUNTS[below(USUAL_AMOUNTS.length)];
    return {
      id: idOf("i", index),
      dishId: dishes[Math.floor(index / rowsPerDish)].id,
      name: `${FOODS[below(FOODS.length)]} ${below(500)}`,
      purchasedQty,
      usedQty: distinct ? (1 + below(1000 + index * 7)) / 10 : (purchasedQty * (1 + below(4))) / 4,
      unit: "g",
      buyerId: participants[below(peopleCount)].id,
      priceYen: 50 + below(2950),
      updatedAt: STAMP,
    };
  });
  return { participants, dishes, ingredients };
}
