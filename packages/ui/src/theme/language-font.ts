import { Platform, type TextStyle } from "react-native";
import { i18n } from "../text/i18n";

/** An iPhone that is not set to Japanese would fall back to the Chinese forms of kanji. */
export function languageFont(): TextStyle {
  return Platform.OS === "ios" && i18n.locale === "ja" ? { fontFamily: "Hiragino Sans" } : {};
}
