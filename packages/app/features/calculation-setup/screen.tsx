import { t } from "@lingui/core/macro";
import { startOverAtom } from "@splitter/app/atoms/draft-actions";
import { concernsOfDraft } from "@splitter/app/atoms/stored/damage";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { idsOf } from "@splitter/core";
import { Button, Caption, FormScroll, Page, useLargeText, usePrompt } from "@splitter/ui";
import { router } from "expo-router";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { CalculateFooter } from "./calculate-footer";
import { DraftScope, useDraft, useSubtitle } from "./draft-scope";
import { ParticipantsSection } from "./participants-section";
import { PaymentsSection } from "./payments-section";
import { RecentDishes } from "./recent-dishes";

export function CalculationSetupScreen(): ReactNode {
  return (
    <DraftScope>
      <SetupPage />
    </DraftScope>
  );
}

function SetupPage(): ReactNode {
  // What stands in "Add someone new". Calculate looks at it, so that nobody is forgotten there.
  const [newNameAtom] = useState(() => atom(""));
  const subtitle = useSubtitle();
  // It then scrolls with the form, which the header would leave no room.
  const isLarge = useLargeText();
  return (
    <Page
      title={t`Calculation setup`}
      subtitle={isLarge ? undefined : subtitle}
      onBack={() => router.dismiss()}
      headerActions={<StartOverButton />}
    >
      <FormScroll footer={<CalculateFooter newNameAtom={newNameAtom} />}>
        {isLarge && subtitle && <Caption isLimited>{subtitle}</Caption>}
        <DraftNotice />
        <PaymentsSection />
        <RecentDishes />
        <ParticipantsSection newNameAtom={newNameAtom} />
      </FormScroll>
    </Page>
  );
}

function DraftNotice(): ReactNode {
  const { dishes, bill } = useAtomValue(useDraft().dataAtom);
  const concerns = concernsOfDraft(idsOf(dishes), bill?.standing);
  return <StorageNotice concerns={{ ...concerns, participants: true, settings: true }} />;
}

function StartOverButton(): ReactNode {
  const which = useDraft();
  const isChanged = useDerived((get) => get(which.changedDraftAtom) !== undefined);
  const startOver = useSetAtom(startOverAtom);
  const ask = usePrompt();
  const onPress = (): boolean => trySaving(() => startOver(which));
  return (
    <Button
      label={t`Start over`}
      variant="ghost"
      compact
      disabled={!isChanged}
      onPress={() =>
        ask({
          title: t`Discard the current setup?`,
          message: which.billId
            ? t`Its ticks, people and ratios go back to how the bill was saved. Payments stay.`
            : t`Its ticks, people and ratios are not in a saved bill.`,
          answers: [{ label: t`Discard`, variant: "destructive", onPress }],
        })
      }
    />
  );
}
