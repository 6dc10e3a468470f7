import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { pressOnSpace } from "../utils/space-key";
import { Tappable } from "./tappable";
import { Text } from "./text";

export type Choice<Value> = { label: string; value: Value };

type ChipsProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  selected: Value | undefined;
  onSelect: (value: Value) => void;
  className?: string;
};

export function Chips<Value>({
  label,
  choices,
  selected,
  onSelect,
  className,
}: ChipsProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx("flex-row flex-wrap rounded-md border border-border", className)}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === selected;
        const select = (): void => onSelect(choice.value);
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={select}
            {...pressOnSpace(select)}
            className={clsx(
              "min-h-11 min-w-11 grow items-center justify-center rounded-md border px-1 active:opacity-70",
              isSelected ? "border-primary bg-tint" : "border-background",
            )}
          >
            <Text strong={isSelected} color={isSelected ? "primary" : "subtle"}>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
