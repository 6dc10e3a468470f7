import { t } from "@lingui/core/macro";
import { isDamagedAtom } from "@splitter/app/atoms/stored/damage";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { DeadEnd } from "./dead-end";
import { StorageNotice } from "./storage-notice";

/** For a link to something that is not in the store. */
export function MissingRecord({
  of,
}: {
  of: "dishes" | "ingredients" | "calculations";
}): ReactNode {
  const title = {
    dishes: t`This dish is gone`,
    ingredients: t`This ingredient is gone`,
    calculations: t`This bill is gone`,
  }[of];
  if (!useAtomValue(isDamagedAtom)(of))
    return <DeadEnd title={title} message={t`It may have been deleted.`} />;
  return (
    <DeadEnd
      title={t`This can't be shown`}
      message={t`It may be among the data that could not be read.`}
    >
      <StorageNotice concerns={{ [of]: true }} />
    </DeadEnd>
  );
}
