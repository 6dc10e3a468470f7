import { reloadStoredAtom } from "@splitter/app/atoms/stored/health";
import { watchOtherWriters } from "@splitter/app/device/storage";
import { useSetAtom } from "jotai";
import { useEffect } from "react";

/** Keeps the atoms in step with what other tabs save. */
export function useStoreSync(): void {
  const reloadStored = useSetAtom(reloadStoredAtom);
  useEffect(() => watchOtherWriters(() => reloadStored()), [reloadStored]);
}
