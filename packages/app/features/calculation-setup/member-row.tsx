import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { formatPercent, formatYen, sumOfRatios } from "@splitter/core";
import { Button, Caption, Card, CloseIcon, FieldGroup, Text } from "@splitter/ui";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { createContext, memo, type ReactNode, useContext, useDeferredValue } from "react";
import { View } from "react-native";
import { includePeople } from "./draft-edits";
import { RatioError, RatioStepper } from "./ratio-stepper";
import { type Member, previewAtom } from "./setup-atoms";

export const MemberRow = memo(function MemberRow({ id, name, isBuyer }: Member): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  return (
    <FieldGroup>
      <Card className="flex-row flex-wrap items-center gap-x-2 px-3 py-2">
        <View className="shrink grow basis-24">
          <Text strong>{name}</Text>
          <Share personId={id} />
        </View>
        <View className="ml-auto flex-row items-center gap-1">
          {!isBuyer && (
            <Button
              label={`Remove ${name}`}
              icon={CloseIcon}
              iconOnly
              variant="ghost"
              color="subtle"
              className="-mr-1"
              onPress={() => editDraft(includePeople([id], false))}
            />
          )}
          <RatioStepper id={id} name={name} />
        </View>
        <RatioError personId={id} />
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

const ShareTextsContext = createContext<ReadonlyMap<string, string>>(new Map());

/** One person's step changes everyone's share. The step is drawn first, and the shares just after. */
export function LiveShares({ children }: { children: ReactNode }): ReactNode {
  const shareTexts = useDeferredValue(useAtomValue(shareTextsAtom));
  return <ShareTextsContext value={shareTexts}>{children}</ShareTextsContext>;
}

function Share({ personId }: { personId: string }): ReactNode {
  return <Caption tabular>{useContext(ShareTextsContext).get(personId) ?? "–"}</Caption>;
}
