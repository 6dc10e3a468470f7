import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/theme-scope";
import type { ColorName } from "../theme/tokens";

export type Glyph = LucideIcon;

type IconProps = { glyph: Glyph; color: ColorName; size?: number; className?: string };

/** Always decoration: the control around it carries the name. */
export function Icon({ glyph: Drawing, color, size = 20, className }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className={className}>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}
