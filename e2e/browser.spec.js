import { storeOfSpending } from "../test/party";
import { driverFor, expect, test } from "./support/app";

const CURRY = storeOfSpending({ Aki: 1000, Ben: null });

test("Back, Forward and reload follow the screens", async ({ page, app }) => {
  await app.open("/", CURRY);
  await app.tap(/Curry/);
  await app.tap(/Rice/);
  await page.goBack();
  await expect(app.text("Dish total")).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(app.field("Price paid")).toHaveValue("1000");
  await app.tap("Back");
  await app.tap("Back");
  await expect(app.button("Add dish")).toBeVisible();
});

test("a reloaded Result shows the same figures, and its setup is still behind it", async ({
  page,
  app,
}) => {
  await app.open("/calculate", CURRY);
  await app.tap(/Curry/, "checkbox");
  for (const name of ["Add everyone", "Raise ratio for Ben", "Calculate"]) await app.tap(name);
  await expect(app.transfers()).toHaveText(["Ben pays Aki ¥600"]);
  await page.reload();
  await expect(app.transfers()).toHaveText(["Ben pays Aki ¥600"]);
  await page.goBack();
  await expect(app.field("Ratio for Ben")).toHaveValue("1.5");
});

test("the browser's Back and reload ask before a changed form is lost", async ({ page, app }) => {
  await app.open("/", CURRY);
  for (const name of [/Curry/, "Add ingredient"]) await app.tap(name);
  await app.fill({ Ingredient: "Tofu" });
  for (const goBack of [() => page.goBack(), () => app.tap("Back")]) {
    await app.tap(/^Receipt/);
    await expect(page).toHaveURL(/receipt/);
    await goBack();
    await expect(page).toHaveURL(/ingredient/);
  }

  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  await page.evaluate(() => history.back());
  await app.tap("Keep editing");
  await expect(app.field("Ingredient")).toHaveValue("Tofu");
  await expect(page).toHaveURL(/ingredient/);

  await page.evaluate(() => history.back());
  await app.tap("Discard");
  await expect(app.text("Dish total")).toBeVisible();
  await expect(page).toHaveURL(/dish\?/);
});

async function expectSaveToFail(app) {
  await app.fill({ "Dish name": "Soup" });
  await app.tap("Save");
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await expect(app.field("Dish name")).toHaveValue("Soup");
}

test("a full store fails the save, and a retry works once there is room", async ({ page, app }) => {
  await app.open("/edit-dish", CURRY);
  await page.evaluate(() => {
    let filler = "";
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(size));
        filler += "x".repeat(size);
      } catch {
        // Too much: try half.
      }
    }
  });
  await expectSaveToFail(app);
  await expect(app.text(/^Storage is full\. Back up/)).toBeVisible();
  await expect(app.text(/^Storage is full/)).toHaveCSS("color", "rgb(255, 255, 255)");
  await page.evaluate(() => localStorage.removeItem("filler"));
  await app.tap("Save");
  await expect(app.text("No ingredients yet")).toBeVisible();
  expect(await app.stored("dishes")).toHaveLength(2);
});

test("a blocked store never reports success", async ({ page, app }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("Access is denied", "SecurityError");
      },
    });
  });
  await page.goto("/edit-dish");
  await expectSaveToFail(app);
});

for (const hearsOtherTab of [true, false]) {
  test(`two tabs keep each other's saves, ${hearsOtherTab ? "live" : "even when one is asleep"}`, async ({
    page,
    context,
    app,
  }) => {
    if (!hearsOtherTab) {
      await page.addInitScript(() =>
        addEventListener("storage", (event) => event.stopImmediatePropagation()),
      );
    }
    const other = driverFor(await context.newPage());
    await app.open("/ingredient?dishId=d0", CURRY);
    await other.open("/ingredient?dishId=d0");
    for (const [tab, name, count] of [
      [other, "Tofu", 2],
      [app, "Leek", 3],
    ]) {
      await tab.fill({ Ingredient: name, "Price paid": "100", Buyer: `${name} buyer` });
      await tab.tap("Save");
      await expect.poll(() => app.stored("ingredients")).toHaveLength(count);
    }
    for (const tab of [app, other]) {
      await expect(tab.button(/^Tofu buyer/)).toBeVisible();
      await expect(tab.button(/^Leek buyer/)).toBeVisible();
    }
  });
}

test("a toast stays between the notch and the content, and each failure shows one", async ({
  page,
  context,
  app,
}) => {
  const session = await context.newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47 } });
  await app.open("/edit-dish");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Write failed");
    };
  });
  await expectSaveToFail(app);
  const toast = page.locator("[data-sonner-toast][data-removed=false]");
  await expect.poll(async () => (await toast.boundingBox()).y).toBe(47 + 8);
  const { y, height } = await toast.boundingBox();
  expect(y + height).toBeLessThanOrEqual((await app.text("Dish name").boundingBox()).y);

  await page.waitForFunction(() => document.querySelector("[data-removed=true]"));
  await page.keyboard.press("Enter");
  await page.waitForTimeout(600);
  await expect(toast).toBeVisible({ timeout: 1000 });
});
