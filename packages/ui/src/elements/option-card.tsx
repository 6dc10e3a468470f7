import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { OPTION_LAYOUT, type OptionCardProps } from "./option-card-layout";
import { Caption, Text } from "./text";

export function OptionCard({
  title,
  figure,
  detail,
  isStressed,
  onPress,
}: OptionCardProps): ReactNode {
  return (
    <Pressable role="button" className={OPTION_LAYOUT.card} onPress={onPress}>
      <Text className={OPTION_LAYOUT.title}>{title}</Text>
      <Caption strong>{figure}</Caption>
      <Caption color={isStressed ? "primary" : "subtle"} className={OPTION_LAYOUT.detail}>
        {detail}
      </Caption>
    </Pressable>
  );
}
