import { party, partyAt100, storeOfSpending } from "../test/party";
import { expect, test } from "./support/app";

const CHIPS = { [3 / 4]: "¾", [1 / 2]: "½", [1 / 3]: "⅓", [1 / 4]: "¼" };

/** Types one receipt line with the fewest taps that the form allows. Unit labels are left out. */
async function enterRow(page, app, row, table) {
  const type = (text) => page.keyboard.type(String(text));
  await expect(app.field("Ingredient")).toBeFocused();
  await type(row.name);

  const usedBefore = table.used.get(row.name);
  table.used.set(row.name, (usedBefore ?? 0) + row.usedQty);
  if (usedBefore !== undefined) {
    await app.tap(new RegExp(`^${row.name}.* left from`));
    await expect(app.field("Amount used")).toHaveValue(String(row.purchasedQty - usedBefore));
    await expect
      .poll(() =>
        app.field("Amount used").evaluate((input) => input.selectionEnd - input.selectionStart),
      )
      .toBe(1);
    await type(row.usedQty);
    table.buyer = row.buyer;
    return;
  }

  await app.pressNext();
  await type(row.priceYen);
  if (row.purchasedQty !== 1) {
    await app.pressNext();
    await type(row.purchasedQty);
  }
  const chip = CHIPS[row.usedQty / row.purchasedQty];
  if (chip) await app.tap(chip, "radio");
  else if (row.usedQty !== row.purchasedQty) {
    await app.pressNext();
    await type(row.usedQty);
  }

  if (row.buyer === table.buyer) return;
  if (table.roster.has(row.buyer)) await app.choose("Choose the buyer", row.buyer);
  else {
    await app.tap(table.roster.size > 0 ? "Or type a name" : "Buyer", "textbox");
    await type(row.buyer);
  }
  table.roster.add(row.buyer);
  table.buyer = row.buyer;
}

async function enterParty(page, app, roster) {
  const table = { used: new Map(), roster: new Set(roster) };
  for (const dish of party.dishes) {
    await app.tap("Add dish");
    await expect(app.field("Dish name")).toBeFocused();
    await page.keyboard.type(dish.name);
    await app.tap("Save");
    await app.tap("Add ingredient");
    for (const row of dish.ingredients) {
      await enterRow(page, app, row, table);
      const isLast = row === dish.ingredients.at(-1);
      await app.tap(isLast ? "Save" : "Save and add another");
      await expect(
        app.text(isLast ? "Dish total" : new RegExp(`^Added ${row.name}`)),
      ).toBeVisible();
    }
    await app.tap("Back");
  }
}

test.beforeEach(({ page }) => page.clock.setSystemTime("2026-03-14T12:00:00"));

test("the party, typed in, settles at ¥100, is saved, and survives a restart", async ({
  page,
  app,
}) => {
  const names = party.people.map(({ name }) => name);
  await app.open();
  await app.tap("Participants");
  for (const name of names) {
    await app.fill({ Name: name });
    await app.tap("Add");
  }
  await app.tap("Back");
  await enterParty(page, app, names);

  await app.tap("Calculate");
  await app.tap(/Mar 14, 2026/, "checkbox");
  await app.tap("Add everyone");
  for (const { name, ratio } of party.people)
    if (ratio === 0.5) await app.tap(`Lower ratio for ${name}`);
  await app.choose("Rounding unit", "¥100");
  await app.tap("Calculate");
  await app.tap("Save calculation");

  await page.goto("/");
  await app.tap("History");
  await app.tap(/¥11,006/);
  const yen = (amount) => `¥${Math.round(Math.abs(amount)).toLocaleString("en")}`;
  await expect(app.transfers()).toHaveText(
    partyAt100.transfers.map(
      ({ fromId, toId, amountYen }) => `${fromId} pays ${toId} ${yen(amountYen)}`,
    ),
  );
  await expect(page.getByTestId("person")).toHaveText(
    partyAt100.lines.map(
      ({ participantId, balanceYen, paidYen, shareYen }) =>
        new RegExp(
          `^${participantId}${balanceYen > 0 ? "receives" : "pays"} ${yen(balanceYen)}.*Paid ${yen(paidYen)}Fair share ${yen(shareYen)}`,
        ),
    ),
  );
});

test("the party's 34 rows take 160 taps or fewer, from an empty app", async ({ page, app }) => {
  await app.open();
  await enterParty(page, app, []);
  console.log(`The party took ${app.taps} taps`);
  expect(app.taps).toBeLessThanOrEqual(160);

  const roster = await app.stored("participants");
  const rows = (await app.stored("ingredients")).map((row) => ({
    ...row,
    buyer: roster.find(({ id }) => id === row.buyerId).name,
  }));
  expect(rows).toMatchObject(
    party.dishes.flatMap(({ ingredients }) => ingredients.map(({ unit, ...row }) => row)),
  );
});

test("a fully used item from the same buyer takes name, price and 2 taps", async ({
  page,
  app,
}) => {
  await app.open("/ingredient?dishId=d0", storeOfSpending({ Aki: 100 }));
  for (const [name, price] of [
    ["Tofu", "98"],
    ["Leek", "158"],
  ]) {
    app.taps = 0;
    await enterRow(
      page,
      app,
      { name, priceYen: price, purchasedQty: 1, usedQty: 1 },
      { used: new Map() },
    );
    await app.tap("Save and add another");
    await expect(app.text(`Added ${name}, ¥${price}`)).toBeVisible();
    expect(app.taps).toBe(2);
  }
  expect((await app.stored("ingredients")).map(({ buyerId }) => buyerId)).toEqual([
    "p0",
    "p0",
    "p0",
  ]);
});
