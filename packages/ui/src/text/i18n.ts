// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { I18n, type MessageDescriptor, type MessageOptions } from "@lingui/core";
import { isolate } from "./isolate";

type Values = MessageDescriptor["values"];

function asPlainText(value: unknown): unknown {
  // Lingui decodes escapes such as \u0041 once the values are in, so a backslash goes in as one.
  return typeof value === "string" ? isolate(value).replace(/\\/g, "\\x5c") : value;
}

class IsolatingI18n extends I18n {
  override _(
    message: MessageDescriptor | string,
    values?: Values,
    options?: MessageOptions,
  ): string {
    const full = typeof message === "string" ? { ...options, id: message, values } : message;
    const plain = Object.entries(full.values ?? {}).map(([name, value]) => [
      name,
      asPlainText(value),
    ]);
    return super._(full.id, Object.fromEntries(plain), full);
  }
}

/** Every `t` and `<Trans>` goes through this, as lingui.config.js says, so no caller can forget. */
export const i18n: I18n = new IsolatingI18n({});
