import { useNavigation } from "expo-router";
import { useEffect } from "react";

const guards = new Set<(event: PopStateEvent) => void>();

// Listeners run in the order they were added, and this one must come before the router's.
window.addEventListener("popstate", (event) => {
  for (const guard of guards) guard(event);
});

/** Covers the ways out that the router cannot stop: reload, closing, and the browser's Back. */
export function useBrowserLeaveGuard(
  hasChanges: boolean,
  askToLeave: (leave: () => void) => void,
): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!hasChanges) return;
    const here = { state: history.state, url: location.href };
    const guardUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    const standDown = (): void => {
      guards.delete(guardHistory);
      window.removeEventListener("beforeunload", guardUnload);
    };

    const guardHistory = (event: PopStateEvent): void => {
      // Coming back from a screen that was opened over the form is not leaving it.
      if (!navigation.isFocused() || location.href === here.url) return;
      event.stopImmediatePropagation();
      history.pushState(here.state, "", here.url);
      askToLeave(() => {
        standDown();
        history.back();
      });
    };
    window.addEventListener("beforeunload", guardUnload);
    guards.add(guardHistory);
    return standDown;
  }, [hasChanges, askToLeave, navigation]);
}
