import { useLingui } from "@lingui/react/macro";
import { HEADER_HEIGHT, useTheme } from "@splitter/ui";
import type { CSSProperties, ReactNode } from "react";
import { Toaster } from "sonner";

export { toast } from "sonner";

const UNDER_HEADER = { top: `calc(env(safe-area-inset-top) + ${HEADER_HEIGHT}px)` };
const LOOK: CSSProperties = {
  fontFamily: "Inter, system-ui, sans-serif",
  fontSize: "0.875rem",
  fontWeight: 600,
  color: "var(--background)",
  background: "var(--foreground)",
  border: "none",
  padding: "12px 16px",
  pointerEvents: "none",
};

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  const { t } = useLingui();
  return (
    <>
      {children}
      <Toaster
        position="top-center"
        theme={scheme}
        duration={3000}
        visibleToasts={1}
        customAriaLabel={t`Notifications`}
        offset={UNDER_HEADER}
        mobileOffset={UNDER_HEADER}
        toastOptions={{ style: LOOK }}
      />
    </>
  );
}
