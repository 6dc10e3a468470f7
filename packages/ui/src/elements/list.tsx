import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { KeyboardAvoidingView } from "../utils/keyboard";

export type ListHandle<Item> = FlashListRef<Item>;
export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<ListHandle<Item>> };

const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };
// Left on, it would hold the scroll position and so hide a new first row.
const NO_ANCHORING = { disabled: true };

function RowGap(): ReactNode {
  return <View className="h-2" />;
}

/**
 * A size can arrive after its cell was reused for another row. The handler of that time would look
 * for a row that may be gone, and throw.
 */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

/** Rows are recycled, so they must keep no state of their own. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  return (
    // Android is edge-to-edge, so there too the window does not shrink for the keyboard.
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <FlashList
        contentContainerStyle={PADDING}
        drawDistance={200}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={RowGap}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHORING}
        {...props}
      />
    </KeyboardAvoidingView>
  );
}
