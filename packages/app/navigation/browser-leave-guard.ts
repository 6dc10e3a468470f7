/** A phone has no tab to close and no history of its own. */
export function useBrowserLeaveGuard(
  _hasChanges: boolean,
  _askToLeave: (leave: () => void) => void,
): void {}
