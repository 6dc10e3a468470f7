import type { ReactNode } from "react";
import { View } from "react-native";
import { useLargeText } from "../theme/use-large-text";
import { type Glyph, Icon } from "./icon";
import { Heading, Text, TextBlock } from "./text";

type EmptyStateProps = { icon: Glyph; title: string; message: string; children?: ReactNode };

/** At a large text size the picture gives way, so that the button stays on a small screen. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const isLarge = useLargeText();
  return (
    <View className={isLarge ? "items-center gap-2 p-2" : "items-center gap-2 px-4 py-8"}>
      {!isLarge && (
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-tint">
          <Icon glyph={icon} color="primary" size={28} />
        </View>
      )}
      <TextBlock isLimited>
        <Heading className="max-w-full text-center">{title}</Heading>
        <Text color="subtle" className="max-w-full text-center">
          {message}
        </Text>
        {children && <View className="mt-4 max-w-full gap-2">{children}</View>}
      </TextBlock>
    </View>
  );
}
