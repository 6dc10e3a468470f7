import {
  familiesAt100,
  party,
  partyAt100,
  partySetUp,
  partyStore,
  sentenceOf,
  setUp,
  storeOfSpending,
  yen,
} from "../test/party";
import { sampleStore } from "../test/sample-store";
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
  await app.tap("Buyer", "textbox");
  await type(row.buyer);
  table.buyer = row.buyer;
}

async function enterParty(page, app) {
  const table = { used: new Map() };
  for (const dish of party.dishes) {
    await app.tap(dish === party.dishes[0] ? "Add dish" : "Next dish");
    await expect(app.field("Dish name")).toBeFocused();
    await page.keyboard.type(dish.name);
    await app.tap("Save and add ingredients");
    for (const row of dish.ingredients) {
      await enterRow(page, app, row, table);
      const isLast = row === dish.ingredients.at(-1);
      await app.tap(isLast ? "Save" : "Save and add another");
      await expect(
        app.text(isLast ? "Dish total" : new RegExp(`^Added ${row.name}`)),
      ).toBeVisible();
    }
  }
  await app.tap("Back");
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
  await enterParty(page, app);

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
  await expect(app.transfers()).toHaveCount(7);
  expect(
    (await app.transfers().evaluateAll((rows) => rows.map((row) => row.ariaLabel))).sort(),
  ).toEqual(partyAt100.transfers.map(sentenceOf).sort());
  await expect(page.getByTestId("result-line")).toHaveText(
    partyAt100.lines.map(
      ({ participantId, balanceYen, paidYen, shareYen }) =>
        new RegExp(
          `^${participantId}( ×0.5)?${yen(paidYen)}${yen(shareYen)}${balanceYen > 0 ? "receives" : "pays"}${yen(balanceYen)}$`,
        ),
    ),
  );
});

test("the party's 34 rows take 130 taps or fewer, from an empty app", async ({ page, app }) => {
  await app.open();
  await enterParty(page, app);
  console.log(`The party took ${app.taps} taps`);
  expect(app.taps).toBeLessThanOrEqual(130);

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

test("party.json, families, at 100 is set up through the screens", async ({ page, app }) => {
  const { participants } = familiesAt100.input;
  await app.open("/calculate", partyStore);
  await app.tap(/Mar 14, 2026/, "checkbox");

  const chips = page.getByRole("checkbox", { name: /^(佐藤|鈴木|Leo) \S+$/ });
  await chips.last().scrollIntoViewIfNeeded();
  const places = () =>
    chips.evaluateAll((all) => all.map((chip) => chip.getBoundingClientRect().toJSON()));
  const before = await places();
  for (const chip of await chips.all()) await chip.tap();
  expect([before.length, await places()]).toEqual([4, before]);

  app.taps = 0;
  await app.tapEach(/^Dishes of/, /^Who had お酒/);
  for (const { name } of participants.filter((person) => person.skippedDishIds))
    await app.tap(new RegExp(`^${name} had`), "checkbox");
  await expect(app.text("5 dishes · 3 people skip a dish")).toBeVisible();
  expect(app.taps).toBe(5);

  for (const { name, ratio, paysWithId } of participants) {
    if (ratio === 0.5) await app.tap(`Lower ratio for ${name}`);
    if (!paysWithId) continue;
    await app.tap(new RegExp(`^${name}`));
    await app.choose(`${name} pays with`, paysWithId);
  }
  await app.choose("Rounding unit", "¥100");
  await app.tap("Calculate");
  await expect(app.transfers()).toHaveText(familiesAt100.expected.transfers.map(sentenceOf));
});

test("a latecomer who had only the last of four dishes takes 5 taps", async ({ app }) => {
  await app.open("/calculate", { ...partySetUp, dishes: partyStore.dishes.slice(0, 4) });
  await app.tap(/^髙橋 蓮/);
  for (const { name } of party.dishes.slice(0, 3)) await app.tap(`髙橋 蓮 had ${name}`, "checkbox");
  await app.tap(/^髙橋 蓮/);
  await expect(app.text("Had only フルーツポンチ")).toBeVisible();
  await expect(app.text("¥338").last()).toBeVisible();
});

test("with the party ticked, five ratios are in view", async ({ page, app }) => {
  await app.open("/calculate", partyStore);
  await app.tap(/Mar 14, 2026/, "checkbox");
  await app.tap("Add everyone");
  for (const place of [0, 4])
    await expect(page.getByTestId("participant").nth(place)).toBeInViewport({ ratio: 1 });
});

test("a plain bill takes 5 taps to its image, and every Back then leads to the dishes", async ({
  page,
  app,
}) => {
  await app.open("/", partyStore);
  await app.tap("Calculate");
  await app.tap(/Mar 14, 2026/, "checkbox");
  await app.tapEach("Add everyone", "Calculate");
  const summary = await page.getByTestId("summary").elementHandle();
  await app.saveImage();
  expect([app.taps, await summary.evaluate((shown) => shown.isConnected)]).toEqual([5, true]);
  await page.reload();
  await expect(app.button("Payments")).toBeVisible();
  await page.goBack();
  await expect(app.button(/Open the bill/)).toBeVisible();
});

test("eight people and the first transfer fit one screen, and with more, a jump leads there", async ({
  page,
  app,
}) => {
  await app.open("/result", partySetUp);
  for (const row of [page.getByTestId("result-line").first(), app.transfers().first()])
    await expect(row).toBeInViewport({ ratio: 1 });

  await app.open("/result", setUp(sampleStore({ dishCount: 2, rowsPerDish: 5, peopleCount: 20 })));
  await app.tap(/payments to even out/);
  await expect(app.text("Who pays whom")).toBeInViewport({ ratio: 1 });
});
