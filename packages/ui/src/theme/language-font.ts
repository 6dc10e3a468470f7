import { Platform, type TextStyle } from "react-native";
import { i18n } from "../text/i18n";

/** iOS centres text in its line only if the font fits, and otherwise cuts its top off. */
const ROOMY_LINE_EMS = 1.5;

/** An iPhone that is not set to Japanese would fall back to the Chinese forms of kanji. */
export function languageFont(fontSize?: number): TextStyle {
  if (Platform.OS !== "ios" || i18n.locale !== "ja") return {};
  return {
    fontFamily: "Hiragino Sans",
    ...(fontSize && { lineHeight: fontSize * ROOMY_LINE_EMS }),
  };
}
