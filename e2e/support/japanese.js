import { readFileSync } from "node:fs";
import { formatter } from "@lingui/format-po";

const entries = Object.values(
  formatter().parse(readFileSync("packages/app/locales/ja.po", "utf8"), {}),
);

/** Gives a message in the language, so that one script can drive both. */
export function translatorFor(language) {
  return (english, values = {}) => {
    const text =
      language === "ja" ? entries.find(({ message }) => message === english).translation : english;
    return text.replace(/\{(\w+)\}/g, (_, name) => values[name]);
  };
}

/** Runs in the page: every English word that can be seen or heard there. */
export function findEnglish() {
  const texts = [...document.querySelectorAll("#root *:not(style)")].flatMap((element) => [
    ...[...element.childNodes].map((node) => node.data),
    element.getAttribute("aria-label"),
    element.getAttribute("placeholder"),
  ]);
  return [document.title, ...texts].filter((text) => text && /[a-z]{3}/i.test(text));
}
