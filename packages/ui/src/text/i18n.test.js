import { i18n } from "./i18n";
import { isolate } from "./isolate";

const apart = (text) => `\u200e\u2068${text}\u200b\u2069`;

i18n.loadAndActivate({ locale: "en", messages: { pays: [["payer"], " pays ", ["receiver"]] } });

test.each([
  ["Aki", "Aki"],
  ["أحمد", apart("أحمد")],
  ["דנה 2", apart("דנה 2")],
  ["\u200fAki", "Aki"],
  ["Aki\u202e", "Aki"],
  ["\u2069\u2067أحمد", apart("أحمد")],
  ["\\u0041 \\x41 {receiver} $&", "\\u0041 \\x41 {receiver} $&"],
])("%j stands in a sentence as %j", (name, shown) => {
  expect(i18n._("pays", { payer: name, receiver: name })).toBe(`${shown} pays ${shown}`);
});

test("a list of names that are set apart stays as it is", () => {
  const list = ["أحمد", "Aki", "سارة"].map(isolate).join(", ");
  expect(isolate(list)).toBe(list);
});
