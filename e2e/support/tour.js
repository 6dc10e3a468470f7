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
  await inspect("leftover");
  await fill("Amount used", "");
  await tap("Save");
  await inspect("overuse");
  await tap("Cancel");
  await tap("Not this");
  await tap("% off");
  await fill("Price paid", "9,000,000");
  await app.tap(/10%/, "radio");
  await inspect("tax");
  await fill("Amount used", "2-3");
  await expect(app.button(say("Save"))).toBeDisabled();
  await inspect("errors");
  await tap("Back");
  await inspect("discard");
  await tap("Discard");

  await app.open("/dish?id=d0");
  await page.getByTestId("dish-totals").getByRole("button").first().tap();
  await fill("Printed total", "2500");
  await inspect("receipt");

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

  const link = page.url();
  await tap("Payments");
  await page.getByTestId("still-owed").getByRole("button").first().tap();
  await inspect("payments");
  await tap("Other amount");
  await tap("Save");
  await inspect("other amount");

  await app.open("/calculate");
  await page.getByRole("checkbox").first().tap();
  await inspect("other bill");
  await tap("Correct that bill");
  await inspect("correction");
  await page.getByRole("button", { expanded: false }).first().tap();
  await tap("Who had {dishName}", { dishName: store.dishes[0].name });
  await page.getByRole("switch").tap();
  await inspect("who had");
  await page.getByTestId("participant").getByRole("button", { name: second.name }).first().tap();
  await inspect("household");
  await tap("Calculate");
  await tap("Save calculation");
  await page.getByTestId("earlier-versions").scrollIntoViewIfNeeded();
  await inspect("saved correction");

  await app.open(link, { ingredients: store.ingredients.slice(1) });
  await inspect("replaced");
  await app.open("/");
  await inspect("out of date");
  await app.open("/history");
  await inspect("history");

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
