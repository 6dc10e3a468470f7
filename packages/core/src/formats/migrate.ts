import type { Collections } from "../model";
import type { OlderCollections } from "./older-schemas";
import { linkAlikeRows } from "./to-format-2";
import { toFormat3 } from "./to-format-3";

export const FORMAT_VERSION = 3;

/**
 * Brings stored data or a backup's up to the current format. A stop can have a step run again on
 * its own output, which must change nothing. A collection that is left alone keeps its identity.
 */
export function migrate(data: OlderCollections, version: number): Collections {
  const ingredients = version < 2 ? linkAlikeRows(data.ingredients, data.dishes) : data.ingredients;
  return version < 3 ? toFormat3({ ...data, ingredients }) : (data as Collections);
}
