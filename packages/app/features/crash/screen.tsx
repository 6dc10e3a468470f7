import { t } from "@lingui/core/macro";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { links } from "@splitter/app/navigation/links";
import { Appearance } from "@splitter/app/provider/appearance";
import { type ErrorBoundaryProps, router } from "expo-router";
import type { ReactNode } from "react";

/** Stands in for the whole layout, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const restart = async (): Promise<void> => {
    await retry();
    router.replace(links.dishes);
  };
  return (
    <Appearance>
      <DeadEnd
        pageTitle={t`Sorry`}
        title={t`Something went wrong`}
        message={t`Everything you saved is still on this device.`}
        wayBack={{ label: t`Back to dishes`, onPress: restart }}
      />
    </Appearance>
  );
}
