// A browser reports no keyboard. It shrinks the page by itself.
import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

export { Fragment as KeyboardProvider } from "react";
export { View as KeyboardAvoidingView, View as KeyboardStickyView } from "react-native";

/** A browser leaves a focused input where it is, even half hidden or pushed out of view. */
function reveal(): void {
  const focused = document.activeElement;
  if (focused instanceof HTMLInputElement) focused.scrollIntoView({ block: "nearest" });
}

export function KeyboardAwareScrollView(props: ScrollViewProps): ReactNode {
  return <ScrollView {...props} onFocus={reveal} onLayout={reveal} onContentSizeChange={reveal} />;
}
