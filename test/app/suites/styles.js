// A phone compiles classes to styles by other code than a browser does.
import { PALETTES } from "@splitter/ui/src/theme/tokens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { Platform, processColor, StyleSheet, useColorScheme } from "react-native";
import version1 from "../../fixtures/store-v1.json";
import { partySetUp } from "../../party";
import { button, field, openApp, tap } from "../support/app";

const STORE = { ...partySetUp, calculations: [{ ...version1.calculations[0], billId: "b1" }] };
const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};

describe.each(["light", "dark"])("in %s", (scheme) => {
  const colors = PALETTES[scheme];
  beforeEach(() => useColorScheme.mockReturnValue(scheme));

  test.each([
    "/",
    "/dish?id=d0",
    "/edit-dish?id=d0",
    "/ingredient?id=i0-1",
    "/participants",
    "/history",
    "/calculate",
    "/choose-dishes",
    "/result",
    "/payments?bill=b1",
    "/other-amount?bill=b1",
    "/settings",
    `/saved?id=${version1.calculations[0].id}`,
  ])(
    "screen %# has the theme's ground, the font, and colours that a phone can read",
    async (link) => {
      await openApp(link, STORE);
      const hosts = screen.root.findAll(({ type }) => typeof type === "string");
      const page = hosts.findLast(({ props }) => props.role === "main");
      expect(page).toHaveStyle({ backgroundColor: colors.background });
      for (const text of hosts.filter(({ type }) => type === "Text" || type === "TextInput")) {
        expect(styleOf(text)).toMatchObject({ fontFamily: "Inter", fontSize: expect.any(Number) });
      }
      const styles = hosts.flatMap((host) => Object.entries(styleOf(host)));
      expect(
        styles.filter(
          ([name, value]) =>
            /color$/i.test(name) && value !== undefined && processColor(value) == null,
        ),
      ).toEqual([]);
    },
  );

  test("a ratio's controls are a thumb wide, and show a press", async () => {
    await openApp("/calculate", STORE);
    const { name } = STORE.participants[0];
    const raise = () => button(`Raise ratio for ${name}`);
    expect(raise()).toHaveStyle({ minWidth: 44, minHeight: 44 });
    expect(field(`Ratio for ${name}`)).toHaveStyle({ width: 44, color: colors.foreground });
    // On Android, a drag that starts on centred text would not scroll the form.
    const ratio = field(`Ratio for ${name}`);
    expect([ratio.props.textAlign, styleOf(ratio).textAlign]).toEqual([undefined, undefined]);
    expect(styleOf(ratio).paddingLeft).toBeGreaterThan(15);
    fireEvent(raise(), "pressIn");
    expect(styleOf(raise()).opacity).toBeCloseTo(0.7);
    fireEvent(button("Calculate"), "pressIn");
    expect(styleOf(button("Calculate")).opacity).toBeCloseTo(0.7);
  });

  test("a dialog takes the theme", async () => {
    await openApp("/ingredient?id=i0-1", STORE);
    await tap("Delete");
    expect(button("Delete")).toHaveStyle({ backgroundColor: colors.destructive });
  });

  test("the picture is light and opaque", async () => {
    await openApp("/result", STORE);
    await act(async () => fireEvent.press(button("Save image")));
    expect(screen.getByTestId("picture", { hidden: true })).toHaveStyle({
      backgroundColor: PALETTES.light.background,
    });
    // iOS captures a rounded border wrongly unless the view clips.
    const styles = screen
      .getByTestId("picture", { hidden: true })
      .findAll(({ type }) => type === "View")
      .map(styleOf);
    expect(
      styles.filter(
        (style) => style.borderRadius && style.borderWidth && style.overflow !== "hidden",
      ),
    ).toEqual([]);
  });
});

if (Platform.OS === "ios") {
  test("Hiragino has a line of one and a half times its size", async () => {
    useLocales.mockReturnValue([{ languageCode: "ja" }]);
    await openApp("/result", STORE);
    const looks = screen.root.findAll(({ type }) => type === "Text").map(styleOf);
    expect(
      new Set(looks.map((look) => `${look.fontFamily} ${look.lineHeight / look.fontSize}`)),
    ).toEqual(new Set(["Hiragino Sans 1.5"]));
  });
}
