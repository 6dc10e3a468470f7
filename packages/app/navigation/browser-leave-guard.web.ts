import { useEffect } from "react";

let guardHistory: ((event: PopStateEvent) => void) | undefined;

// Listeners run in the order they were added, and this one must come before the router's.
window.addEventListener("popstate", (event) => guardHistory?.(event));

/** Covers the ways out that the router cannot stop: reload, closing, and the browser's Back. */
export function useBrowserLeaveGuard(
  hasChanges: boolean,
  askToLeave: (leave: () => void) => void,
): void {
  useEffect(() => {
    if (!hasChanges) return;
    const here = { state: history.state, url: location.href };
    const guardUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    const standDown = (): void => {
      guardHistory = undefined;
      window.removeEventListener("beforeunload", guardUnload);
    };

    window.addEventListener("beforeunload", guardUnload);
    guardHistory = (event) => {
      event.stopImmediatePropagation();
      history.pushState(here.state, "", here.url);
      askToLeave(() => {
        standDown();
        history.back();
      });
    };
    return standDown;
  }, [hasChanges, askToLeave]);
}
