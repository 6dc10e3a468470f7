import { vars } from "nativewind";
import { createContext, type ReactNode, useContext } from "react";
import { View, type ViewProps } from "react-native";
import { PALETTES, type Palette, type Scheme } from "./tokens";

type Theme = { scheme: Scheme; colors: Palette; isPicture: boolean };

const ThemeContext = createContext<Theme>({
  scheme: "light",
  colors: PALETTES.light,
  isPicture: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type ThemeScopeProps = ViewProps & {
  scheme: Scheme;
  /** For content that is captured as an image, which must not follow the device's text size. */
  isPicture?: boolean;
};

export function ThemeScope({ scheme, isPicture = false, ...props }: ThemeScopeProps): ReactNode {
  const theme = { scheme, colors: PALETTES[scheme], isPicture };
  const variables = vars(PALETTES[scheme]);
  return (
    <ThemeContext value={theme}>
      <View {...props} style={variables} />
    </ThemeContext>
  );
}
