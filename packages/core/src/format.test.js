import { formatQuantity, formatYen } from "./index";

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
