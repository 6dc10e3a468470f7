import { t } from "@lingui/core/macro";
import { isOutOfDateAtom } from "@splitter/app/atoms/bills";
import { links } from "@splitter/app/navigation/links";
import { formatTime } from "@splitter/app/wording/formats";
import { type Bill, formatYen } from "@splitter/core";
import {
  Button,
  type ButtonProps,
  Caption,
  ChevronRightIcon,
  FigureRow,
  Icon,
  Notice,
  ShowMore,
  Tappable,
  Text,
} from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

type BillProps = { bill: Bill };

function CorrectButton({
  bill,
  ...look
}: BillProps & Pick<ButtonProps, "variant" | "className">): ReactNode {
  return (
    <Button
      {...look}
      label={t`Calculate again`}
      compact
      onPress={() => router.navigate(links.setup(bill.id))}
    />
  );
}

export function OutOfDateNotice({ bill }: BillProps): ReactNode {
  if (!useAtomValue(isOutOfDateAtom)(bill.standing)) return null;
  return (
    <Notice message={t`The dishes have changed since this bill was saved.`}>
      <CorrectButton bill={bill} variant="secondary" />
    </Notice>
  );
}

/** The way to a bill's next version, and to its earlier ones. */
export function Versions({ bill }: BillProps): ReactNode {
  const isOutOfDate = useAtomValue(isOutOfDateAtom)(bill.standing);
  const earlier = bill.versions.slice(0, -1).reverse();
  return (
    <>
      {!isOutOfDate && <CorrectButton bill={bill} variant="ghost" className="-my-2" />}
      {earlier.length > 0 && (
        <View testID="earlier-versions">
          <Caption className="pb-1">{t`Earlier versions`}</Caption>
          <ShowMore
            items={earlier}
            firstCount={3}
            renderItem={({ id, createdAt, totalYen }) => (
              <Tappable
                key={id}
                role="button"
                className="min-h-11 flex-row items-center gap-1 border-border border-t active:opacity-70"
                onPress={() => router.push(links.saved(id))}
              >
                <FigureRow figure={formatYen(totalYen)} strong={false} className="flex-1">
                  <Text color="primary">{t`Saved ${{ time: formatTime(createdAt) }}`}</Text>
                </FigureRow>
                <Icon glyph={ChevronRightIcon} color="subtle" size={16} />
              </Tappable>
            )}
          />
        </View>
      )}
    </>
  );
}
