import { t } from "@lingui/core/macro";
import { links } from "@splitter/app/navigation/links";
import { AlertIcon, Button, EmptyState, Page } from "@splitter/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

type DeadEndProps = {
  pageTitle?: string;
  title: string;
  message: string;
  wayBack?: { label: string; onPress: () => void };
  children?: ReactNode;
};

/** A page for when there is nothing to show, with the way back. */
export function DeadEnd({ pageTitle, title, message, wayBack, children }: DeadEndProps): ReactNode {
  return (
    <Page title={pageTitle ?? t`Not found`}>
      <ScrollView contentContainerClassName="px-4">
        {children}
        <EmptyState icon={AlertIcon} title={title} message={message}>
          <Button
            label={t`Back to dishes`}
            onPress={() => router.dismissTo(links.dishes)}
            {...wayBack}
          />
        </EmptyState>
      </ScrollView>
    </Page>
  );
}
