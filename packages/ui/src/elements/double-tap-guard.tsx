import { createContext, type ReactNode, useContext, useEffect, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";

const GUARD_MS = 350;
/** How far the second tap of a pair may stray. Under half a control, so its neighbour stays free. */
const REACH = 20;

type Tap = { x: number; y: number; time: number };
type TapCheck = (event: GestureResponderEvent) => boolean;

type Guard = {
  isSecondTap: TapCheck;
  /** Whether the tap may act. One that may is the first half of the next pair. */
  admit: TapCheck;
};

const GuardContext = createContext<Guard>({ isSecondTap: () => false, admit: () => true });

export function useDoubleTapGuard(): Guard {
  return useContext(GuardContext);
}

/** A press from a keyboard or a screen reader has no place on the screen. */
function tapOf(event?: Partial<GestureResponderEvent>): Tap | undefined {
  const touch = event?.nativeEvent;
  if (!touch?.pageX) return undefined;
  return { x: touch.pageX, y: touch.pageY, time: touch.timestamp ?? event?.timeStamp };
}

function isPair(first?: Tap, second?: Tap): boolean {
  if (!first || !second) return false;
  const distance = Math.max(Math.abs(second.x - first.x), Math.abs(second.y - first.y));
  return distance <= REACH && second.time - first.time < GUARD_MS;
}

/**
 * Drops the second half of a double tap, whatever has appeared under the finger. Buttons go by the
 * taps' own times, which hold however busy the app is. Inputs and pickers ask nobody, so the spot
 * is also covered for that long.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const lastTap = useRef<Tap>(undefined);
  const [covered, setCovered] = useState<Tap>();

  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => setCovered(undefined), GUARD_MS);
    return () => clearTimeout(timer);
  }, [covered]);

  const isSecondTap: TapCheck = (event) => isPair(lastTap.current, tapOf(event));
  const admit: TapCheck = (event) => {
    if (isSecondTap(event)) return false;
    const tap = tapOf(event);
    lastTap.current = tap;
    setCovered(tap);
    return true;
  };

  // A browser moves the focus to whatever is pressed, and a busy one only after the cover has gone.
  const keepsFocus: object = {
    onMouseDown: (event: GestureResponderEvent): void => {
      if (isSecondTap(event)) event.preventDefault();
    },
  };

  return (
    <View {...keepsFocus} className="flex-1">
      <GuardContext value={{ isSecondTap, admit }}>{children}</GuardContext>
      {covered && (
        <View
          collapsable={false}
          className="absolute"
          style={{
            left: covered.x - REACH,
            top: covered.y - REACH,
            width: 2 * REACH,
            height: 2 * REACH,
            // In a browser, an open dialog switches this off for everything outside it.
            pointerEvents: "auto",
          }}
        />
      )}
    </View>
  );
}
