import { t } from "@lingui/core/macro";
import { languageChoiceAtom, saveSettingsAtom } from "@splitter/app/atoms/settings";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { links } from "@splitter/app/navigation/links";
import { LANGUAGES } from "@splitter/core";
import { Page, Select } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { BackupCard } from "./backup-card";

export function SettingsScreen(): ReactNode {
  const choice = useAtomValue(languageChoiceAtom);
  const saveSettings = useSetAtom(saveSettingsAtom);
  return (
    <Page title={t`Settings`} onBack={() => router.dismissTo(links.dishes)}>
      <ScrollView contentContainerClassName="gap-6 px-4 pt-2 pb-4">
        <Select
          label={t`Language`}
          // Each language goes by its own name, so that anyone can find theirs.
          choices={[
            { value: "device", label: t`Automatic` },
            { value: "en", label: "English" },
            { value: "ja", label: "日本語" },
          ]}
          value={choice ?? "device"}
          onChange={(value) =>
            trySaving(() => saveSettings({ language: LANGUAGES.find((known) => known === value) }))
          }
        />
        <BackupCard />
      </ScrollView>
    </Page>
  );
}
