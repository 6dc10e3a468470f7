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
  const usedBefore = table.used.get(row.name);
  table.used.set(row.name, (usedBefore ?? 0) + row.usedQty);
  if (row.buyer && !table.buyer) {
    await expect(app.field("Buyer")).toBeFocused();
    await type(row.buyer);
    await app.pressNext();
    table.buyer = row.buyer;
  }
  await expect(app.field("Ingredient")).toBeFocused();
  await type(row.name);
  if (usedBefore !== undefined) {
    await app.tap(new RegExp(`^${row.name}.* left from`));
    await expect(app.field("Amount used")).toHaveValue(String(row.purchasedQty - usedBefore));
    await type(row.usedQty);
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

async function enterByDish(page, app) {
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

/** Each receipt from top to bottom, without leaving the form. */
async function enterByBuyer(page, app) {
  const rows = party.dishes.flatMap(({ name, ingredients }) =>
    ingredients.map((row) => ({ ...row, dish: name })),
  );
  const buyers = rows.map(({ buyer }) => buyer);
  const table = { used: new Map(), dish: rows[0].dish };
  const dishes = new Set([table.dish]);
  await app.tap("Add dish");
  await app.fill({ "Dish name": table.dish });
  await app.tap("Save and add ingredients");
  for (const row of rows.sort((a, b) => buyers.indexOf(a.buyer) - buyers.indexOf(b.buyer))) {
    if (!dishes.has(row.dish)) {
      await app.tap("New dish");
      await expect(app.field("Dish name")).toBeFocused();
      await page.keyboard.type(row.dish);
      await app.pressNext();
    } else if (row.dish !== table.dish) await app.tap(row.dish, "radio");
    dishes.add(row.dish);
    table.dish = row.dish;
    await enterRow(page, app, row, table);
    await app.tap(row === rows.at(-1) ? "Save" : "Save and add another");
  }
  await expect(app.text("Dish total")).toBeVisible();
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
  await enterByDish(page, app);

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

for (const enter of [enterByDish, enterByBuyer]) {
  test(`the party's 34 rows take 135 taps or fewer: ${enter.name}`, async ({ page, app }) => {
    await app.open();
    await enter(page, app);
    console.log(`${enter.name} took ${app.taps} taps`);
    expect(app.taps).toBeLessThanOrEqual(135);

    const named = [...(await app.stored("participants")), ...(await app.stored("dishes"))];
    const nameOf = (id) => named.find((each) => each.id === id).name;
    const spell = (dish, buyer, row) =>
      [dish, buyer, row.name, row.priceYen, row.purchasedQty, row.usedQty].join();
    const rows = await app.stored("ingredients");
    expect(rows.map((row) => spell(nameOf(row.dishId), nameOf(row.buyerId), row)).sort()).toEqual(
      party.dishes
        .flatMap(({ name, ingredients }) => ingredients.map((row) => spell(name, row.buyer, row)))
        .sort(),
    );
  });
}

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
