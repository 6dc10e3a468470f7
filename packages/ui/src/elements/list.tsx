import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { View, type ViewProps } from "react-native";

export type ListHandle<Item> = FlashListRef<Item>;

const PADDING = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 };
// Left on, it would hold the scroll position and so hide a new first row.
const NO_ANCHORING = { disabled: true };

function RowGap(): ReactNode {
  return <View className="h-2" />;
}

/** A row that was just removed may still report its size, of 0, and FlashList throws at that. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  return (
    <View
      {...props}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
    />
  );
}

/** Rows are recycled, so they must keep no state of their own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<ListHandle<Item>> },
): ReactNode {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      drawDistance={200}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}
