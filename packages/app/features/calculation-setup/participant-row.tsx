import { t } from "@lingui/core/macro";
import { listedAtom, reportAtom, tickedDishesAtom } from "@splitter/app/atoms/setup";
import { formatList, formatPercent, joinFacts } from "@splitter/app/wording/formats";
import type { ListedParticipant } from "@splitter/core";
import { formatYen } from "@splitter/core";
import { Caption, Card, Disclosure, DisclosureArrow, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ParticipantPanel } from "./participant-panel";
import { RatioStepper } from "./ratio-stepper";

const NAMED_DISHES = 4;

export function ParticipantRow({ participant }: { participant: ListedParticipant }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card testID="participant" className="flex-row flex-wrap items-center gap-x-2 px-3 py-2">
      <Disclosure
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="shrink grow basis-[6rem]"
      >
        <View className="flex-row items-center gap-1">
          <Text strong className="shrink">
            {participant.name}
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
        <Exceptions participant={participant} />
      )}
    </Card>
  );
}

/** Bare text, which is far cheaper to render again for everyone than the caption around it. */
function ShareText({ participantId }: { participantId: string }): ReactNode {
  const report = useAtomValue(reportAtom);
  const line = report.ok && report.value.lines.find((each) => each.participantId === participantId);
  if (!line) return "–";
  const { totalYen } = report.value;
  const part =
    line.ratio === 0
      ? t`didn't eat`
      : totalYen > 0 && formatPercent(Math.round(line.shareYen), totalYen);
  return joinFacts(formatYen(line.shareYen), part);
}

function Exceptions({ participant }: { participant: ListedParticipant }): ReactNode {
  const dishes = useAtomValue(tickedDishesAtom);
  const name = useAtomValue(listedAtom).find(({ id }) => id === participant.paysWithId)?.name;
  const skips = new Set(participant.skippedDishIds);
  if (skips.size === 0 && !name) return null;

  const hadFew = skips.size * 2 > dishes.length && skips.size < dishes.length;
  const named = dishes.filter(({ id }) => skips.has(id) !== hadFew);
  const dishNames = formatList(
    named.map((dish) => dish.name),
    NAMED_DISHES,
  );
  return (
    <Caption color="primary" className="w-full">
      {joinFacts(
        name && t`Pays with ${name}`,
        skips.size > 0 && (hadFew ? t`Had only ${dishNames}` : t`Skipped ${dishNames}`),
      )}
    </Caption>
  );
}
