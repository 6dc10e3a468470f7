import { t } from "@lingui/core/macro";
import { dishNameOfAtom } from "@splitter/app/atoms/dishes";
import type { DraftAtoms } from "@splitter/app/atoms/drafts";
import { Button, FooterNote, LiveText, useTextLength, WrapRow } from "@splitter/ui";
import { type Atom, atom, type Getter, useAtomValue, useStore } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useDraft } from "./draft-scope";
import { RoundingEffect, RoundingPicker } from "./rounding";
import { useQuestions } from "./use-questions";

/** Enough for the longest unit, at the usual text size. */
const PICKER_WIDTH = 150;

function describeObstacle(get: Getter, which: DraftAtoms, name: string): string | undefined {
  if (name !== "") return t`Tap Add to include ${name}, or clear that name`;
  const calculation = get(which.calculationAtom);
  if (calculation.ok) return undefined;
  switch (calculation.reason) {
    case "no-dish":
      return t`Tick at least one dish`;
    case "no-share":
      return t`Give at least one person a share`;
    case "bad-ratio":
      return t`Check the ratio for ${{ name: calculation.name }}`;
    case "dish-unshared": {
      const dishName = get(dishNameOfAtom)(calculation.dishId);
      return t`Nobody shares “${dishName}”. Say who had it, or untick it`;
    }
  }
}

export function CalculateFooter({ newNameAtom }: { newNameAtom: Atom<string> }): ReactNode {
  const store = useStore();
  const which = useDraft();
  const { calculate } = useQuestions();
  const pickerWidth = useTextLength(PICKER_WIDTH);
  // It holds translated text, so it lasts only as long as the screen.
  const [obstacleAtom] = useState(() =>
    atom((get) => describeObstacle(get, which, get(newNameAtom).trim())),
  );
  const obstacle = useAtomValue(obstacleAtom);
  // An obstacle is named once Calculate has met it, and until it is cleared.
  const [metObstacle, setMetObstacle] = useState<string>();
  if (metObstacle !== undefined && metObstacle !== obstacle) setMetObstacle(undefined);

  function showResult(): void {
    const met = store.get(obstacleAtom);
    setMetObstacle(met);
    if (!met) calculate();
  }

  return (
    <>
      <FooterNote>
        {metObstacle ? (
          <LiveText strong color="error">
            {metObstacle}
          </LiveText>
        ) : (
          <RoundingEffect />
        )}
      </FooterNote>
      <WrapRow>
        <View className="shrink grow" style={{ flexBasis: pickerWidth }}>
          <RoundingPicker />
        </View>
        <Button label={t`Calculate`} className="grow basis-32" onPress={showResult} />
      </WrapRow>
    </>
  );
}
