import { t } from "@lingui/core/macro";
import { historyAtom } from "@splitter/app/atoms/calculations";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { listedAtom } from "@splitter/app/atoms/setup";
import { addByNameAtom } from "@splitter/app/atoms/setup-actions";
import { ParticipantNameForm } from "@splitter/app/components/participant-name-form";
import { addParticipants, applyLastRatios, removeParticipant } from "@splitter/core";
import { Button, Caption, Heading, HistoryIcon, Text, ToggleChip, WrapRow } from "@splitter/ui";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { newNameAtom } from "./new-name-atom";
import { ParticipantRow } from "./participant-row";
import { useEditSetup } from "./use-edit-setup";

export function ParticipantsSection(): ReactNode {
  const listed = useAtomValue(listedAtom);
  const history = useAtomValue(historyAtom);
  const editSetup = useEditSetup();

  return (
    <View className="gap-2">
      <View className="-mr-2 min-h-11 flex-row flex-wrap items-center justify-between">
        <Heading>{t`Who shares`}</Heading>
        {history.length > 0 && (
          <Button
            label={t`Use last ratios`}
            icon={HistoryIcon}
            variant="ghost"
            compact
            onPress={() => editSetup((setup) => applyLastRatios(setup, history))}
          />
        )}
      </View>
      <View className="gap-2 rounded-lg bg-tint p-3">
        <OtherParticipants />
        <NewParticipant />
      </View>
      {listed.length > 0 && (
        <Caption>
          {t`A ratio is portions: a child might be 0.5, and 0 means “didn't eat”. Tap a name to leave out dishes or to pay as a family.`}
        </Caption>
      )}
      {listed.map((participant) => (
        <ParticipantRow key={participant.id} participant={participant} />
      ))}
    </View>
  );
}

/** A name stays in its place once added, so that the next one is where the finger expects it. */
function OtherParticipants(): ReactNode {
  const roster = useAtomValue(rosterAtom);
  const listed = new Map(
    useAtomValue(listedAtom).map((participant) => [participant.id, participant]),
  );
  const editSetup = useEditSetup();
  const others = roster.filter(({ id }) => !listed.get(id)?.isRequired);
  if (others.length === 0) return null;
  return (
    <>
      <View className="-my-2 -mr-2 flex-row flex-wrap items-center justify-between">
        <Text strong>{t`Who else ate?`}</Text>
        <Button
          label={t`Add everyone`}
          disabled={others.every(({ id }) => listed.has(id))}
          variant="ghost"
          compact
          onPress={() =>
            editSetup((setup) =>
              addParticipants(
                setup,
                others.map(({ id }) => id),
              ),
            )
          }
        />
      </View>
      <WrapRow>
        {others.map(({ id, name }) => (
          <ToggleChip
            key={id}
            label={name}
            checked={listed.has(id)}
            onChange={(isIn) =>
              editSetup((setup) =>
                isIn ? addParticipants(setup, [id]) : removeParticipant(setup, id),
              )
            }
          />
        ))}
      </WrapRow>
    </>
  );
}

function NewParticipant(): ReactNode {
  const [text, setText] = useAtom(newNameAtom);
  const addByName = useSetAtom(addByNameAtom);
  return (
    <ParticipantNameForm
      label={t`Add someone new`}
      buttonLabel={t`Add`}
      value={text}
      onChangeText={setText}
      save={(name) => {
        addByName(name);
        setText("");
      }}
    />
  );
}
