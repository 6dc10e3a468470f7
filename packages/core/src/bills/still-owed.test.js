import cases from "../../../../test/cases/payments.json";
import { stillOwed } from "../index";

test.each(cases)("$name", ({ input, expected }) => {
  expect(stillOwed(input.calculation, input.payments)).toEqual(expected);
});
