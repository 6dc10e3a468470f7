import { t } from "@lingui/core/macro";
import {
  formatQuantity,
  formatYen,
  groupThousands,
  type InputProblem,
  MAX_PRICE_YEN,
  MAX_QUANTITY,
  MAX_RATIO,
  MIN_QUANTITY,
  RATIO_STEP,
} from "@splitter/core";

const maxPrice: string = formatYen(MAX_PRICE_YEN);
const maxAmount: string = groupThousands(MAX_QUANTITY);
const minAmount: string = formatQuantity(MIN_QUANTITY);

export function describeInputProblem(problem: InputProblem): string {
  switch (problem.reason) {
    case "name-missing":
      return t`Enter a name`;
    case "text-too-long": {
      const { length, maxLength } = problem;
      return t`Use ${maxLength} characters or fewer (this has ${length})`;
    }
    case "buyer-missing":
      return t`Say who bought it`;
    case "date-missing":
      return t`Choose a date`;
    case "year-too-short":
      return t`Type the year with four digits`;

    case "number-missing":
      return t`A number is missing beside + − × or /`;
    case "number-too-long":
      return t`That is too long to be a number`;
    case "unclear-number":
      return t`Check the commas, points and spaces in “${{ text: problem.text }}”`;
    case "negative":
      return t`Can't be negative`;
    case "below-zero":
      return t`That comes to less than 0`;
    case "divided-by-zero":
      return t`Can't divide by 0`;

    case "price-missing":
      return t`Enter the price`;
    case "not-a-price":
      return t`Use digits for the price, such as 298 or 698-140`;
    case "unclear-separator":
      return t`Use whole yen, with commas only between thousands: 1,280`;
    case "price-not-whole":
      return t`A price must come to whole yen`;
    case "discount-not-whole":
      return t`A price must come to whole yen. For a discount, tap “% off” or type 298-30%`;
    case "price-too-high":
      return t`Price can't exceed ${maxPrice}`;
    case "taxed-price-too-high":
      return t`Price can't exceed ${maxPrice} with tax`;
    case "misplaced-percent":
      return t`A percentage can only come off a price, as in 298-30%. For tax, tap +8% or +10%`;
    case "percent-after-sum":
      return t`It isn't clear which price is reduced. Put that one first, as in 298-30%+100`;
    case "not-a-percent":
      return t`Use a percentage from 0 to 100`;

    case "amount-missing":
      return t`Enter an amount`;
    case "not-an-amount":
      return t`Use a number with one unit at most, such as 2, 1/3 or 200g`;
    case "unclear-mixed-number":
      return t`For a mixed number use a space: 1 1/2`;
    case "range":
      return t`Use one number, not a range`;
    case "amount-too-high":
      return t`Amount can't exceed ${maxAmount}`;
    case "amount-too-low":
      return t`Amount can't be below ${minAmount}`;
    case "nothing-bought":
      return t`Amount bought must be more than 0`;
    case "used-exceeds-bought":
      return t`Used amount can't exceed amount bought`;
    case "bought-unit-missing":
      return t`To convert “${{ unit: problem.unit }}”, give the amount bought a unit too`;
    case "units-differ": {
      const { unit, otherUnit } = problem;
      return t`Can't convert “${unit}” to “${otherUnit}”. Use one unit for both amounts`;
    }

    case "purchase-gone":
      return t`That purchase has been deleted`;
    case "total-missing":
      return t`Enter the amount on the receipt`;
    case "nothing-to-match":
      return t`Tick at least one line that has a price`;

    case "not-a-payment":
      return t`Enter whole yen, from ¥1 to ${maxPrice}`;
    case "person-missing":
      return t`Choose a person`;
    case "same-person":
      return t`Choose someone other than the payer`;
    case "not-a-ratio":
      return t`Use a ratio from 0 to ${MAX_RATIO}, in steps of ${RATIO_STEP}`;
  }
}
