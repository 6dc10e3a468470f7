import { sampleStore } from "../test/sample-store";
import { expect, test } from "./support/app";

test("500 dishes of 50 rows, cut short, are backed up and restored into an empty app", async ({
  page,
  app,
}) => {
  const store = sampleStore({ dishCount: 500, rowsPerDish: 50, peopleCount: 30 });
  await app.open("/settings", {
    ...store,
    ingredients: JSON.stringify(store.ingredients).slice(0, -40),
  });
  const wasBusy = page.waitForFunction(() => document.querySelector("[aria-busy=true]"));
  const backup = await app.download("Back up");
  await wasBusy;
  expect(backup.suggestedFilename()).toMatch(/^cost-splitter-backup-\d{4}-\d\d-\d\d\.json$/);

  await page.evaluate(() => localStorage.clear());
  await app.open();
  await app.pickFile("Restore a backup", await backup.path());
  await expect(page.getByRole("alertdialog")).toContainText("500 dishes · 24,999 ingredients");
  await app.tap("Restore");
  await expect(app.text("Backup restored")).toBeVisible();
  await page.reload();
  await expect(app.button(/^Dish 500/)).toContainText("49 ingredients");
  await expect(app.text(new RegExp(`^${store.ingredients.at(-1).name} · Dish 500`))).toBeVisible();
});
