import { t } from "@lingui/core/macro";
import { I18nProvider } from "@lingui/react";
import { languageChoiceAtom } from "@splitter/app/atoms/settings";
import { messages as en } from "@splitter/app/locales/en.po";
import { messages as ja } from "@splitter/app/locales/ja.po";
import { LANGUAGES } from "@splitter/core";
import { i18n } from "@splitter/ui";
import { useLocales } from "expo-localization";
import { useAtomValue } from "jotai";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { labelPage } from "./page-label";

type Children = { children: ReactNode };

i18n.load({ en, ja });
i18n.activate("en");

/** The language chosen in Settings, or else the first of the phone's that the app speaks. */
export function LanguageProvider({ children }: Children): ReactNode {
  const [preferred = "en"] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  const language = useAtomValue(languageChoiceAtom) ?? preferred;

  // Before the first screen is drawn, so that it is drawn once.
  useState(() => i18n.activate(language));
  useLayoutEffect(() => {
    i18n.activate(language);
    labelPage(language, t`Cooking Party Cost Splitter`);
  }, [language]);

  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
