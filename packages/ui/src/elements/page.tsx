import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackIcon } from "../icons";
import { PHONE_WIDTH } from "../theme/tokens";
import { mergeClasses } from "../utils/merge-classes";
import { Button } from "./button";
import { Caption, Heading, TextBlock } from "./text";

/** How wide a page's content is, inside its padding. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, PHONE_WIDTH) - 32;
}

type PageProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  headerActions?: ReactNode;
  children: ReactNode;
};

/** Every screen's frame: inside the safe area, and no wider than a phone. */
export function Page({ title, subtitle, onBack, headerActions, children }: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-phone flex-1 self-center">
        <View className="min-h-16 flex-row flex-wrap content-center items-center px-2 pt-3 pb-2">
          <TextBlock isLimited>
            {onBack && (
              <Button label={t`Back`} icon={BackIcon} iconOnly variant="ghost" onPress={onBack} />
            )}
            <View className={onBack ? "shrink grow basis-20 pr-1" : "max-w-full grow pl-2"}>
              <Heading level={1} numberOfLines={2}>
                {title}
              </Heading>
              {subtitle !== undefined && <Caption numberOfLines={2}>{subtitle}</Caption>}
            </View>
            {headerActions && (
              <View className="ml-auto shrink flex-row flex-wrap">{headerActions}</View>
            )}
          </TextBlock>
        </View>
        {children}
      </View>
    </View>
  );
}

/** Holds a page's main actions within thumb reach. */
export function PageFooter(props: Pick<ViewProps, "children" | "onLayout">): ReactNode {
  return (
    <TextBlock isLimited>
      <View
        {...props}
        testID="footer"
        className="gap-2 border-border border-t bg-background px-4 py-3"
      />
    </TextBlock>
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
