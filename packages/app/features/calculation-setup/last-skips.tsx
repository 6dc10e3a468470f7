import { t } from "@lingui/core/macro";
import { billsAtom } from "@splitter/app/atoms/bills";
import { formatNames } from "@splitter/app/wording/formats";
import { indexLastSkips, setHad, skipped } from "@splitter/core";
import { Button, LiveText, ShowMore, WrapRow } from "@splitter/ui";
import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useDraft, useEditDraft } from "./draft-scope";

const lastSkipsAtom = atom((get) => indexLastSkips(get(billsAtom)));

/** A like name is no proof that they skip it again, so this only offers it. */
export function LastSkips(): ReactNode {
  const { listedAtom, tickedDishesAtom } = useDraft();
  const listed = useAtomValue(listedAtom);
  const skipperIdsOf = useAtomValue(lastSkipsAtom);
  const editDraft = useEditDraft();
  const offers = useAtomValue(tickedDishesAtom).flatMap((dish) => {
    const ids = skipperIdsOf(dish);
    const people = listed.filter((person) => ids.has(person.id) && !skipped(person, dish.id));
    return people.length > 0 ? { dish, people } : [];
  });

  return (
    <ShowMore
      items={offers}
      firstCount={4}
      renderItem={({ dish, people }) => (
        <WrapRow key={dish.id} className="items-center rounded-lg bg-tint py-2 pr-2 pl-3">
          <LiveText role="status" className="shrink grow basis-32">
            {t`Last time, ${{ names: formatNames(people) }} skipped ${{ dishName: dish.name }}.`}
          </LiveText>
          <Button
            label={t`Skip it again`}
            variant="secondary"
            compact
            onPress={() =>
              editDraft((draft) =>
                people.reduce((before, { id }) => setHad(before, id, dish.id, false), draft),
              )
            }
          />
        </WrapRow>
      )}
    />
  );
}
