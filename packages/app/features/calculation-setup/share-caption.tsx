import { Caption } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { shareTextOfAtom } from "./preview-atoms";

type ShareProps = { participantId: string };

export function ShareCaption(props: ShareProps): ReactNode {
  return (
    <Caption tabular>
      <ShareText {...props} />
    </Caption>
  );
}

/** Bare text, which is far cheaper to render again for everyone than the caption around it. */
function ShareText({ participantId }: ShareProps): ReactNode {
  return useAtomValue(shareTextOfAtom)(participantId);
}
