import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/**
 * Words above a footer's buttons. Its usual height holds two lines, so the footer stays still as
 * they change. At a large text size it scrolls, to leave room for the form.
 */
export function FooterNote({
  children,
  testID,
}: {
  children: ReactNode;
  testID?: string;
}): ReactNode {
  return (
    <ScrollView
      testID={testID}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="-my-1 max-h-32 grow-0"
      contentContainerClassName="min-h-11 justify-center"
    >
      {children}
    </ScrollView>
  );
}
