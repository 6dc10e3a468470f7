import { type RoundingUnit, type Settlement, settleSpending, sumOfRatios } from "@splitter/core";
import { atom, useAtomValue } from "jotai";
import { createContext, type ReactNode, useContext, useDeferredValue, useMemo } from "react";
import { roundingUnitAtom, sharersAtom, spendingAtom } from "./setup-atoms";

type Preview = {
  unit: RoundingUnit;
  ratioSum: number;
  settlement: Settlement;
  settleAt: (unit: RoundingUnit) => Settlement;
};

const choicesAtom = atom((get) => ({
  spending: get(spendingAtom),
  sharers: get(sharersAtom),
  unit: get(roundingUnitAtom),
}));

const PreviewContext = createContext<Preview | undefined>(undefined);

/** One person's step changes everyone's share. The step is drawn first, and the shares just after. */
export function PreviewProvider({ children }: { children: ReactNode }): ReactNode {
  const choices = useDeferredValue(useAtomValue(choicesAtom));
  const preview = useMemo(() => {
    const { spending, sharers, unit } = choices;
    if (!sharers.ok) return undefined;
    const settleAt = (at: RoundingUnit): Settlement => settleSpending(spending, sharers.value, at);
    return { unit, ratioSum: sumOfRatios(sharers.value), settlement: settleAt(unit), settleAt };
  }, [choices]);
  return <PreviewContext value={preview}>{children}</PreviewContext>;
}

/** The result so far. Absent while the ratios allow none. */
export function usePreview(): Preview | undefined {
  return useContext(PreviewContext);
}
