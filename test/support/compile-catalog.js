// A Jest transform that compiles a message catalog, as Metro does.
exports.process = (source) => {
  const { compileMessage } = require("@lingui/message-utils/compileMessage");
  const catalog = require("@lingui/format-po").formatter().parse(source, {});
  const messages = Object.entries(catalog).map(([id, { translation }]) => [
    id,
    compileMessage(translation),
  ]);
  return { code: `exports.messages = ${JSON.stringify(Object.fromEntries(messages))};` };
};
