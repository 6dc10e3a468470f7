import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackIcon } from "../icons";
import { KeyboardAvoidingView } from "../utils/keyboard";
import { mergeClasses } from "../utils/merge-classes";
import { Button } from "./button";
import { Heading } from "./text";

export const HEADER_HEIGHT = 48;

type PageProps = {
  title: string;
  onBack?: () => void;
  headerActions?: ReactNode;
  children: ReactNode;
};

/** Every screen's frame: inside the safe area, above the keyboard, and no wider than a phone. */
export function Page({ title, onBack, headerActions, children }: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {/* Android is edge-to-edge, so there too the window does not shrink for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-phone flex-1 self-center">
          <View className="min-h-12 flex-row flex-wrap items-center px-2">
            {onBack && (
              <Button label="Back" icon={BackIcon} iconOnly variant="ghost" onPress={onBack} />
            )}
            <Heading
              level={1}
              numberOfLines={2}
              className={onBack ? "shrink grow basis-20 py-1 pr-2" : "grow pl-2"}
            >
              {title}
            </Heading>
            {headerActions && <View className="shrink flex-row flex-wrap">{headerActions}</View>}
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Holds a page's main actions within thumb reach. */
export function PageFooter(props: Pick<ViewProps, "children" | "onLayout">): ReactNode {
  return (
    <View
      {...props}
      testID="footer"
      className="gap-2 border-border border-t bg-background px-4 py-2"
    />
  );
}

/** Sets controls side by side, and stacks them when they no longer fit. */
export function WrapRow({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactNode {
  return <View className={mergeClasses("flex-row flex-wrap gap-2", className)}>{children}</View>;
}
