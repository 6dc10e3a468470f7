import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import {
  formatPercent,
  formatYen,
  MAX_RATIO,
  parseRatio,
  RATIO_STEP,
  sumOfRatios,
} from "@splitter/core";
import {
  Button,
  Caption,
  Card,
  CloseIcon,
  FieldGroup,
  LiveText,
  MinusIcon,
  PlusIcon,
  Text,
  TextField,
} from "@splitter/ui";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { includePeople, setRatioText } from "./draft-edits";
import { type Member, previewAtom, ratioTextAtom } from "./setup-atoms";

export const MemberRow = memo(function MemberRow({ id, name, isBuyer }: Member): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  const text = useAtomValue(useMemo(() => ratioTextAtom(id), [id]));
  const ratio = parseRatio(text);
  const step = (change: number): void =>
    editDraft(setRatioText(id, String(ratio.ok ? ratio.value + change : 1)));

  return (
    <FieldGroup>
      <Card className="px-3 py-2">
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="shrink grow basis-28 flex-row items-center">
            <View className="flex-1">
              <Text strong>{name}</Text>
              <Share personId={id} />
            </View>
            {!isBuyer && (
              <Button
                label={`Remove ${name}`}
                icon={CloseIcon}
                iconOnly
                variant="ghost"
                color="subtle"
                className="-mr-2"
                onPress={() => editDraft(includePeople([id], false))}
              />
            )}
          </View>
          <View className="ml-auto flex-row items-center gap-1">
            <Button
              label={`Lower ratio for ${name}`}
              icon={MinusIcon}
              iconOnly
              variant="secondary"
              disabled={ratio.ok && ratio.value === 0}
              onPress={() => step(-RATIO_STEP)}
            />
            <TextField
              label={`Ratio for ${name}`}
              hideLabel
              numeric
              digitsWide
              enterKeyHint="done"
              value={text}
              onChangeText={(typed) => editDraft(setRatioText(id, typed))}
            />
            <Button
              label={`Raise ratio for ${name}`}
              icon={PlusIcon}
              iconOnly
              variant="secondary"
              disabled={ratio.ok && ratio.value === MAX_RATIO}
              onPress={() => step(RATIO_STEP)}
            />
          </View>
        </View>
        {!ratio.ok && <LiveText color="error">{ratio.message}</LiveText>}
      </Card>
    </FieldGroup>
  );
});

const shareTextsAtom = atom((get) => {
  const lines = get(previewAtom)?.lines ?? [];
  const sum = sumOfRatios(lines);
  return new Map(
    lines.map(({ participantId, ratio, shareYen }) => [
      participantId,
      ratio === 0 ? "¥0 · didn't eat" : `${formatYen(shareYen)} · ${formatPercent(ratio, sum)}`,
    ]),
  );
});

/** Apart from its row, because one person's step changes everyone's share. */
function Share({ personId }: { personId: string }): ReactNode {
  return <Caption tabular>{useAtomValue(shareTextsAtom).get(personId) ?? "–"}</Caption>;
}
