import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { View } from "react-native";

export type ListHandle<Item> = FlashListRef<Item>;

const PADDING = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 };
// Left on, it would hold the scroll position and so hide a new first row.
const NO_ANCHORING = { disabled: true };

function RowGap(): ReactNode {
  return <View className="h-2" />;
}

/** Rows are recycled, so they must keep no state of their own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<ListHandle<Item>> },
): ReactNode {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}
