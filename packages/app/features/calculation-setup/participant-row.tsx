import { t } from "@lingui/core/macro";
import { formatNames, joinWithDots } from "@splitter/app/wording/formats";
import { markName } from "@splitter/app/wording/sharing";
import { formatYen, type ListedParticipant } from "@splitter/core";
import { Caption, Disclosure, DisclosureArrow, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useDraft } from "./draft-scope";
import { ParticipantPanel } from "./participant-panel";
import { RatioStepper } from "./ratio-stepper";

const NAMED_DISHES = 4;

type ParticipantProps = { participant: ListedParticipant };

export function ParticipantRow({ participant }: ParticipantProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View testID="participant" className="flex-row flex-wrap items-center gap-x-2 px-3 py-1.5">
      <Disclosure
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="shrink grow basis-[6rem]"
      >
        <View className="flex-row items-center gap-1">
          <Text strong className="shrink">
            {markName(participant.name, participant.isDeleted ? "deleted" : "present")}
          </Text>
          <DisclosureArrow isOpen={isOpen} />
        </View>
        <Caption tabular>
          <ShareText participantId={participant.id} />
        </Caption>
      </Disclosure>
      <RatioStepper id={participant.id} name={participant.name} />
      {isOpen ? (
        <ParticipantPanel participant={participant} />
      ) : (
        <Skips participant={participant} />
      )}
    </View>
  );
}

/** Bare text, which is far cheaper to render again for everyone than the caption around it. */
function ShareText({ participantId }: { participantId: string }): ReactNode {
  const calculation = useAtomValue(useDraft().calculationAtom);
  const lines = calculation.ok ? calculation.value.lines : [];
  const line = lines.find((each) => each.participantId === participantId);
  if (!line) return "–";
  const share = formatYen(line.shareYen);
  const name =
    line.paysWithId && lines.find((each) => each.participantId === line.paysWithId)?.nameSnapshot;
  return name ? joinWithDots(share, t`with ${name}`) : share;
}

function Skips({ participant }: ParticipantProps): ReactNode {
  const dishes = useAtomValue(useDraft().tickedDishesAtom);
  const skips = new Set(participant.skippedDishIds);
  if (skips.size === 0) return null;

  const hadFew = skips.size * 2 > dishes.length && skips.size < dishes.length;
  const dishNames = formatNames(
    dishes.filter(({ id }) => skips.has(id) !== hadFew),
    NAMED_DISHES,
  );
  return (
    <Caption color="primary" className="w-full">
      {hadFew ? t`Had only ${dishNames}` : t`Skipped ${dishNames}`}
    </Caption>
  );
}
