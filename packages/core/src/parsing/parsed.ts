type PlainReason =
  | "name-missing"
  | "buyer-missing"
  | "date-missing"
  | "year-too-short"
  | "number-missing"
  | "number-too-long"
  | "negative"
  | "below-zero"
  | "divided-by-zero"
  | "price-missing"
  | "not-a-price"
  | "unclear-separator"
  | "price-not-whole"
  | "discount-not-whole"
  | "price-too-high"
  | "taxed-price-too-high"
  | "misplaced-percent"
  | "percent-after-sum"
  | "not-a-percent"
  | "amount-missing"
  | "not-an-amount"
  | "unclear-mixed-number"
  | "range"
  | "amount-too-high"
  | "amount-too-low"
  | "nothing-bought"
  | "used-exceeds-bought"
  | "purchase-gone"
  | "total-missing"
  | "nothing-to-match"
  | "not-a-ratio"
  | "not-a-payment"
  | "person-missing"
  | "same-person";

/** Why typed text was refused. The app puts it into words. */
export type InputProblem =
  | { reason: PlainReason }
  | { reason: "text-too-long"; length: number; maxLength: number }
  | { reason: "unclear-number"; text: string }
  | { reason: "bought-unit-missing"; unit: string }
  /** `asWater` is the text to use instead, if 1 ml may count as 1 g. */
  | { reason: "units-differ"; unit: string; otherUnit: string; asWater?: string };

export type Parsed<Value, Problem = InputProblem> =
  { ok: true; value: Value } | ({ ok: false } & Problem);

export function accept<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function refuse<const Reason extends string, Details extends object = object>(
  reason: Reason,
  details?: Details,
): { ok: false; reason: Reason } & NoInfer<Details> {
  return { ok: false, reason, ...(details as Details) };
}
