import { t } from "@lingui/core/macro";
import { damagesAtom } from "@splitter/app/atoms/stored/damage";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { DeadEnd } from "./dead-end";
import { StorageNotice } from "./storage-notice";

/** For a link to something that is not in the store. */
export function MissingRecord({ title }: { title: string }): ReactNode {
  const isDamaged = useAtomValue(damagesAtom).length > 0;
  if (!isDamaged) return <DeadEnd title={title} message={t`It may have been deleted.`} />;
  return (
    <DeadEnd
      title={t`This can't be shown`}
      message={t`It may be among the data that could not be read.`}
    >
      <StorageNotice className="mx-4" />
    </DeadEnd>
  );
}
