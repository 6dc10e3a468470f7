import { createKitchen } from "../../../../test/kitchen";
import { receiptTotalWith } from "../index";

let me;
beforeEach(() => {
  me = createKitchen();
});

const pickLeftover = (place = 0) => me.send("pick-leftover", { row: me.rows[place] });
const pickSuggestion = (place = 0) => me.send("pick-suggestion", { row: me.rows[place] });

function shareWithSalad(texts, used) {
  me.add("curry", texts).begin("salad");
  pickLeftover().type({ used }).save();
}

describe("a shared purchase", () => {
  test.each([
    ["keepPart", [400, 400]],
    ["keepAmount", [400, 1]],
  ])("whose halves become 200g of 400g asks: %s", (answer, costs) => {
    shareWithSalad({ name: "Pork", price: "800", used: "1/2" }, "1/2");
    me.reopen(me.rows[0]).type({ bought: "400g", used: "200g" }).save(answer);
    expect(me.costs()).toEqual(costs);
  });

  test.each([
    ["750", ["keepAmount"], 300],
    ["750", ["keepPart"], 225],
    ["1000", [], 300],
  ])("of 1 kg that becomes %s g asks %j", (bought, answers, usedQty) => {
    shareWithSalad({ name: "Rice", price: "900", bought: "1kg", used: "200g" }, "300g");
    me.reopen(me.rows[0])
      .type({ bought, unit: "g" })
      .save(...answers);
    expect(me.rows[1]).toMatchObject({ usedQty, unit: "g" });
  });

  test("shows what a new price does to the other dish", () => {
    shareWithSalad({ name: "Onion", price: "300", bought: "3", used: "2" }, "1");
    const { changes } = me.reopen(me.rows[0]).type({ price: "450" }).plan().save;
    expect(changes).toEqual([{ dishId: "salad", beforeYen: 100, afterYen: 150 }]);
  });

  test("cannot be typed over through its leftover", () => {
    me.add("curry", { name: "Tomato", price: "300", bought: "3", used: "2" }).begin("salad");
    const [before] = me.rows;
    pickLeftover().type({ name: "Tomato juice", price: "150", unit: "ml", buyer: "B" }).save();
    expect(me.rows).toMatchObject([before, { name: "Tomato", priceYen: 300, usedQty: 1 }]);
  });

  test("keeps its unit when it is picked after a row that named that unit", () => {
    me.add("curry", { name: "Flour", price: "400", bought: "1000", used: "200", unit: "g" });
    me.add("salad", { name: "Ham", price: "300", bought: "200g" }).next();
    pickLeftover().type({ used: "100" }).save();
    expect(me.rows.map(({ unit }) => unit)).toEqual(["g", "g", "g"]);
  });

  test.each([
    ["as another pack", () => me.save("anotherPack")],
    ["separated later", () => me.save("share").reopen(me.rows[1]).send("separate").save()],
  ])("is taxed as the receipt's next line %s", (_, split) => {
    me.begin("curry").tax(8).type({ name: "Tofu", price: "98" }).save().begin("salad", "B");
    pickLeftover();
    split();
    expect(me.rows).toMatchObject([{ priceYen: 105 }, { priceYen: 106, buyerId: "A" }]);
  });
});

describe("a row that is typed like another", () => {
  const onions = { name: "Onion", price: "300", bought: "3", used: "2" };
  beforeEach(() => void me.add("curry", onions));

  test.each([
    ["salad", {}, ["samePurchase"], [100, 200]],
    ["salad", {}, ["anotherPack"], [200, 200]],
    [
      "brunch",
      { name: "ＯＮＩＯＮ", price: "¥300", bought: "", used: "1/3" },
      ["samePurchase"],
      [200, 100],
    ],
    ["curry", { used: "1" }, [], [200, 100]],
    ["bread", {}, [], [200, 200]],
    ["salad", { buyer: "B" }, [], [200, 200]],
    ["salad", { price: "330" }, [], [200, 220]],
  ])("in %s with %j asks %j", (dishId, texts, answers, costs) => {
    me.add(dishId, { ...onions, ...texts }, ...answers);
    expect(me.costs()).toEqual(costs);
    expect(me.rows[1].purchaseId).toBe(answers[0] === "samePurchase" ? "r1" : undefined);
  });

  test("is asked about whatever tax is on", () => {
    me.begin("salad")
      .tax(8)
      .type({ ...onions, used: "1" })
      .save("samePurchase");
    expect(me.costs()).toEqual([200, 100]);
  });

  test("is not asked about again, but is when an edit first makes it alike", () => {
    me.add("salad", { ...onions, price: "30" });
    me.reopen(me.rows[1]).type({ price: "300" }).save("anotherPack");
    me.reopen(me.rows[1]).type({ used: "1" }).save();
    expect(me.rows[1]).not.toHaveProperty("purchaseId");
  });
});

describe("the receipt being typed", () => {
  beforeEach(
    () => void me.add("bread", { name: "Flour", price: "400", bought: "1kg", used: "200g" }),
  );

  test("keeps its tax through a suggestion, whose price was typed under another", () => {
    me.begin("curry").tax(8);
    expect(pickSuggestion().form).toMatchObject({ price: "", bought: "1kg", used: "200g" });
    expect(me.type({ price: "250" }).save().rows[1].priceYen).toBe(270);
  });

  test("keeps a changed buyer through the next row's suggestion", () => {
    me.add("curry", { buyer: "B", name: "Salt", price: "100" }).next();
    expect(pickSuggestion().save().rows[2]).toMatchObject({ buyerId: "B", priceYen: 400 });
  });

  test("keeps its buyer and tax past someone else's leftover", () => {
    me.add("curry", { name: "Onion", price: "300", used: "1/2" }).begin("salad", "B").tax(8);
    expect(pickLeftover(1).save().next().form).toMatchObject({ buyer: "B", tax: 8 });
  });

  test.each([
    ["nothing", () => me, 8],
    ["a price", () => me.type({ price: "100" }), 0],
    ["a tapped chip", () => me.tax(0), 0],
  ])("brings a buyer's tax unless the row has %s", (_, prepare, tax) => {
    me.begin("curry", "B").tax(8).type({ name: "Salt", price: "100" }).save().begin("salad");
    expect(prepare().type({ buyer: "b" }).form.tax).toBe(tax);
  });

  test("ends with its day", () => {
    me.begin("curry").tax(8).type({ name: "Tofu", price: "98" }).save();
    expect(me.begin("brunch").form.tax).toBe(0);
    me.tax(8).type({ name: "Natto", price: "98" });
    expect(receiptTotalWith(me.form, me.plan(), me.book)).toBe(105);
  });
});

describe("a suggestion", () => {
  beforeEach(() => {
    me.add("bread", { name: "Flour", price: "400", bought: "1000", used: "200", unit: "g" });
    me.add("bread", { name: "Yeast", price: "250" });
  });

  test("leaves what was typed, and nothing of the suggestion before it", () => {
    me.begin("curry").type({ bought: "2" });
    expect(pickSuggestion().form).toMatchObject({ price: "400", bought: "2", used: "", unit: "" });
    me.begin("curry");
    pickSuggestion().type({ price: "380" });
    expect(pickSuggestion(1).form).toMatchObject({ price: "380", bought: "", used: "", unit: "" });
  });

  test("changes only the name of a stored row", () => {
    me.add("curry", { name: "Fluor", price: "400", bought: "1000", unit: "g" });
    const before = me.rows[2];
    me.reopen(before);
    expect(pickSuggestion().save().rows[2]).toEqual({ ...before, name: "Flour" });
  });
});

test.each([
  { price: "798", percentOff: "20", bought: "", used: "" },
  { price: "698-140", percentOff: "3割", bought: "3", used: "3" },
  { price: "500", percentOff: "半額", bought: "1袋(200g)", used: "25%" },
])("a row reopens as it was typed, and then saves nothing: %j", (texts) => {
  me.begin("curry")
    .tax(8)
    .send("toggle-percent-off")
    .type({ name: "Beef", ...texts })
    .save();
  expect(me.reopen(me.rows[0]).form).toMatchObject({ ...texts, tax: 8, showsPercentOff: true });
  expect(me.plan().save.writes).toEqual([]);
});

test("a plain row stores no more than the plain fields", () => {
  me.add("curry", { name: "Onion", price: "300", bought: "3", used: "2" });
  expect(Object.keys(me.rows[0])).toHaveLength(9);
});

test("a unit that an amount names is never written into Unit", () => {
  me.begin("curry").type({ name: "Rice", price: "1000", bought: "1", used: "200g" });
  expect(me.form.unit).toBe("");
  expect(me.type({ unit: "kg" }).save().rows).toMatchObject([{ unit: "kg", usedQty: 0.2 }]);
});

test("closing % off takes its problem with it", () => {
  me.begin("curry")
    .send("toggle-percent-off")
    .type({ name: "Beef", price: "500", percentOff: "130" });
  expect(Object.keys(me.plan().problems)).toEqual(["percentOff"]);
  expect(me.send("toggle-percent-off").save().costs()).toEqual([500]);
});
