import { t } from "@lingui/core/macro";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { links } from "@splitter/app/navigation/links";
import { FormScroll, Page } from "@splitter/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { CalculateFooter } from "./calculate-footer";
import { PaidSection } from "./paid-section";
import { ParticipantsSection } from "./participants-section";
import { RecentDishes } from "./recent-dishes";

export function CalculationSetupScreen(): ReactNode {
  return (
    <Page title={t`Calculation setup`} onBack={() => router.dismissTo(links.dishes)}>
      <FormScroll footer={<CalculateFooter />}>
        <StorageNotice />
        <RecentDishes />
        <PaidSection />
        <ParticipantsSection />
      </FormScroll>
    </Page>
  );
}
