import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClasses } from "../utils/merge-classes";
import { LiveText } from "./live-text";
import { Text } from "./text";

/** The box that every kind of input is drawn in. */
export const CONTROL_FRAME =
  "min-h-12 flex-row items-center rounded-md border border-input bg-background";

export type FieldProps = { label: string; error?: string; className?: string };

type LabelledProps = FieldProps & {
  hideLabel?: boolean;
  note?: string;
  errorId?: string;
  beside?: ReactNode;
  children: ReactNode;
};

/** A label above a control and its error below. The control itself is named for screen readers. */
export function Field({
  label,
  hideLabel,
  error,
  note,
  errorId,
  beside,
  className,
  children,
}: LabelledProps): ReactNode {
  return (
    <View className={mergeClasses("gap-1", className)}>
      {!hideLabel && (
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text aria-hidden size="sm" strong color="primary">
            {label}
          </Text>
          {note !== undefined && (
            <Text size="sm" strong tabular>
              {note}
            </Text>
          )}
        </View>
      )}
      {beside ? (
        <View className="flex-row gap-2">
          <View className="shrink grow">{children}</View>
          {beside}
        </View>
      ) : (
        children
      )}
      {error !== undefined && (
        <LiveText id={errorId} color="error">
          {error}
        </LiveText>
      )}
    </View>
  );
}
