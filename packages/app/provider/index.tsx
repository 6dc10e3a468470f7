import { PromptHost } from "@splitter/ui";
import type { ReactNode } from "react";
import { Appearance } from "./appearance";
import { StoreHost } from "./store";
import { ToastHost } from "./toasts";

/** The safe area's provider is not here: expo-router puts one above every layout. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <StoreHost>
      <Appearance>
        <ToastHost>
          <PromptHost>{children}</PromptHost>
        </ToastHost>
      </Appearance>
    </StoreHost>
  );
}
