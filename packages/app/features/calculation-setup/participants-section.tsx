import { t } from "@lingui/core/macro";
import { billsAtom } from "@splitter/app/atoms/bills";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { applyLastRatios } from "@splitter/core";
import { Button, Caption, CardRow, Heading } from "@splitter/ui";
import { type PrimitiveAtom, useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { AddPeople } from "./add-people";
import { useDraft, useEditDraft } from "./draft-scope";
import { LastSkips } from "./last-skips";
import { ParticipantRow } from "./participant-row";

type ParticipantsSectionProps = { newNameAtom: PrimitiveAtom<string> };

export function ParticipantsSection({ newNameAtom }: ParticipantsSectionProps): ReactNode {
  const { billId, listedAtom } = useDraft();
  const listed = useAtomValue(listedAtom);
  const bills = useAtomValue(billsAtom);
  const roster = useAtomValue(rosterAtom);
  const editDraft = useEditDraft();
  const [usesLast, setUsesLast] = useState(false);

  return (
    <View className="-mt-2 gap-2">
      <View className="-mr-2 -mb-1 min-h-11 flex-row flex-wrap content-center items-center justify-between">
        <Heading>{t`Who shares`}</Heading>
        {/* A correction has its own ratios, and another party's guests do not belong in it. */}
        {bills.length > 0 && !billId && (
          <Button
            label={t`Use last ratios`}
            variant="ghost"
            compact
            onPress={() => {
              editDraft((draft) => applyLastRatios(draft, bills, roster));
              setUsesLast(true);
            }}
          />
        )}
      </View>
      {usesLast && <LastSkips />}
      <AddPeople newNameAtom={newNameAtom} />
      {listed.length > 0 && (
        <>
          <View>
            {listed.map((participant, index) => (
              <CardRow
                key={participant.id}
                isFirst={index === 0}
                isLast={index === listed.length - 1}
              >
                <ParticipantRow participant={participant} />
              </CardRow>
            ))}
          </View>
          <Caption>{t`A ratio is portions: a child might be 0.5, and 0 means no share.`}</Caption>
        </>
      )}
    </View>
  );
}
