import { FontFaces, ThemeScope } from "@splitter/ui";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

/** Light or dark, following the system. */
export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === "dark";
  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <ThemeScope scheme={isDark ? "dark" : "light"} className="flex-1 bg-background">
        <StatusBar style="auto" />
        <FontFaces />
        {children}
      </ThemeScope>
    </ThemeProvider>
  );
}
