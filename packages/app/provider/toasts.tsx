import { LIMITED_TEXT_SCALE, useTheme } from "@splitter/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Toaster } from "sonner-native";

export { toast } from "sonner-native";

/** Over the header, clear of totals, main actions and the keyboard. Taps pass through to Back. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  return (
    <GestureHandlerRootView>
      {children}
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Toaster
          position="top-center"
          theme={scheme}
          invert
          duration={3000}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          toastOptions={{ style: { minHeight: 52, paddingVertical: 4, borderRadius: 8 } }}
          // The overlay would keep VoiceOver from the screen beneath it.
          fullWindowOverlay={false}
        />
      </View>
    </GestureHandlerRootView>
  );
}
