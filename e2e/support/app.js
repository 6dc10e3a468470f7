import { test as base, expect } from "@playwright/test";

const PREFIX = "splitter\\";

/** Drives the app as a user would, and counts the taps. */
export function driverFor(page) {
  const named = (role, name) => page.getByRole(role, { name, exact: typeof name === "string" });
  const app = {
    taps: 0,
    button: (name) => named("button", name),
    field: (label) => named("textbox", label),
    text: (text) =>
      page.getByText(text, { exact: typeof text === "string" }).filter({ visible: true }),
    transfers: () => page.getByTestId("transfers").getByRole("listitem"),

    /** A string is stored as it is, which is the way to seed damage. */
    async open(link = "/", collections = {}) {
      await page.goto("/metadata.json");
      await page.evaluate(
        ([prefix, values]) => {
          for (const [key, value] of values) localStorage.setItem(prefix + key, value);
        },
        [
          PREFIX,
          Object.entries(collections).map(([key, value]) => [
            key,
            typeof value === "string" ? value : JSON.stringify(value),
          ]),
        ],
      );
      await page.goto(link);
      await page.getByRole("heading", { level: 1 }).waitFor();
    },
    stored: (key) =>
      page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? "[]"), PREFIX + key),

    async tap(name, role = "button") {
      app.taps += 1;
      await named(role, name).tap();
    },
    async tapEach(...names) {
      for (const name of names) await app.tap(name);
    },
    async pressNext() {
      app.taps += 1;
      await page.keyboard.press("Enter");
    },
    /** One tap opens a picker and one chooses. */
    async choose(label, choice) {
      app.taps += 2;
      await named("combobox", label).selectOption({ label: choice });
    },
    async fill(texts) {
      for (const [label, text] of Object.entries(texts)) await app.field(label).fill(text);
    },
    async download(buttonName) {
      const download = page.waitForEvent("download");
      await app.tap(buttonName);
      return download;
    },
    saveImage: () => app.download("Save image"),
    async pickFile(buttonName, file) {
      const chooser = page.waitForEvent("filechooser");
      await app.tap(buttonName);
      await (await chooser).setFiles(file);
    },
    async slowDown(rate) {
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setCPUThrottlingRate", { rate });
    },
  };
  return app;
}

/** Every test fails on a console error, or on a request to another origin. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, use) => {
    const faults = [];
    context.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    context.on("weberror", (error) => faults.push(error.error().message));
    context.on("request", (request) => {
      const url = request.url();
      if (!url.startsWith(`${baseURL}/`) && !/^(data|blob):/.test(url)) faults.push(url);
    });
    await use(driverFor(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
