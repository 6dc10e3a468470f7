import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { Button, Card, CloseIcon, Text } from "@splitter/ui";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { includePeople } from "./draft-edits";
import { RatioStepper } from "./ratio-stepper";
import type { ListedParticipant } from "./setup-atoms";
import { ShareCaption } from "./share-caption";

export function ParticipantRow({ id, name, isBuyer }: ListedParticipant): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  return (
    <Card className="flex-row flex-wrap items-center gap-x-2 px-3 py-2">
      <View className="shrink grow basis-24">
        <Text strong>{name}</Text>
        <ShareCaption participantId={id} />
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
  );
}
