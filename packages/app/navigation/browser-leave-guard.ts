/** A phone has no tab to close or reload. */
export function useBrowserLeaveGuard(_hasChanges: boolean): void {}
