import { reloadStoredAtom } from "@splitter/app/atoms/stored/health";
import { watchOtherWriters } from "@splitter/app/device/storage";
import { createStore, Provider } from "jotai";
import { type ReactNode, useEffect, useState } from "react";

export function StoreHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createStore);
  useEffect(() => watchOtherWriters(() => store.set(reloadStoredAtom)), [store]);
  return <Provider store={store}>{children}</Provider>;
}
