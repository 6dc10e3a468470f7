import { DeadEnd } from "@splitter/app/components/dead-end";
import type { ReactNode } from "react";

export function NotFoundScreen(): ReactNode {
  return (
    <DeadEnd title="There is no such page" message="The link may be mistyped or out of date." />
  );
}
