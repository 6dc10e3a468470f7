import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { Button, CloseIcon, FieldGroup, Text } from "@splitter/ui";
import { useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { includePeople } from "./draft-edits";
import { RatioStepper } from "./ratio-stepper";
import type { Member } from "./setup-atoms";
import { ShareCaption } from "./share-caption";

export const MemberRow = memo(function MemberRow({ id, name, isBuyer }: Member): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  return (
    <FieldGroup isCard className="flex-row flex-wrap items-center gap-x-2 px-3 py-2">
      {/* Unpositioned, like the stepper's parts, to spare a browser three layers a row. */}
      <View className="shrink grow basis-24 web:static web:z-auto web:[&_*]:static">
        <Text strong>{name}</Text>
        <ShareCaption personId={id} />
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
    </FieldGroup>
  );
});
