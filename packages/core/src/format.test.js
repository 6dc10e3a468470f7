import { formatDateRange, formatPercent, formatQuantity, formatYen } from "./index";

test.each([
  [0, "¥0"],
  [-0.4, "¥0"],
  [-0.5, "−¥1"],
  [1234567.5, "¥1,234,568"],
])("%d yen is %s", (yen, text) => {
  expect(formatYen(yen)).toBe(text);
});

test.each([
  [0.7, "0.7"],
  [1 / 3, "1/3"],
  [5 / 3, "1 2/3"],
  [1000, "1000"],
])("%d is shown as %s", (value, text) => {
  expect(formatQuantity(value)).toBe(text);
});

test.each([
  [0, "0%"],
  [3, "under 1%"],
  [667, "67%"],
  [999, "99%"],
  [1000, "100%"],
])("%d of 1000 is %s", (part, text) => {
  expect(formatPercent(part, 1000)).toBe(text);
});

test("dates are one day, or the first and last", () => {
  expect(formatDateRange(["2026-03-14", "2026-03-14"])).toBe("Mar 14, 2026");
  expect(formatDateRange(["2026-03-14", "2025-12-31", "2026-01-02"])).toBe(
    "Dec 31, 2025 – Mar 14, 2026",
  );
});
