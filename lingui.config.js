const { formatter } = require("@lingui/format-po");

module.exports = {
  sourceLocale: "en",
  locales: ["en", "ja"],
  catalogs: [
    {
      path: "<rootDir>/packages/app/locales/{locale}",
      exclude: ["**/*.d.ts", "**/*.test.js"],
      include: ["<rootDir>/packages/app", "<rootDir>/packages/ui"],
    },
  ],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  orderBy: "origin",
  runtimeConfigModule: { i18n: ["@splitter/ui/src/text/i18n", "i18n"] },
};
