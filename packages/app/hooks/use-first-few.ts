import { useEffect, useState } from "react";
import { nextPaint } from "./next-paint";

/** Only the first few for a screen's first frame, so that it starts to slide in at once. */
export function useFirstFew<Item>(items: readonly Item[], count: number): readonly Item[] {
  const [isPainted, setIsPainted] = useState(items.length <= count);
  useEffect(() => {
    nextPaint().then(() => setIsPainted(true));
  }, []);
  return isPainted ? items : items.slice(0, count);
}
