import { t } from "@lingui/core/macro";
import { DeadEnd } from "@splitter/app/components/dead-end";
import type { ReactNode } from "react";

export function NotFoundScreen(): ReactNode {
  return (
    <DeadEnd
      title={t`There is no such page`}
      message={t`The link may be mistyped or out of date.`}
    />
  );
}
