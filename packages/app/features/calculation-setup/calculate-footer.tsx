import { t } from "@lingui/core/macro";
import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { reportAtom } from "@splitter/app/atoms/setup";
import { markCalculatedAtom } from "@splitter/app/atoms/setup-actions";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { links } from "@splitter/app/navigation/links";
import { Button, FooterNote, LiveText, WrapRow } from "@splitter/ui";
import { router } from "expo-router";
import { atom, type Getter, useAtomValue, useStore } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { newNameAtom } from "./new-name-atom";
import { RoundingEffect, RoundingPicker } from "./rounding";
import { TickedTotal } from "./ticked-total";

function describeObstacle(get: Getter): string | undefined {
  const name = get(newNameAtom).trim();
  if (name !== "") return t`Tap Add to include ${name}, or clear that name`;
  const report = get(reportAtom);
  if (report.ok) return undefined;
  switch (report.reason) {
    case "no-dish":
      return t`Tick at least one dish`;
    case "no-share":
      return t`Give at least one person a share`;
    case "bad-ratio":
      return t`Check the ratio for ${{ name: report.name }}`;
    case "dish-unshared": {
      const dishName = get(dishByIdAtom).get(report.dishId)?.name ?? "";
      return t`Nobody shares “${dishName}”. Say who had it, or untick it`;
    }
  }
}

export function CalculateFooter(): ReactNode {
  const store = useStore();
  // It holds translated text, so it lasts only as long as the screen.
  const [obstacleAtom] = useState(() => atom(describeObstacle));
  const obstacle = useAtomValue(obstacleAtom);
  // An obstacle is named once Calculate has met it, and until it is cleared.
  const [metObstacle, setMetObstacle] = useState<string>();
  if (metObstacle !== undefined && metObstacle !== obstacle) setMetObstacle(undefined);

  function showResult(): void {
    const report = store.get(reportAtom);
    const met = store.get(obstacleAtom);
    setMetObstacle(met);
    if (met || !report.ok) return;
    trySaving(() => store.set(markCalculatedAtom, report.value));
    router.navigate(links.result);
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
      <WrapRow className="items-end">
        <RoundingPicker />
        <View className="shrink grow basis-32 gap-1">
          <TickedTotal />
          <Button label={t`Calculate`} onPress={showResult} />
        </View>
      </WrapRow>
    </>
  );
}
