import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { AtomText } from "@splitter/app/components/atom-text";
import { Button, Caption, Card, CloseIcon, FieldGroup, Text } from "@splitter/ui";
import { useSetAtom } from "jotai";
import { memo, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { includePeople } from "./draft-edits";
import { shareTextAtom } from "./preview-atoms";
import { RatioStepper } from "./ratio-stepper";
import type { Member } from "./setup-atoms";

export const MemberRow = memo(function MemberRow({ id, name, isBuyer }: Member): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  const shareAtom = useMemo(() => shareTextAtom(id), [id]);
  return (
    <FieldGroup>
      {/* A step changes every share, and a browser need not lay out those far off screen. */}
      <Card className="flex-row flex-wrap items-center gap-x-2 px-3 py-2 web:[contain-intrinsic-size:auto_3rem] web:[content-visibility:auto]">
        <View className="shrink grow basis-24">
          <Text strong>{name}</Text>
          <Caption tabular>
            <AtomText textAtom={shareAtom} />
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
