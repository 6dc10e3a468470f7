import type { Collections } from "./model";
import { linkAlikeRows } from "./purchases/matching";

/**
 * The first step leads from format 1 to 2, and so on. A stop can have a step run again on its own
 * output, which must change nothing. A collection that a step leaves alone keeps its identity.
 */
const STEPS: ((data: Collections) => Collections)[] = [
  (data) => ({ ...data, ingredients: linkAlikeRows(data.ingredients, data.dishes) }),
];

export const FORMAT_VERSION: number = STEPS.length + 1;

/** Brings stored data or a backup's up to the current format. */
export function migrate(data: Collections, version: number): Collections {
  return STEPS.slice(version - 1).reduce((older, step) => step(older), data);
}
