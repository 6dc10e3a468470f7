import { t } from "@lingui/core/macro";
import { type Dish, setEqual, setHad, skipped } from "@splitter/core";
import { Caption, SwitchRow, ToggleChip, WrapRow } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDraft, useEditDraft } from "./draft-scope";

export function WhoHadPanel({ dish, isEqual }: { dish: Dish; isEqual: boolean }): ReactNode {
  const listed = useAtomValue(useDraft().listedAtom);
  const editDraft = useEditDraft();
  return (
    <View testID="who-had" className="gap-2 px-3 pb-2">
      <Caption>{t`Untick anyone who doesn't share this.`}</Caption>
      <WrapRow>
        {listed.map((participant) => (
          <ToggleChip
            key={participant.id}
            label={participant.name}
            spokenLabel={t`${{ name: participant.name }} had ${{ dishName: dish.name }}`}
            checked={!skipped(participant, dish.id)}
            onChange={(had) => editDraft((draft) => setHad(draft, participant.id, dish.id, had))}
          />
        ))}
      </WrapRow>
      <SwitchRow
        label={t`Split equally`}
        detail={t`Everyone pays the same, as for rent.`}
        isOn={isEqual}
        onChange={(isOn) => editDraft((draft) => setEqual(draft, dish.id, isOn))}
      />
    </View>
  );
}
