import { t } from "@lingui/core/macro";
import type { ListedParticipant } from "@splitter/core";
import { removeParticipant, setHad, setPaysWith, skipped } from "@splitter/core";
import {
  Button,
  Caption,
  CloseIcon,
  Select,
  ShowMore,
  Text,
  ToggleChip,
  WrapRow,
} from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDraft, useEditDraft } from "./draft-scope";

/** One person's dishes and household. */
export function ParticipantPanel({ participant }: { participant: ListedParticipant }): ReactNode {
  const { id, name } = participant;
  const { listedAtom, tickedDishesAtom } = useDraft();
  const dishes = useAtomValue(tickedDishesAtom);
  const heads = useAtomValue(listedAtom).filter((other) => other.id !== id && !other.paysWithId);
  const editDraft = useEditDraft();

  return (
    <View className="mt-2 w-full gap-3 border-border border-t pt-3 pb-1">
      {dishes.length > 0 && (
        <View className="gap-1">
          <Text size="sm" strong color="primary">{t`Dishes they had`}</Text>
          <WrapRow>
            <ShowMore
              items={dishes}
              firstCount={20}
              renderItem={(dish) => (
                <ToggleChip
                  key={dish.id}
                  label={dish.name}
                  spokenLabel={t`${name} had ${{ dishName: dish.name }}`}
                  checked={!skipped(participant, dish.id)}
                  onChange={(had) => editDraft((draft) => setHad(draft, id, dish.id, had))}
                />
              )}
            />
          </WrapRow>
        </View>
      )}
      {heads.length > 0 && (
        <Select
          label={t`${name} pays with`}
          choices={[
            { value: "", label: t`Nobody else` },
            ...heads.map((head) => ({ value: head.id, label: head.name })),
          ]}
          value={participant.paysWithId ?? ""}
          onChange={(headId) => editDraft((draft) => setPaysWith(draft, id, headId || null))}
        />
      )}
      {participant.isRequired ? (
        <Caption>{t`Their money is in this bill, so they stay in it. Ratio 0 gives them no share.`}</Caption>
      ) : (
        <Button
          label={t`Remove ${name}`}
          icon={CloseIcon}
          variant="ghost"
          color="subtle"
          compact
          className="-ml-2 self-start"
          onPress={() => editDraft((draft) => removeParticipant(draft, id))}
        />
      )}
    </View>
  );
}
