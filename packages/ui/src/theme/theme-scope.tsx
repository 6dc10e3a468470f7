import { vars } from "nativewind";
import { createContext, type ReactNode, useContext } from "react";
import { View, type ViewProps } from "react-native";
import { PALETTES, type Palette, type Scheme } from "./tokens";

type ThemeChoice = {
  scheme: Scheme;
  /** Set for content that is captured as an image: its text takes this scale, not the device's. */
  pictureScale?: number;
};
type Theme = ThemeChoice & { colors: Palette };

const ThemeContext = createContext<Theme>({ scheme: "light", colors: PALETTES.light });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeScope({ scheme, pictureScale, ...props }: ViewProps & ThemeChoice): ReactNode {
  return (
    <ThemeContext value={{ scheme, pictureScale, colors: PALETTES[scheme] }}>
      <View {...props} style={vars(PALETTES[scheme])} />
    </ThemeContext>
  );
}
