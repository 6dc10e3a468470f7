import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAwareScrollView, KeyboardStickyView } from "../utils/keyboard";
import { PageFooter } from "./page";

/** Enough for the rest of an input's frame and its error. */
const ROOM_UNDER_CARET = 60;

type FormScrollProps = { footer: ReactNode; children: ReactNode };

/** A form's body and footer. The field being typed in stays above both footer and keyboard. */
export function FormScroll({ footer, children }: FormScrollProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-4 pt-1 pb-4">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <PageFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </PageFooter>
      </KeyboardStickyView>
    </>
  );
}
