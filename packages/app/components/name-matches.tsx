import { t } from "@lingui/core/macro";
import { type NamedParticipant, searchByName } from "@splitter/core";
import { Button } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

const MOST_MATCHES = 6;

type NameMatchesProps = {
  people: readonly NamedParticipant[];
  text: string;
  onPick: (person: NamedParticipant) => void;
};

/** Those whom a part of a name could mean, so that it does not become a new person by mistake. */
export function NameMatches({ people, text, onPick }: NameMatchesProps): ReactNode {
  const matches = text.trim() === "" ? [] : searchByName(people, text).slice(0, MOST_MATCHES);
  if (matches.length === 0) return null;
  return (
    <View role="group" aria-label={t`Matching people`} className="flex-row flex-wrap gap-2">
      {matches.map((person) => (
        <Button
          key={person.id}
          label={person.name}
          variant="secondary"
          compact
          onPress={() => onPick(person)}
        />
      ))}
    </View>
  );
}
