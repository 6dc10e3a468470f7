import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import type { ReactNode } from "react";
import { FONT_FAMILY } from "./tokens";

const RULES: string = Object.entries({ 400: Inter_400Regular, 600: Inter_600SemiBold })
  .map(
    ([weight, url]) =>
      `@font-face{font-family:${FONT_FAMILY};font-weight:${weight};font-display:swap;src:url("${url}")}`,
  )
  .join("");

/** One family with real weights, so that fallback scripts such as Japanese turn bold too. */
export function FontFaces(): ReactNode {
  return <style>{RULES}</style>;
}
