import AxeBuilder from "@axe-core/playwright";
import { partyStore, setUp } from "../test/party";
import { expect, test } from "./support/app";
import { findClipped } from "./support/clipping";
import { hardStore } from "./support/hard-names";
import { tour } from "./support/tour";

/** Each state's picture is kept in .out/browser, to be looked at. */
function photographer(page) {
  let count = 10;
  return async () => {
    await page.waitForTimeout(200);
    count += 1;
    await page.screenshot({ path: test.info().outputPath(`${count}.png`), scale: "css" });
  };
}

async function shrinkScreen(page, textSize) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript((size) => {
    document.addEventListener("readystatechange", () =>
      document.documentElement.style.setProperty("font-size", size),
    );
  }, textSize);
}

for (const language of ["en", "ja"]) {
  test.describe(language, () => {
    test.use({ locale: language });

    for (const colorScheme of ["light", "dark"]) {
      test(`${colorScheme}: axe finds nothing, and every target fits a thumb`, async ({
        page,
        app,
      }) => {
        test.slow();
        await page.emulateMedia({ colorScheme });
        const photograph = photographer(page);
        await tour({ page, app, store: partyStore, language }, async (state) => {
          await expect(page.locator("#root :active")).toHaveCount(0);
          await photograph();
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
      test(`${textSize} text at 320 px: the longest names and amounts are not clipped`, async ({
        page,
        app,
      }) => {
        test.slow();
        await shrinkScreen(page, textSize);
        const photograph = photographer(page);
        await tour({ page, app, store: hardStore(4), language }, async (state) => {
          await photograph();
          expect.soft(await page.locator("#root").evaluate(findClipped), state).toEqual([]);
        });
      });
    }
  });
}

test("page titles and totals grow with the text size", async ({ page, app }) => {
  await app.open("/dish?id=d0", partyStore);
  const parts = [page.getByRole("heading", { level: 1 }), app.text("¥1,649")];
  const sizes = () =>
    Promise.all(
      parts.map((part) =>
        part.evaluate((text) => Number.parseFloat(getComputedStyle(text).fontSize)),
      ),
    );
  const before = await sizes();
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  for (const [index, size] of (await sizes()).entries())
    expect(size).toBeGreaterThan(before[index] * 1.3);
});

test("when Save is disabled the reason is in view, on a small screen with large text", async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open("/ingredient?id=i0-3", partyStore);
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await app.fill({ "Amount bought": "2" });
  await app.field("Buyer").focus();
  await expect(app.button("Save")).toBeDisabled();
  await expect(app.text("Correct “Amount used” to save.")).toBeInViewport({
    ratio: 0.99,
  });
});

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

test("a dialog's buttons stay in view, however long its text", async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open("/dish?id=d0", hardStore(4));
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await app.tap("Delete dish");
  for (const name of ["Cancel", "Delete"])
    await expect(app.button(name)).toBeInViewport({ ratio: 0.99 });
});

test("at 200% text, Add dish, the rounding unit and Restore's warning are all in view", async ({
  page,
  app,
}) => {
  await shrinkScreen(page, "200%");
  await app.open();
  await expect(app.button("Add dish")).toBeInViewport({ ratio: 1 });

  await app.open("/calculate", setUp(partyStore, 1000));
  // Its longest choice is about seven ems wide, beside the arrow.
  expect((await page.getByRole("combobox").boundingBox()).width).toBeGreaterThan(7 * 32 + 48);

  await app.open("/settings");
  await app.pickFile("Restore", await (await app.download("Back up")).path());
  await expect(app.text("It replaces everything on this device.")).toBeInViewport({ ratio: 1 });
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
  await expect(app.field("Buyer")).toBeFocused();
  await page.keyboard.type("A\nRice\n2000");
  await press(page.getByRole("radio", { name: "½" }), "Space");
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
  const buyer = app.field("Buyer");
  await expectMarked(buyer, "Say who bought it", () =>
    app.choose("Choose the buyer", "Emma Carter"),
  );
  await expectMarked(app.field("Price paid"), /price/i, () => app.fill({ "Price paid": "100" }));
});
