import { t } from "@lingui/core/macro";
import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { useDeleteDish } from "@splitter/app/hooks/use-delete-dish";
import { Button, Text, WrapRow } from "@splitter/ui";
import { atom, type PrimitiveAtom, useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

/** The dish that was long-pressed. */
export const heldDishIdAtom: PrimitiveAtom<string | undefined> = atom<string>();

/** Takes the place of the footer's buttons, where it is in view for any row. */
export function DeleteOffer({ children }: { children: ReactNode }): ReactNode {
  const [heldId, setHeldId] = useAtom(heldDishIdAtom);
  const dish = useAtomValue(dishByIdAtom).get(heldId ?? "");
  const deleteDish = useDeleteDish();
  if (!dish) return children;
  return (
    <WrapRow className="items-center">
      <Text strong numberOfLines={2} className="shrink grow basis-20">
        {dish.name}
      </Text>
      <Button
        label={t`Keep`}
        variant="outline"
        className="px-4"
        onPress={() => setHeldId(undefined)}
      />
      <Button
        label={t`Delete`}
        variant="destructive"
        className="px-4"
        onPress={() => {
          setHeldId(undefined);
          deleteDish(dish);
        }}
      />
    </WrapRow>
  );
}
