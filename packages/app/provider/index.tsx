// Loaded with the layout, so that it hears the browser's Back before the router does.
import "@splitter/app/navigation/browser-leave-guard";
import { DoubleTapGuard, KeyboardProvider, PromptHost } from "@splitter/ui";
import type { ReactNode } from "react";
import { Appearance } from "./appearance";
import { LanguageProvider } from "./language";
import { useStoredData } from "./store";
import { ToastHost } from "./toasts";

/**
 * expo-router puts the safe area's provider above every layout. Atoms live in Jotai's default
 * store, which outlasts the remounting of a layout.
 */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  useStoredData();
  return (
    <LanguageProvider>
      <Appearance>
        <ToastHost>
          <KeyboardProvider>
            <DoubleTapGuard>
              <PromptHost>{children}</PromptHost>
            </DoubleTapGuard>
          </KeyboardProvider>
        </ToastHost>
      </Appearance>
    </LanguageProvider>
  );
}
