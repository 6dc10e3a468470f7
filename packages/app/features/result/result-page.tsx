import { t } from "@lingui/core/macro";
import { dishStateAtom } from "@splitter/app/atoms/dishes";
import { concernsOfBill, concernsOfDraft } from "@splitter/app/atoms/stored/damage";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { photos } from "@splitter/app/device/photos";
import { showSuccess } from "@splitter/app/feedback/toast";
import { links } from "@splitter/app/navigation/links";
import type { Bill, Result } from "@splitter/core";
import { Button, Notice, Page, PageFooter, Text, TextBlock, WrapRow } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { DishTable } from "./dish-table";
import { OpenableTable } from "./openable-table";
import { PaymentsCard } from "./payments-card";
import { PictureSheet } from "./picture-sheet";
import { PictureProblemNotice, useSending } from "./sending";
import { Summary } from "./summary";
import { TransfersCard } from "./transfers-card";
import { useWhenComplete } from "./use-when-complete";
import { OutOfDateNotice, Versions } from "./versions";
import { footnoteOf, withMarkedDishes } from "./words";

type ResultPageProps = {
  result: Result;
  /** The bill that it belongs to, or corrects. */
  bill?: Bill;
  /** Present until it is saved. It gives what was saved, unless that failed. */
  save?: () => Result | undefined;
};

export function ResultPage({ result: unmarked, bill, save }: ResultPageProps): ReactNode {
  const stateOf = useAtomValue(dishStateAtom);
  const result = withMarkedDishes(unmarked, stateOf);
  const standingBill = save || result.replacedBy ? undefined : bill;
  const concerns = save
    ? concernsOfDraft(result.calculation.dishIds, bill?.standing)
    : { ...(standingBill && concernsOfBill(standingBill.standing)) };
  const whenComplete = useWhenComplete(concerns);
  const [wasSent, setWasSent] = useState(false);
  const { send, busyWith, sheet, problem } = useSending(whenComplete, () => {
    setWasSent(true);
    return withMarkedDishes(save?.() ?? unmarked, stateOf);
  });
  const scrollView = useRef<ScrollView>(null);
  const heightAboveTransfers = useRef(0);

  return (
    <Page
      title={t`Result`}
      onBack={() => (save ? router.dismissTo(links.setup(bill?.id)) : router.dismiss())}
      headerActions={
        <>
          <Button label={t`Copy as text`} variant="ghost" compact onPress={() => send("copy")} />
          {photos.canShare && (
            <Button
              label={t`Share`}
              variant="ghost"
              compact
              busy={busyWith === "share"}
              onPress={() => send("share")}
            />
          )}
        </>
      }
    >
      <ScrollView ref={scrollView} contentContainerClassName="gap-4 px-4 pb-4">
        <TextBlock size="md">
          <View
            className="-mb-2 gap-2"
            onLayout={({ nativeEvent }) => {
              heightAboveTransfers.current = nativeEvent.layout.height;
            }}
          >
            <StorageNotice concerns={concerns} />
            {result.replacedBy && <Notice message={t`A later correction replaces this result.`} />}
            {standingBill && <OutOfDateNotice bill={standingBill} />}
            <Summary
              result={result}
              onShowTransfers={() =>
                scrollView.current?.scrollTo({ y: heightAboveTransfers.current })
              }
            />
            <OpenableTable result={result} />
          </View>
          <TransfersCard result={result} density="roomy" />
          <TextBlock size="sm">
            <PaymentsCard result={result} />
          </TextBlock>
          {standingBill && <Versions bill={standingBill} />}
          <DishTable calculation={result.calculation} firstCount={20} />
          <Text size="2xs" color="subtle">
            {footnoteOf(result.calculation)}
          </Text>
        </TextBlock>
      </ScrollView>
      <PageFooter>
        {wasSent && save && (
          <Notice
            message={t`Couldn't save this to History. Tap “Save calculation” to try again.`}
          />
        )}
        <PictureProblemNotice problem={problem} onShare={() => send("share")} />
        <WrapRow>
          {save ? (
            <Button
              label={t`Save calculation`}
              variant="outline"
              className="grow"
              onPress={() => whenComplete(() => save() && showSuccess(t`Saved to History`))}
            />
          ) : (
            bill && (
              <Button
                label={standingBill ? t`Payments` : t`Current version`}
                variant="outline"
                className="grow"
                onPress={() =>
                  router.navigate(
                    standingBill ? links.payments(bill.id) : links.saved(bill.standing.id),
                  )
                }
              />
            )
          )}
          <Button
            label={t`Save image`}
            busy={busyWith === "save"}
            className="grow"
            onPress={() => send("save")}
          />
        </WrapRow>
      </PageFooter>
      {sheet && <PictureSheet result={result} {...sheet} />}
    </Page>
  );
}
