import { useTheme } from "@splitter/ui";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Toaster } from "sonner-native";

export { toast } from "sonner-native";

/** At the top, where the keyboard cannot cover a toast. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster position="top-center" theme={scheme} duration={3000} />
    </GestureHandlerRootView>
  );
}
