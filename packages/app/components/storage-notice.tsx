import { t } from "@lingui/core/macro";
import { dishNameOfAtom } from "@splitter/app/atoms/dishes";
import { purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import {
  type Concerns,
  type Damage,
  damagesAmong,
  damagesAtom,
  dismissDamageAtom,
  isNewerFormatAtom,
} from "@splitter/app/atoms/stored/damage";
import type { LostRecord } from "@splitter/app/atoms/stored/lost-records";
import type { StoredKey } from "@splitter/app/atoms/stored/slots";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { formatDate, joinSentences, joinWithDots } from "@splitter/app/wording/formats";
import { formatYen, parsePrice } from "@splitter/core";
import { Button, Notice, ShowMore, Text } from "@splitter/ui";
import { type Getter, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";

function describeDamage({ key, lost }: Damage): string {
  const [what, advice] = {
    participants: [
      t`Couldn't read some participants.`,
      t`Buyers among them are still listed, so check their names in Participants.`,
    ],
    dishes: [
      t`Couldn't read some dishes.`,
      t`Those with ingredients are still listed, so check their names and dates.`,
    ],
    ingredients: [
      t`Couldn't read some ingredients, so totals may be too low.`,
      t`They are left out until you enter them again.`,
    ],
    payments: [
      t`Couldn't read some payments, so someone may be asked to pay again.`,
      t`They are left out until you enter them again.`,
    ],
    calculations: [t`Couldn't read some saved calculations.`],
    settings: [t`Couldn't read some settings. Check the calculation setup.`],
    formatVersion: [t`Couldn't read which version of the app saved this data.`],
  }[key];
  return joinSentences(what, lost.length > 0 ? advice : t`Restart the app to try again.`);
}

function describeRecord(get: Getter, key: StoredKey, { field }: LostRecord): string {
  const name = field("name");
  const day = field("date") ?? "";
  const date = !Number.isNaN(Date.parse(day)) && formatDate(day);
  const yen = parsePrice(field("priceYen") ?? field("amountYen") ?? "");
  const amount = yen.ok && formatYen(yen.value);
  const [buyer, payer, receiver] = ["buyerId", "fromId", "toId"]
    .map(field)
    .map((id) => id && get(nameOfAtom)(id));

  if (key === "calculations") return date ? t`The bill for ${date}` : "";
  if (key === "payments")
    return joinWithDots(payer && receiver && t`${payer} paid ${receiver}`, amount);
  if (key !== "ingredients") return joinWithDots(name, date);
  // The twin of a doubled row is intact, and must not be entered again.
  const twin = get(purchaseBookAtom).findRow(field("id") ?? "");
  if (twin && twin.name === name) return "";
  return joinWithDots(name, get(dishNameOfAtom)(field("dishId") ?? ""), buyer, amount);
}

function LostLine({ of, record }: { of: StoredKey; record: LostRecord }): ReactNode {
  const line = useDerived((get) => describeRecord(get, of, record));
  return (
    line !== "" && (
      <Text size="sm" strong>
        {line}
      </Text>
    )
  );
}

type StorageNoticeProps = { concerns: Concerns; className?: string };

/** Says what this screen is missing and what to do about it, until that is dismissed. */
export function StorageNotice({ concerns, className }: StorageNoticeProps): ReactNode {
  const damages = damagesAmong(useAtomValue(damagesAtom), concerns);
  const isNewerFormat = useAtomValue(isNewerFormatAtom);
  const dismiss = useSetAtom(dismissDamageAtom);

  if (isNewerFormat) {
    const message = t`This data was saved by a newer version of the app. Update the app to see all of it and to make changes.`;
    return <Notice message={message} className={className} />;
  }
  return damages.map((damage) => (
    <Notice key={damage.key} message={describeDamage(damage)} className={className}>
      <ShowMore
        items={[...new Map(damage.lost.map((record) => [record.fingerprint, record])).values()]}
        firstCount={4}
        renderItem={(record) => (
          <LostLine key={record.fingerprint} of={damage.key} record={record} />
        )}
      />
      {damage.lost.length > 0 && (
        <Button
          label={t`Dismiss`}
          variant="secondary"
          compact
          className="self-end px-3"
          onPress={() => trySaving(() => dismiss([damage]))}
        />
      )}
    </Notice>
  ));
}
