import { openStoredAtom, reloadStoredAtom } from "@splitter/app/atoms/stored/write-action";
import { watchOtherWriters } from "@splitter/app/device/storage";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";

/** Migrates before the first screen is drawn, then keeps in step with what other tabs save. */
export function useStoredData(): void {
  const openStored = useSetAtom(openStoredAtom);
  const reloadStored = useSetAtom(reloadStoredAtom);
  useState(() => openStored());
  useEffect(() => watchOtherWriters(() => reloadStored()), [reloadStored]);
}
