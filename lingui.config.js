const { formatter } = require("@lingui/format-po");

module.exports = {
  sourceLocale: "en",
  locales: ["en", "ja"],
  catalogs: [
    {
      path: "<rootDir>/packages/app/locales/{locale}",
      include: ["<rootDir>/packages/app", "<rootDir>/packages/ui"],
    },
  ],
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
};
