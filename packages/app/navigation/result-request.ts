import { isRatio, ROUNDING_UNITS, type RoundingUnit } from "@splitter/core";

/** Everything a Result is worked out from. It lives in the link, so a reload shows it again. */
export type ResultRequest = {
  dishIds: readonly string[];
  ratios: ReadonlyMap<string, number>;
  roundingUnit: RoundingUnit;
};

export type ResultParams = Record<"dishes" | "people" | "ratios" | "unit", string>;

export function toResultParams({ dishIds, ratios, roundingUnit }: ResultRequest): ResultParams {
  return {
    dishes: dishIds.join(),
    people: [...ratios.keys()].join(),
    ratios: [...ratios.values()].join(),
    unit: String(roundingUnit),
  };
}

export function fromResultParams(params: Partial<ResultParams>): ResultRequest | undefined {
  const list = (text: string | undefined): string[] => (text ? String(text).split(",") : []);
  const dishIds = [...new Set(list(params.dishes))];
  const numbers = list(params.ratios).map(Number);
  const ratios = new Map(
    list(params.people).map((id, index) => [id, numbers[index] ?? Number.NaN]),
  );
  const roundingUnit = ROUNDING_UNITS.find((unit) => String(unit) === params.unit);

  const values = [...ratios.values()];
  const isUsable = dishIds.length > 0 && values.every(isRatio) && values.some((ratio) => ratio > 0);
  return isUsable && roundingUnit ? { dishIds, ratios, roundingUnit } : undefined;
}
