import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { pressOnSpace } from "../utils/space-key";
import { Tappable } from "./tappable";
import { Caption, Text } from "./text";

type SwitchRowProps = {
  label: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch. The system's own is under a thumb high, and takes double taps. */
export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps): ReactNode {
  const toggle = (): void => onChange(!isOn);
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text size="sm" strong>
          {label}
        </Text>
        <Caption>{detail}</Caption>
      </View>
      <View className={clsx("w-12 rounded-full p-0.5", isOn ? "items-end bg-primary" : "bg-input")}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Tappable>
  );
}
