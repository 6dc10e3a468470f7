import { type ReactNode, useRef, useState } from "react";
import { mergeClasses } from "../utils/merge-classes";
import { Button, type ButtonProps } from "./button";

const GLIDE_GAP_MS = 100;

let lastScrollTime = 0;
window.addEventListener("scroll", ({ timeStamp }) => (lastScrollTime = timeStamp), true);

/** Pressed as the finger lifts, which spares the browser imitating a mouse and painting twice. */
export function QuickButton({ onPress, className, ...props }: ButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const isTap = useRef(false);
  return (
    <Button
      {...props}
      onPress={onPress}
      className={mergeClasses(className, isHeld && "bg-input")}
      // A touch that stops a gliding list, or begins a drag, is left to the browser.
      onPointerDown={({ timeStamp }) => (isTap.current = timeStamp - lastScrollTime > GLIDE_GAP_MS)}
      onPointerCancel={() => (isTap.current = false)}
      onPressIn={() => setIsHeld(true)}
      onPressOut={(event) => {
        setIsHeld(false);
        // A key's release comes bare, with no native event inside.
        const release = event.nativeEvent as unknown as Event | undefined;
        if (release?.type !== "touchend" || !isTap.current) return;
        event.preventDefault();
        onPress();
      }}
    />
  );
}
