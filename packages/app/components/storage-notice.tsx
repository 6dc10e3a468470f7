import { t } from "@lingui/core/macro";
import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import {
  damagesAtom,
  dismissDamageAtom,
  isNewerFormatAtom,
  type LostRecord,
} from "@splitter/app/atoms/stored/damage";
import type { StoredKey } from "@splitter/app/atoms/stored/slots";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { formatDate, joinFacts } from "@splitter/app/wording/formats";
import { formatYen, parsePrice } from "@splitter/core";
import { Button, Caption, Notice, ShowMore, Text } from "@splitter/ui";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

function describeDamage(key: StoredKey): string {
  return {
    participants: t`Couldn't read some participants.`,
    dishes: t`Couldn't read some dishes, so a bill may be incomplete.`,
    ingredients: t`Couldn't read some ingredients, so totals may be too low.`,
    calculations: t`Couldn't read some saved calculations.`,
    payments: t`Couldn't read some payments, so someone may be asked to pay again.`,
    settings: t`Couldn't read some settings. Check the calculation setup.`,
    formatVersion: t`Couldn't read which version of the app saved this data.`,
  }[key];
}

/** Says what could not be read and what to type again, until it is dismissed. */
export function StorageNotice({ className }: { className?: string }): ReactNode {
  const damages = useAtomValue(damagesAtom);
  const isNewerFormat = useAtomValue(isNewerFormatAtom);
  const dishById = useAtomValue(dishByIdAtom);
  const nameOf = useAtomValue(nameOfAtom);
  const dismiss = useSetAtom(dismissDamageAtom);

  if (isNewerFormat) {
    const message = t`This data was saved by a newer version of the app. Update the app to see all of it and to make changes.`;
    return <Notice message={message} className={className} />;
  }
  if (damages.length === 0) return null;

  const describe = ({
    name,
    dishId = "",
    buyerId,
    priceYen = "",
    date = "",
  }: LostRecord): string => {
    const dishName = dishById.get(dishId)?.name;
    const price = parsePrice(priceYen);
    return joinFacts(
      name,
      dishName !== name && dishName,
      buyerId && nameOf(buyerId),
      price.ok && formatYen(price.value),
      !Number.isNaN(Date.parse(date)) && formatDate(date),
    );
  };
  const lines = [...new Set(damages.flatMap(({ lost }) => lost.map(describe)))].filter(Boolean);

  return (
    <Notice
      message={damages.map(({ key }) => describeDamage(key)).join("\n")}
      className={className}
    >
      {lines.length > 0 && (
        <View>
          <Caption>{t`These are left out until you enter them again:`}</Caption>
          <ShowMore
            items={lines}
            firstCount={4}
            renderItem={(line) => (
              <Text key={line} size="sm" strong>
                {line}
              </Text>
            )}
          />
        </View>
      )}
      <Button
        label={t`Dismiss`}
        variant="secondary"
        compact
        className="self-end px-3"
        onPress={() => trySaving(dismiss)}
      />
    </Notice>
  );
}
