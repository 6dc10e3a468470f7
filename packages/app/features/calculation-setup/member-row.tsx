import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { formatPercent, formatYen } from "@splitter/core";
import { Button, Caption, Card, CloseIcon, FieldGroup, Text } from "@splitter/ui";
import { useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { includePeople } from "./draft-edits";
import { usePreview } from "./preview";
import { RatioStepper } from "./ratio-stepper";
import type { Member } from "./setup-atoms";

export const MemberRow = memo(function MemberRow({ id, name, isBuyer }: Member): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  return (
    <FieldGroup>
      <Card className="flex-row flex-wrap items-center gap-x-2 px-3 py-2">
        <View className="shrink grow basis-24">
          <Text strong>{name}</Text>
          <Caption tabular>
            <ShareText personId={id} />
          </Caption>
        </View>
        <RatioStepper
          id={id}
          name={name}
          before={
            !isBuyer && (
              <Button
                label={`Remove ${name}`}
                icon={CloseIcon}
                iconOnly
                variant="ghost"
                color="subtle"
                className="-mr-1"
                onPress={() => editDraft(includePeople([id], false))}
              />
            )
          }
        />
      </Card>
    </FieldGroup>
  );
});

/** Bare text, which is far cheaper to render again for everyone than the caption around it. */
function ShareText({ personId }: { personId: string }): ReactNode {
  const preview = usePreview();
  const line = preview?.settlement.lines.find(({ participantId }) => participantId === personId);
  if (!preview || !line) return "–";
  if (line.ratio === 0) return "¥0 · didn't eat";
  return `${formatYen(line.shareYen)} · ${formatPercent(line.ratio, preview.ratioSum)}`;
}
