const { withMainApplication } = require("expo/config-plugins");

const ADD_JAPANESE = `android.os.LocaleList.setDefault(android.os.LocaleList.forLanguageTags(
      android.os.LocaleList.getDefault().toLanguageTags().split(",").plus("en-US").plus("ja-JP").distinct().joinToString(",")))`;

/**
 * Android draws kanji in their Chinese forms unless Japanese is among the process's locales. The
 * system resets those at each change of configuration. The app takes its language from the same
 * list, so English goes first, or a phone set to French would open in Japanese.
 */
module.exports = function withJapaneseGlyphs(config) {
  return withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(ADD_JAPANESE)) return mod;
    mod.modResults.contents = contents.replace(
      /super\.(onCreate|onConfigurationChanged)\(\w*\)/g,
      `$&\n    ${ADD_JAPANESE}`,
    );
    return mod;
  });
};
