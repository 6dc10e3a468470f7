import { setUp } from "../../test/party";
import { sampleStore } from "../../test/sample-store";
import { expect } from "./app";
import { translatorFor } from "./japanese";

/** Visits every screen, in its empty, full, error and dialog states. */
export async function tour({ page, app, store, language }, inspect) {
  const say = translatorFor(language);
  const tap = (name, values) =>
    app
      .button(typeof name === "string" ? say(name, values) : name)
      .first()
      .tap();
  const fill = (label, text) => app.field(say(label)).fill(text);
  const [first, second] = store.participants;

  for (const link of ["/", "/participants", "/history", "/dish?id=gone"]) {
    await app.open(link);
    await inspect(`empty ${link}`);
  }
  for (const link of ["/", "/edit-dish", "/dish?id=d0", "/ingredient?id=i0-1", "/participants"]) {
    await app.open(link, store);
    await inspect(link);
  }
  await tap("Rename {name}", first);
  await inspect("rename");
  await tap("Delete {name}", first);
  await inspect("dialog");

  await app.open("/ingredient?dishId=d1");
  await fill("Ingredient", store.ingredients[0].name.slice(0, 1));
  await inspect("suggestions");
  await page.getByRole("group").getByRole("button").first().tap();
  await tap("% off");
  await inspect("shared purchase");
  await fill("Amount used", "");
  await tap("Save");
  await inspect("overuse");
  await tap("Cancel");
  await fill("Price paid", "9,000,000");
  await app.tap("+10%", "radio");
  await inspect("tax");
  await fill("Amount used", "2-3");
  await expect(app.button(say("Save"))).toBeDisabled();
  await inspect("errors");
  await tap("Back");
  await inspect("discard");
  await tap("Discard");

  await app.open(
    "/result",
    setUp(store, 100, (index) => index === 1 && { skippedDishIds: ["d0"], paysWithId: "p2" }),
  );
  await inspect("result");
  await page.getByTestId("result-line").first().getByRole("button").tap();
  await inspect("person");
  await page.getByTestId("transfers").scrollIntoViewIfNeeded();
  await inspect("transfers");
  await tap("Save calculation");

  await app.open("/calculate");
  await inspect("setup");
  await tap("Who had {dishName}", { dishName: store.dishes[0].name });
  await page.getByTestId("who-had").scrollIntoViewIfNeeded();
  await inspect("who had");
  await tap(new RegExp(say("Has anyone paid already?")));
  await page
    .getByRole("checkbox", { name: /has paid|に払った/ })
    .first()
    .tap();
  await inspect("paid");
  await page.getByTestId("participant").getByRole("button", { name: second.name }).first().tap();
  await inspect("household");
  await tap("Calculate");
  await tap("Save calculation");

  await app.open("/history");
  await inspect("history");
  await tap(/¥/);
  await page.getByTestId("payments").scrollIntoViewIfNeeded();
  await inspect("saved correction");

  const many = sampleStore({ dishCount: 40, rowsPerDish: 2, peopleCount: 3 });
  await app.open("/", { ...many, ingredients: JSON.stringify(many.ingredients).slice(0, -20) });
  await inspect("search and notice");
  await app.open("/choose-dishes");
  await inspect("all dishes");
  await app.open("/settings");
  await inspect("settings");
  await app.pickFile(say("Restore"), await (await app.download(say("Back up"))).path());
  await page.getByRole("alertdialog").waitFor();
  await inspect("restore");
}
