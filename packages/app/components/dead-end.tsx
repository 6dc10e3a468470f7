import { links } from "@splitter/app/navigation/links";
import { AlertIcon, Button, EmptyState, Page } from "@splitter/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

type DeadEndProps = {
  pageTitle?: string;
  title: string;
  message?: string;
  wayBack?: { label: string; onPress: () => void };
};

/** A page for when there is nothing to show, with the way back. */
export function DeadEnd({
  pageTitle = "Not found",
  title,
  message = "It may have been deleted.",
  wayBack = { label: "Back to dishes", onPress: () => router.dismissTo(links.dishes) },
}: DeadEndProps): ReactNode {
  return (
    <Page title={pageTitle}>
      <ScrollView>
        <EmptyState icon={AlertIcon} title={title} message={message}>
          <Button {...wayBack} />
        </EmptyState>
      </ScrollView>
    </Page>
  );
}
