import { t } from "@lingui/core/macro";
import { billByIdAtom, calculationsAtom } from "@splitter/app/atoms/bills";
import { saveDraftAtom } from "@splitter/app/atoms/draft-actions";
import { type DraftAtoms, draftAtomsFor } from "@splitter/app/atoms/drafts";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { links } from "@splitter/app/navigation/links";
import { type Bill, type Result, savedResult, unsavedResult } from "@splitter/core";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { ResultPage } from "./result-page";

/** With `id` it shows that saved calculation. Without, it shows the draft that `bill` names. */
export function ResultScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; bill?: string }>();
  const which = draftAtomsFor(params.bill);
  const { savedId, save } = useSaveDraft(which);
  const id = params.id ?? savedId;
  const saved = useAtomValue(calculationsAtom).find((calculation) => calculation.id === id);
  const bill = useAtomValue(billByIdAtom).get(saved?.billId ?? which.billId ?? "");
  const unsaved = useAtomValue(which.calculationAtom);
  const otherBillOf = useAtomValue(which.otherBillAtom);

  if (saved && bill) return <ResultPage result={savedResult(bill, saved)} bill={bill} />;
  if (id !== undefined) return <MissingRecord of="calculations" />;
  if (unsaved.ok && !unsaved.value.dishIds.some(otherBillOf))
    return <ResultPage result={unsavedResult(unsaved.value, bill)} bill={bill} save={save} />;
  return (
    <DeadEnd
      pageTitle={t`Result`}
      title={t`There is no result yet`}
      message={t`Choose the dishes and people first.`}
      wayBack={{
        label: t`Back to setup`,
        onPress: () => router.dismissTo(links.setup(which.billId)),
      }}
    />
  );
}

/** Saving ends the draft, so this screen stays and the setup beneath it goes. */
function useSaveDraft(which: DraftAtoms): { savedId?: string; save: () => Result | undefined } {
  const navigation = useNavigation();
  const saveDraft = useSetAtom(saveDraftAtom);
  // The route follows a moment after the store, and a second tap can come before either.
  const [savedId, setSavedId] = useState<string>();
  const savedBill = useRef<Bill>(undefined);

  function saveOnce(): void {
    savedBill.current = saveDraft(which);
    const { id } = savedBill.current.standing;
    setSavedId(id);
    navigation.dispatch((state) => {
      const own = state.routes
        .slice(-1)
        .map((route) => ({ ...route, params: { id }, path: undefined }));
      return CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), ...own],
      });
    });
  }

  return {
    savedId,
    save: () => {
      if (!savedBill.current) trySaving(saveOnce);
      return savedBill.current && savedResult(savedBill.current);
    },
  };
}
