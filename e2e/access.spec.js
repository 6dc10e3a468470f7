import AxeBuilder from "@axe-core/playwright";
import { partyStore, resultPath } from "../test/party";
import { sampleStore } from "../test/sample-store";
import { expect, test } from "./support/app";
import { findClipped } from "./support/clipping";
import { hardStore } from "./support/hard-names";

/** Visits every screen, in its empty, full, error and dialog states. */
async function tour(page, app, store, inspect) {
  const taps = async (...names) => {
    for (const name of names) await app.button(name).first().tap();
  };
  const [firstPerson] = store.participants;

  for (const link of ["/", "/participants", "/history", "/edit-dish", "/dish?id=gone"]) {
    await app.open(link);
    await inspect(`empty ${link}`);
  }
  for (const link of ["/", "/dish?id=d0", "/ingredient?id=i0-1", "/participants"]) {
    await app.open(link, store);
    await inspect(link);
  }
  await taps(`Rename ${firstPerson.name}`);
  await inspect("rename");
  await taps(`Delete ${firstPerson.name}`);
  await inspect("dialog");

  await app.open("/ingredient?dishId=d1");
  await app.fill({ Ingredient: store.ingredients[0].name.slice(0, 2), "Price paid": "" });
  await app.field("Ingredient").press("Backspace");
  await inspect("suggestions");
  await app.fill({ "Price paid": "9,000,000" });
  await app.tap("+10%", "radio");
  await inspect("tax");
  await app.fill({ Ingredient: "", "Amount used": "2" });
  await expect(app.button("Save")).toBeDisabled();
  await inspect("errors");
  await taps("Back");
  await inspect("discard");
  await taps("Discard");

  await app.open("/calculate");
  await app.tap(/Mar 14, 2026/, "checkbox");
  await taps(`Add ${store.participants[1].name}`);
  await inspect("setup");

  await app.open(resultPath(store, 100));
  await page.getByTestId("person").first().getByRole("button").tap();
  await inspect("result");
  await taps("Save calculation");
  await app.open("/history");
  await inspect("history");
  await taps(/¥/);
  await inspect("saved");

  await app.open("/", {
    ...sampleStore({ dishCount: 40, rowsPerDish: 2, peopleCount: 3 }),
    settings: 5,
  });
  await inspect("search and notice");
  await taps("Calculate", /^Show all/);
  await inspect("all dishes");
}

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds nothing, and every target fits a thumb, in ${colorScheme}`, async ({
    page,
    app,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tour(page, app, partyStore, async (state) => {
      await expect(page.locator("#root :active")).toHaveCount(0);
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => [id, nodes[0].html, nodes[0].failureSummary]),
          state,
        )
        .toEqual([]);

      const tooSmall = await page
        .locator("button, input, select, [role=radio], [role=checkbox]")
        .filter({ visible: true })
        .evaluateAll((controls) =>
          controls
            .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
            .map(({ outerHTML }) => outerHTML),
        );
      expect.soft(tooSmall, state).toEqual([]);
    });
  });
}

for (const textSize of ["100%", "200%"]) {
  test(`the longest names and amounts are not clipped at 320 px and ${textSize} text`, async ({
    page,
    app,
  }, info) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 568 });
    await page.addInitScript((size) => {
      addEventListener("DOMContentLoaded", () =>
        document.documentElement.style.setProperty("font-size", size),
      );
    }, textSize);
    let count = 0;
    await tour(page, app, hardStore(4), async (state) => {
      count += 1;
      await page.screenshot({ path: info.outputPath(`${String(count).padStart(2, "0")}.png`) });
      expect.soft(await page.locator("#root").evaluate(findClipped), state).toEqual([]);
    });
  });
}

test("at 200% text the preview leaves the field, the cost and Save in view", async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open("/ingredient?id=i0-1", hardStore(4));
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await app.field("Price paid").focus();
  for (const part of [app.field("Price paid"), app.text("¥9,999,994"), app.button("Save")]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});

test("a party is recorded, settled and deleted by keyboard alone", async ({ page, app }) => {
  async function press(control, key = "Enter") {
    await control.waitFor();
    for (let tabs = 0; tabs < 40; tabs += 1) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press("Tab");
    }
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  }

  await app.open();
  await press(app.button("Add dish"));
  await expect(app.field("Dish name")).toBeFocused();
  await page.keyboard.type("Curry\n");
  await press(app.button("Add ingredient"));
  await expect(app.field("Ingredient")).toBeFocused();
  await page.keyboard.type("Rice\n2000");
  await press(page.getByRole("radio", { name: "½" }), "Space");
  await press(app.field("Buyer"), "A");
  await press(app.button("Save"), "Space");
  await expect(app.text("Dish total")).toBeVisible();
  await press(app.button("Back"));
  await press(app.button("Calculate"));
  await press(page.getByRole("checkbox", { name: /Curry/ }), "Space");
  await press(app.field("Add someone new"), "B");
  await page.keyboard.press("Enter");
  await press(app.button("Raise ratio for B"));
  await press(page.getByRole("combobox"), "ArrowDown");
  await press(app.button("Calculate"));
  await expect(app.transfers()).toHaveText(["B pays A ¥600"]);

  for (const name of ["Back", "Back", /Curry/, "Delete dish"]) await press(app.button(name));
  await expect(app.button("Cancel")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(app.button("Delete dish")).toBeFocused();
  for (const name of ["Delete dish", "Delete"]) await press(app.button(name));
  await expect(app.text("No dishes yet")).toBeVisible();
});

test("every kind of control is marked invalid and described by its error, until put right", async ({
  page,
  app,
}) => {
  async function expectMarked(control, message, putRight) {
    await expect(control).toHaveAttribute("aria-invalid", "true");
    await expect(control).toHaveAccessibleDescription(message);
    await putRight();
    await expect(control).toHaveAttribute("aria-invalid", "false");
    await expect(control).toHaveAccessibleDescription("");
  }

  await app.open("/calculate", partyStore);
  await app.tap("Add everyone");
  const ratio = app.field("Ratio for Emma Carter");
  await ratio.fill("abc");
  await expectMarked(ratio, "Use a ratio from 0 to 99, in steps of 0.5", () => ratio.fill("2"));

  await app.open("/edit-dish");
  await app.fill({ "Dish name": "Soup", Date: "" });
  await expectMarked(app.field("Date"), "Choose a date", () => app.fill({ Date: "2026-03-14" }));

  await app.open("/ingredient?dishId=d0", { ingredients: [] });
  await app.tap("Save");
  const buyer = page.getByRole("combobox", { name: "Buyer" });
  await expectMarked(buyer, "Say who bought it", () =>
    app.choose("Choose the buyer", "Emma Carter"),
  );
  await expectMarked(app.field("Price paid"), /price/i, () => app.fill({ "Price paid": "100" }));
});
