import { t } from "@lingui/core/macro";
import { useState } from "react";
import type { Choice } from "../elements/chips";

const SHOW_MORE = "show more";

type ShortChoices = { choices: Choice<string>[]; onChange: (id: string) => void };

/** Of very many choices: the first few, the chosen one, and one that brings the rest. */
export function useShortChoices<Item extends { id: string }>(
  items: readonly Item[],
  toChoice: (item: Item) => Choice<string>,
  chosenId: string,
  onChoose: (id: string) => void,
  firstCount: number,
): ShortChoices {
  const [showsAll, setShowsAll] = useState(false);
  const shown = items.filter(({ id }, place) => showsAll || place < firstCount || id === chosenId);
  const hiddenCount = items.length - shown.length;
  const more =
    hiddenCount > 0 ? [{ value: SHOW_MORE, label: t`Show more (${hiddenCount} left)` }] : [];
  return {
    choices: [...shown.map(toChoice), ...more],
    onChange: (id) => (id === SHOW_MORE ? setShowsAll(true) : onChoose(id)),
  };
}
