// A browser reports no keyboard. It shrinks the page by itself.
import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

export { Fragment as KeyboardProvider } from "react";
export { KeyboardAvoidingView } from "react-native";

/** A browser leaves a focused input where it is, even half hidden. */
function reveal({ target }: { target: unknown }): void {
  if (target instanceof HTMLInputElement) target.scrollIntoView({ block: "nearest" });
}

export function KeyboardAwareScrollView(props: ScrollViewProps): ReactNode {
  return <ScrollView {...props} onFocus={reveal} />;
}
