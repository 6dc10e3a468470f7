import { t } from "@lingui/core/macro";
import { editDraftAtom } from "@splitter/app/atoms/draft-actions";
import { type DraftAtoms, draftAtomsFor, NEW_BILL } from "@splitter/app/atoms/drafts";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { formatDateRange } from "@splitter/app/wording/formats";
import type { Draft } from "@splitter/core";
import { useLocalSearchParams } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { createContext, type ReactNode, useContext } from "react";

const DraftContext = createContext(NEW_BILL);

/** Gives its children the draft that the route names. */
export function DraftScope({ children }: { children: ReactNode }): ReactNode {
  const which = draftAtomsFor(useLocalSearchParams<{ bill?: string }>().bill);
  const bill = useAtomValue(which.billAtom);
  if (which.billId && !bill) return <MissingRecord of="calculations" />;
  return (
    <DraftContext key={which.billId} value={which}>
      {children}
    </DraftContext>
  );
}

export function useDraft(): DraftAtoms {
  return useContext(DraftContext);
}

/** The function returns whether the change was stored. It shows on screen either way. */
export function useEditDraft(): (edit: (draft: Draft) => Draft) => boolean {
  const which = useDraft();
  const editDraft = useSetAtom(editDraftAtom);
  return (edit) => trySaving(() => editDraft(which, edit));
}

/** Names the bill that is being corrected, if there is one. */
export function useSubtitle(): string | undefined {
  const bill = useAtomValue(useDraft().billAtom);
  return bill && t`Correcting the ${{ dates: formatDateRange(bill.standing.dishes) }} bill`;
}
