import "../global.css";
import { AppProviders } from "@splitter/app/provider";
import { FreshScreen } from "@splitter/app/provider/fresh-screen";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

export { CrashScreen as ErrorBoundary } from "@splitter/app/features/crash/screen";

// A direct link still has the Dish list beneath it.
export const unstable_settings = { anchor: "index" };

export default function AppLayout(): ReactNode {
  return (
    <AppProviders>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <FreshScreen>{children}</FreshScreen>}
      />
    </AppProviders>
  );
}
