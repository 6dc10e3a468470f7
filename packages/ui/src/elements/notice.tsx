import type { ReactNode } from "react";
import { View } from "react-native";
import { AlertIcon } from "../icons";
import { mergeClasses } from "../utils/merge-classes";
import { Icon } from "./icon";
import { LiveText } from "./live-text";

type NoticeProps = { message: string; children?: ReactNode; className?: string };

/** A problem that stays on screen, with the buttons that answer it. */
export function Notice({ message, children, className }: NoticeProps): ReactNode {
  return (
    <View className={mergeClasses("gap-2 rounded-lg border border-destructive p-3", className)}>
      <View className="flex-row gap-2">
        <Icon glyph={AlertIcon} color="destructive" />
        <LiveText className="flex-1">{message}</LiveText>
      </View>
      {children}
    </View>
  );
}
