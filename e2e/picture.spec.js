import { readFileSync } from "node:fs";
import { PNG } from "pngjs";
import {
  familiesSetUp,
  party,
  partySetUp,
  partyStore,
  setUp,
  storeOf,
  storeOfSpending,
} from "../test/party";
import { sampleStore } from "../test/sample-store";
import { expect, test } from "./support/app";
import { findClipped } from "./support/clipping";
import { hardStore } from "./support/hard-names";

/** Saves the image, and notes where things stood on the sheet while it was captured. */
async function savePicture(page, app, file) {
  await page.evaluate(`window.findClipped = ${findClipped}`);
  await page.evaluate(() => {
    new MutationObserver(() => {
      const sheet = document.querySelector("[data-testid=picture]");
      // The capture itself enlarges the sheet.
      if (!sheet || sheet.style.transform) return;
      const frame = sheet.getBoundingClientRect();
      const lastOf = (selector) => {
        const box = [...sheet.querySelectorAll(selector)].at(-1)?.getBoundingClientRect();
        return (
          box && { x: box.x - frame.x, y: box.y - frame.y, width: box.width, height: box.height }
        );
      };
      window.sheet = {
        width: frame.width,
        height: frame.height,
        text: sheet.textContent,
        clipped: window.findClipped(sheet),
        lastAmount: lastOf("[role=listitem] > :last-child > :last-child"),
        total: lastOf("[data-testid=dishes] > :last-child"),
        smallestText: Math.min(
          ...[...sheet.querySelectorAll("[dir]")].map((text) =>
            Number.parseFloat(getComputedStyle(text).fontSize),
          ),
        ),
      };
    }).observe(document.body, { childList: true, subtree: true });
  });
  const download = await app.saveImage();
  await expect(app.text("Image saved")).toBeVisible();
  await download.saveAs(test.info().outputPath(file));
  const png = PNG.sync.read(readFileSync(await download.path()));
  return {
    png,
    name: download.suggestedFilename(),
    sheet: await page.evaluate(() => window.sheet),
  };
}

function partThatIs(isColor, png, box, scale) {
  let matches = 0;
  let count = 0;
  for (let y = Math.ceil(box.y * scale); y < (box.y + box.height) * scale; y += 1) {
    for (let x = Math.ceil(box.x * scale); x < (box.x + box.width) * scale; x += 1) {
      count += 1;
      if (isColor(png.data.subarray((y * png.width + x) * 4))) matches += 1;
    }
  }
  return matches / count;
}

const isWhite = ([red, green, blue]) => Math.min(red, green, blue) > 245;
const isTeal = ([red, green, blue]) => red < 40 && green > 100 && blue > 125;
const isInk = ([red, green, blue]) => Math.max(red, green, blue) < 110;

/** The party scaled up to any number of people, some of whom skip the drinks or pay together. */
function crowdOf(count) {
  const dishes = party.dishes.map((dish) => ({
    ...dish,
    ingredients: dish.ingredients.map((row) => ({
      ...row,
      priceYen: Math.round((row.priceYen * count) / 8),
    })),
  }));
  const names = Array.from(
    { length: count },
    (_, index) => party.people[index % 8].name + (index < 8 ? "" : index),
  );
  return setUp(storeOf(names, dishes), 1, (index) => ({
    ...(index % 7 === 2 && { skippedDishIds: ["d4"] }),
    ...(index % 20 === 2 && { paysWithId: `p${index - 1}` }),
  }));
}

const SIZES = [
  { name: "1 person", store: setUp(storeOfSpending({ Aki: 1000 })), text: "Only one participant" },
  { name: "2 long names", store: setUp(hardStore(2), 100), text: "¥79,999,972" },
  { name: "30 long names", store: setUp(hardStore(30), 100), text: "Sum of ratios: 30" },
  {
    name: "8 people, corrected",
    store: partySetUp,
    text: "Still owed",
    tallest: 2.2,
    isCorrected: true,
  },
  { name: "8 people", store: partySetUp, text: "Rounded to ¥100", tallest: 2.2 },
  {
    name: "8 in families, corrected",
    store: familiesSetUp,
    text: "Not 佐藤 ひな, 鈴木 あおい, Leo Carter",
    tallest: 2.2,
    isCorrected: true,
  },
  {
    name: "30 people, corrected",
    store: crowdOf(30),
    text: "佐藤 健太 +1",
    tallest: 6,
    isCorrected: true,
  },
  {
    name: "200 people, corrected",
    store: crowdOf(200),
    text: "Each person's figures and the list of dishes are left out",
    isCorrected: true,
  },
  {
    name: "500 dishes",
    store: setUp(sampleStore({ dishCount: 500, rowsPerDish: 4, peopleCount: 8 }), 100),
    text: "The list of dishes is left out",
  },
];

for (const { name, store, text, tallest = 16_000 / 1080, isCorrected } of SIZES) {
  test(`the image for ${name} is sharp, opaque and whole`, async ({ page, app }) => {
    await app.open("/result", store);
    if (isCorrected) {
      await app.tapEach("Save calculation", "Payments");
      await app
        .button(/^Mark as paid/)
        .first()
        .tap();
      await app.tapEach("Back", "Calculate again", "Raise ratio for 佐藤 美咲", "Calculate");
    }
    const { png, sheet, name: fileName } = await savePicture(page, app, "picture.png");

    expect(fileName).toBe(`cost-split-${store.dishes.at(-1).date}${isCorrected ? "-v2" : ""}.png`);
    expect(sheet.text).toContain(text);
    expect(sheet.clipped).toEqual([]);
    expect(/The shares changed.*Already paid/.test(sheet.text)).toBe(Boolean(isCorrected));
    expect([sheet.width, sheet.smallestText]).toEqual([360, 12]);
    expect(png.height / png.width).toBeLessThanOrEqual(tallest);

    const scale = png.width / sheet.width;
    expect(png.width).toBeGreaterThanOrEqual(1080);
    expect(Math.abs(png.height - sheet.height * scale)).toBeLessThanOrEqual(scale);
    expect(png.data.some((value, index) => index % 4 === 3 && value !== 255)).toBe(false);

    expect(partThatIs(isInk, png, sheet.total, scale)).toBeGreaterThan(0.01);
    expect(Boolean(sheet.lastAmount)).toBe(store.participants.length > 1);
    if (!sheet.lastAmount) return;
    expect(partThatIs(isTeal, png, sheet.lastAmount, scale)).toBeGreaterThan(0.5);
    expect(partThatIs(isWhite, png, sheet.lastAmount, scale)).toBeGreaterThan(0.08);
  });
}

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at density ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });
    test("the image is 1,080 px wide or more", async ({ page, app }) => {
      await app.open("/result", partySetUp);
      const { png } = await savePicture(page, app, "picture.png");
      expect(png.width).toBeGreaterThanOrEqual(1080);
      expect(png.data.some((value, index) => index % 4 === 3 && value !== 255)).toBe(false);
    });
  });
}

test("theme, text size, scrolling, open rows and slow fonts change no pixel", async ({
  page,
  app,
}) => {
  await app.open("/result", partySetUp);
  const plain = await savePicture(page, app, "plain.png");

  await page.route("**/*.ttf", async (route) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    await route.continue();
  });
  await page.emulateMedia({ colorScheme: "dark" });
  await page.reload({ waitUntil: "domcontentloaded" });
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await app.tap(/^Emma Carter/);
  const disturbed = await savePicture(page, app, "disturbed.png");
  expect(disturbed.png.data.equals(plain.png.data)).toBe(true);
});

test("a History entry's image marks deleted dishes", async ({ page, app }) => {
  await app.open("/result", partySetUp);
  await app.tap("Save calculation");
  await app.open("/history", { dishes: partyStore.dishes.slice(1) });
  await app.tap(/¥11,006/);
  const { png, sheet } = await savePicture(page, app, "picture.png");
  expect(sheet.text).toContain("餃子 (deleted)¥1,649¥236チキンカレー¥2,926");
  expect(partThatIs(isWhite, png, sheet.lastAmount, png.width / sheet.width)).toBeGreaterThan(0.08);
});

test("Share is not offered where the browser cannot share a file", async ({ page, app }) => {
  await page.addInitScript(() => Object.assign(navigator, { canShare: () => false }));
  await app.open("/result", partySetUp);
  await expect(app.button("Save image")).toBeVisible();
  await expect(app.button("Share")).toHaveCount(0);
});

test("Share passes the file; a cancel says nothing, and a failure says so", async ({
  page,
  app,
}) => {
  await page.addInitScript(() => {
    const outcomes = ["AbortError", "NotAllowedError"];
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      window.shared.push([file.name, file.type, (await createImageBitmap(file)).width >= 1080]);
      throw new DOMException("", outcomes.shift());
    };
  });
  await app.open("/result", partySetUp);
  await app.tap("Share");
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual([["cost-split-2026-03-14.png", "image/png", true]]);
  await expect(app.button("Share")).toHaveAttribute("aria-busy", "false");
  await expect(page.locator("[data-sonner-toast]")).toHaveCount(0);
  await app.tap("Share");
  await expect(app.text("Couldn't share the image, try again")).toBeVisible();
});

test("Copy as text fills the clipboard", async ({ page, context, app }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.open("/result", partySetUp);
  await app.tap("Copy as text");
  await expect(app.text("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    "Total ¥11,006\n\n佐藤 健太 pays Emma Carter ¥1,600\n",
  );
});

test("a clipboard that refuses is not reported as Copied", async ({ page, app }) => {
  await page.addInitScript(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException("", "NotAllowedError"));
  });
  await app.open("/result", partySetUp);
  await app.tap("Copy as text");
  await expect(app.text("Couldn't copy, try again")).toBeVisible();
});

test("when even the transfers don't fit, the text is offered instead", async ({ app }) => {
  await app.open("/result", crowdOf(300));
  await app.tap("Save image");
  await expect(app.text(/too many transfers for one image. Use “Copy as text”/)).toBeVisible();
  await expect(app.text("Image saved")).toHaveCount(0);
});

for (const [payer, receiver] of [
  ["أحمد", "سارة"],
  ["\u200fAki", "Ben"],
  ["Aki\u202e", "Ben"],
]) {
  test(`${encodeURI(payer)} stands left of “pays”, and the receiver right of it`, async ({
    app,
  }) => {
    await app.open("/result", setUp(storeOfSpending({ [receiver]: 1000, [payer]: null })));
    const lefts = await app.transfers().evaluate((row) => {
      const texts = document.createTreeWalker(row, NodeFilter.SHOW_TEXT);
      const range = new Range();
      return [0, 1, 2].map(() => {
        range.selectNode(texts.nextNode());
        return range.getBoundingClientRect().left;
      });
    });
    expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
  });
}

test("the image draws Arabic words whole, and every bracket in its own place", async ({
  page,
  app,
}) => {
  await page.addInitScript(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    window.drawn = [];
    CanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
      window.drawn.push({ text, x, right: x + this.measureText(text).width });
      fillText.call(this, text, x, y);
    };
  });
  const dishes = [{ name: "「鍋」（辛口）", ingredients: [{ buyer: "Aki", priceYen: 900 }] }];
  await app.open("/result", setUp(storeOf(["Aki", "أحمد بن علي"], dishes)));
  await app.saveImage();
  const drawn = await page.evaluate(() => window.drawn);
  const words = drawn.flatMap(({ text }) => text.match(/\p{sc=Arabic}+/gu) ?? []);
  expect(new Set(words)).toEqual(new Set(["أحمد", "بن", "علي"]));
  const [closing, opening] = [..."」（"].map((sign) => drawn.find(({ text }) => text === sign));
  expect(opening.x).toBeGreaterThanOrEqual(closing.right - 0.5);
});
