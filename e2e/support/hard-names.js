import { storeOf } from "../../test/party";

const STEMS = [
  "W".repeat(28),
  "寿限無寿限無五劫の擦り切れ海砂利水魚の水行末雲来末風来末",
  "🍛🍜🍣🍤".repeat(7),
  "Maximiliane von Hohenstaufen",
];

/** Names of 30 characters: wide and unbroken, Japanese, emoji, and ordinary. */
function hardNames(count) {
  return Array.from(
    { length: count },
    (_, index) => STEMS[index % 4] + String(index).padStart(2, "0"),
  );
}

/** The first person bought everything, at the highest price, so amounts have eight digits. */
export function hardStore(peopleCount) {
  const people = hardNames(peopleCount);
  const dishes = STEMS.map((stem, index) => ({
    name: [...stem.repeat(2)].slice(0, 50).join(""),
    ingredients: [0, 1].map((row) => ({
      name: [...STEMS[(index + row) % 4].repeat(2)].slice(0, 50).join(""),
      buyer: people[0],
      priceYen: 9_999_999,
      purchasedQty: 999_999,
      usedQty: row === 0 ? 999_999 : 999_998.5,
      unit: "WWWWWWWWWW",
    })),
  }));
  return storeOf(people, dishes);
}
