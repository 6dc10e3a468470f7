import { HEADER_HEIGHT, useTheme } from "@splitter/ui";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

export { toast } from "sonner-native";

/** Under the header, where the keyboard cannot cover a toast. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster
        position="top-center"
        theme={scheme}
        duration={3000}
        offset={insets.top + HEADER_HEIGHT}
        // The overlay would keep VoiceOver from the screen beneath it.
        fullWindowOverlay={false}
      />
    </GestureHandlerRootView>
  );
}
