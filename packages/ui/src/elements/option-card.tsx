import type { ReactNode } from "react";
import { Tappable } from "./tappable";
import { Caption, Text } from "./text";

type OptionCardProps = {
  title: string;
  figure: string;
  detail: string;
  /** Draws the eye to the detail. */
  isStressed: boolean;
  onPress: () => void;
};

export function OptionCard({
  title,
  figure,
  detail,
  isStressed,
  onPress,
}: OptionCardProps): ReactNode {
  return (
    <Tappable
      role="button"
      className="flex-row flex-wrap items-center gap-x-3 rounded-lg border border-border bg-card px-3 py-1 active:opacity-70"
      onPress={onPress}
    >
      <Text className="shrink grow basis-28">{title}</Text>
      <Caption strong>{figure}</Caption>
      <Caption color={isStressed ? "primary" : "subtle"} className="w-full">
        {detail}
      </Caption>
    </Tappable>
  );
}
