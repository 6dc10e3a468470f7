import type { ReactNode } from "react";
import { type TextStyle, View } from "react-native";
import { ChevronDownIcon } from "../icons";
import { tailwindTheme } from "../theme/tailwind-theme";
import { controlFrame } from "./field";
import { Icon } from "./icon";
import { type SelectControlProps, SelectOptions } from "./select-options";

const SELECT_CSS: object = {
  appearance: "none",
  fontFamily: tailwindTheme.extend.fontFamily.sans.join(),
  width: "100%",
  minHeight: 46,
  paddingLeft: 12,
  paddingRight: 36,
  borderRadius: 6,
  textOverflow: "ellipsis",
  color: "var(--foreground)",
  // Not transparent, since the open list takes this colour too.
  backgroundColor: "inherit",
};

export function SelectControl(props: SelectControlProps): ReactNode {
  return (
    <View
      className={
        props.arrowOnly
          ? "w-12 flex-row items-center rounded-md bg-[color:inherit]"
          : controlFrame(props)
      }
    >
      <SelectOptions
        {...props}
        onChange={(value) => {
          props.onChange(value);
          props.onChosen?.();
        }}
        style={SELECT_CSS as TextStyle}
      />
      <View className="pointer-events-none absolute right-3">
        <Icon glyph={ChevronDownIcon} color="subtle" />
      </View>
    </View>
  );
}
