import { partySetUp, storeOf } from "../test/party";
import { expect, test } from "./support/app";

const FIELDS = [
  ["/ingredient?id=i1-0", "Buyer", "Zoe"],
  ["/ingredient?id=i1-0", "Price paid", "1980"],
  ["/calculate", "Ratio for Emma Carter", "2.5"],
];

test.beforeEach(({ page }) => page.clock.install());

/** As in a busy browser, the timers that `act` starts fire only after the first key. */
async function typeStraightAfter(page, act, text) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await act();
  await page.keyboard.type(text[0]);
  await page.clock.runFor(100);
  await page.keyboard.type(text.slice(1));
  await page.clock.resume();
}

for (const way of ["tap", "click", "focus"]) {
  test(`typing straight after a ${way} replaces the text, and loses no key`, async ({
    page,
    app,
  }) => {
    for (const [link, label, text] of FIELDS) {
      await app.open(link, partySetUp);
      const field = app.field(label);
      await expect(field).not.toHaveValue("");
      await typeStraightAfter(page, () => field[way](), text);
      await expect(field).toHaveValue(text);

      // An input that was left untyped remembers its selection.
      for (const step of ["blur", "focus", "blur"]) await field[step]();
      await typeStraightAfter(page, () => field[way](), "15");
      await expect(field).toHaveValue("15");
    }
  });
}

test("a second click places the caret", async ({ page, app }) => {
  await app.open("/ingredient?id=i1-0", partySetUp);
  await app.field("Price paid").click();
  await typeStraightAfter(page, () => app.field("Price paid").click(), "+2");
  await expect(app.field("Price paid")).toHaveValue("214+2");
});

test("typing straight after a dialog goes to the field that its answer leads to", async ({
  page,
  app,
}) => {
  const dishes = [
    { name: "Curry", ingredients: [{ name: "Tofu", buyer: "Aki", priceYen: 98 }] },
    { name: "Soup" },
  ];
  await app.open("/ingredient?dishId=d1", storeOf(["Aki"], dishes));
  await app.fill({ "Price paid": "120", Ingredient: "Tofu" });
  await typeStraightAfter(page, () => app.tap(/^Tofu/), "0.5");
  await expect(app.field("Amount used")).toHaveValue("0.5");

  await app.tap("Save and add another");
  await typeStraightAfter(page, () => app.tap("Share the purchase"), "Leek");
  await expect(app.field("Ingredient")).toHaveValue("Leek");
});
