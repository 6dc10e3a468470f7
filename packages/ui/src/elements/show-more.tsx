import { t } from "@lingui/core/macro";
import { type ReactNode, useState } from "react";
import { Button } from "./button";

type ShowMoreProps<Item> = {
  items: readonly Item[];
  firstCount: number;
  renderItem: (item: Item) => ReactNode;
};

/** Rows inside something that already scrolls. Of very many, only the first are drawn at once. */
export function ShowMore<Item>({ items, firstCount, renderItem }: ShowMoreProps<Item>): ReactNode {
  const [shownCount, setShownCount] = useState(firstCount);
  const hiddenCount = items.length - shownCount;
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={t`Show more (${hiddenCount} left)`}
          variant="ghost"
          compact
          onPress={() => setShownCount(shownCount * 3)}
        />
      )}
    </>
  );
}
