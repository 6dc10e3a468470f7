import { t } from "@lingui/core/macro";
import { listedAtom } from "@splitter/app/atoms/setup";
import { describeWhoHad } from "@splitter/app/wording/sharing";
import { type Dish, setHad, skipped } from "@splitter/core";
import { Caption, Text, ToggleChip, WrapRow } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useEditSetup } from "./use-edit-setup";

export function WhoHadCaption({ dishId }: { dishId: string }): ReactNode {
  const text = describeWhoHad(useAtomValue(listedAtom), dishId);
  return (
    text && (
      <Caption color="primary" className="-mt-2 pb-1 pl-12">
        {text}
      </Caption>
    )
  );
}

export function WhoHadPanel({ dish }: { dish: Dish }): ReactNode {
  const listed = useAtomValue(listedAtom);
  const editSetup = useEditSetup();
  return (
    <View testID="who-had" className="mb-2 gap-2 rounded-lg bg-tint p-3">
      <Text size="sm" strong>{t`Untick anyone who didn't have this.`}</Text>
      <WrapRow>
        {listed.map((participant) => (
          <ToggleChip
            key={participant.id}
            label={participant.name}
            spokenLabel={t`${{ name: participant.name }} had ${{ dishName: dish.name }}`}
            checked={!skipped(participant, dish.id)}
            onChange={(had) => editSetup((setup) => setHad(setup, participant.id, dish.id, had))}
          />
        ))}
      </WrapRow>
    </View>
  );
}
