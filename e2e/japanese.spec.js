import { expect, test } from "./support/app";
import { findEnglish } from "./support/japanese";

test.use({ locale: "ja-JP", permissions: ["clipboard-read", "clipboard-write"] });

test("the whole job is done in Japanese, and meets no English", async ({ page, app }) => {
  await page.clock.setSystemTime("2026-03-14T12:00:00");
  await app.open();
  await expect(page.locator("html")).toHaveAttribute("lang", "ja");
  // Watches every change of the page, so that toasts and the picture's sheet are read too.
  await page.evaluate(`
    window.english = new Set();
    new MutationObserver(() => (${findEnglish})().forEach((text) => english.add(text)))
      .observe(document.body, { subtree: true, childList: true, characterData: true, attributes: true });
  `);

  await app.tap("料理を追加");
  await app.fill({ 料理名: "カレー" });
  await app.tapEach("保存して食材を入力", "保存");
  await expect(app.text("金額を入力してください")).toBeVisible();
  await app.fill({
    買った人: "あき",
    食材名: "米",
    金額: "２０００円",
    買った量: "５ｋｇ",
    使った量: "５合",
  });
  await app.tap("税抜8%", "radio");
  await app.tap("保存して次へ");
  await expect(app.text("米（¥324）を追加しました")).toBeVisible();
  await app.fill({ 食材名: "牛肉", 金額: "1552" });
  await app.tapEach("保存", "戻る", "計算する");
  await app.tap(/2026年3月14日/, "checkbox");
  await app.fill({ 新しい人を追加: "けん" });
  await app.tapEach("追加", /の料理$/, "カレーを負担する人", /^けん ¥/, "計算する", /^あき/);
  await expect(app.transfers()).toHaveText(["けん が あき に払う ¥1,000"]);

  const picture = await app.download("画像を保存");
  expect(picture.suggestedFilename()).toBe("割り勘-2026-03-14.png");
  await picture.saveAs(test.info().outputPath("picture.png"));
  await expect(app.text("画像を保存しました")).toBeVisible();
  await app.tap("文面をコピー");
  await expect(app.text("コピーしました")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "2026年3月14日：カレー\n合計 ¥2,000\n\nけん が あき に ¥1,000 払う\n\n各自の負担額\nあき：¥1,000\nけん：¥1,000",
  );
  await app.tapEach(
    "支払い記録",
    /支払い済みにする$/,
    "戻る",
    "戻る",
    "履歴",
    "戻る",
    "メンバー",
    "戻る",
  );
  expect(await page.evaluate(() => [...window.english])).toEqual([]);

  await app.tap("設定");
  await app.choose("言語", "English");
  await expect(app.button("Back up")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "en");
  expect(await page.evaluate(() => [...window.english])).toContain("Back up");
});
