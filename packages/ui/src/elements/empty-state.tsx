import type { ReactNode } from "react";
import { View } from "react-native";
import { type Glyph, Icon } from "./icon";
import { Heading, Text } from "./text";

type EmptyStateProps = { icon: Glyph; title: string; message: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-12">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-tint">
        <Icon glyph={icon} color="primary" size={28} />
      </View>
      <Heading className="max-w-full text-center">{title}</Heading>
      <Text color="subtle" className="max-w-full text-center">
        {message}
      </Text>
      {children && <View className="mt-4 max-w-full gap-2">{children}</View>}
    </View>
  );
}
