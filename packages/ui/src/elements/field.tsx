import { type ReactNode, useId } from "react";
import { View } from "react-native";
import { mergeClasses } from "../utils/merge-classes";
import { LiveText } from "./live-text";
import { Text } from "./text";

/** `errorId` names the message about a control, and is present only while that is shown. */
export type Validity = { errorId?: string };

type AriaValidity = { "aria-invalid": boolean; "aria-describedby"?: string };

export function ariaValidity({ errorId }: Validity): AriaValidity {
  return { "aria-invalid": errorId !== undefined, "aria-describedby": errorId };
}

/** The box that every kind of input is drawn in. */
export function controlFrame({ errorId }: Validity, className?: string | false): string {
  return mergeClasses(
    "min-h-12 flex-row items-center rounded-md border border-input bg-background",
    className,
    errorId !== undefined && "border-error",
  );
}

export type FieldProps = { label: string; error?: string; className?: string };

type LabelledProps = FieldProps & {
  outsideErrorId?: string;
  hideLabel?: boolean;
  note?: ReactNode;
  beside?: ReactNode;
  children: (validity: Validity) => ReactNode;
};

/** A label above a control and its error below. The control itself is named for screen readers. */
export function Field({
  label,
  hideLabel,
  error,
  note,
  outsideErrorId,
  beside,
  className,
  children,
}: LabelledProps): ReactNode {
  const errorId = useId();
  const control = children({ errorId: error === undefined ? outsideErrorId : errorId });
  return (
    <View className={mergeClasses("gap-1", className)}>
      {!hideLabel && (
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text aria-hidden size="sm" strong color="primary">
            {label}
          </Text>
          {note}
        </View>
      )}
      {/* With `false` the row stays, so that the control is not mounted again. */}
      {beside !== undefined ? (
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="shrink grow basis-[5rem]">{control}</View>
          {beside}
        </View>
      ) : (
        control
      )}
      {error !== undefined && (
        <LiveText id={errorId} color="error">
          {error}
        </LiveText>
      )}
    </View>
  );
}
