import { searchBills, searchDishes } from "./index";

const DISHES = [
  { name: "Curry", date: "2026-03-14" },
  { name: "カレーうどん", date: "2025-11-03" },
  { name: "Marinated fish", date: "2025-01-20" },
];

test.each([
  ["2025", [1, 2]],
  ["２０２５年", [1, 2]],
  ["1月", [2]],
  ["2026年3月", [0]],
  ["2025-01", [2]],
  ["2025/11/03", [1]],
  ["March", [0]],
  ["mar", [0, 2]],
  ["nov 2025 かれー", [1]],
  ["Mar 14, 2026", [0]],
  ["20", []],
])("%s finds dishes %j", (query, places) => {
  expect(searchDishes(DISHES, query)).toEqual(places.map((place) => DISHES[place]));
});

test("a bill is also found by its people", () => {
  const bills = ["Aki", "Ben", "Aki"].map((nameSnapshot, place) => ({
    standing: { dishes: [DISHES[place]], lines: [{ nameSnapshot }] },
  }));
  expect(searchBills(bills, "aki 2025")).toEqual([bills[2]]);
});
