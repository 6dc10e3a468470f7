import { useLingui } from "@lingui/react/macro";
import { LIMITED_TEXT_SCALE, useTheme } from "@splitter/ui";
import type { CSSProperties, ReactNode } from "react";
import { Toaster } from "sonner";

export { toast } from "sonner";

const OVER_HEADER = { top: "calc(env(safe-area-inset-top) + 8px)", left: 8, right: 8 };
const LOOK: CSSProperties = {
  fontFamily: "Inter, system-ui, sans-serif",
  fontSize: `min(0.8125rem, ${13 * LIMITED_TEXT_SCALE}px)`,
  fontWeight: 600,
  color: "var(--background)",
  background: "var(--foreground)",
  border: "none",
  minHeight: 52,
  padding: "4px 12px",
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
        offset={OVER_HEADER}
        mobileOffset={OVER_HEADER}
        toastOptions={{ style: LOOK, descriptionClassName: "!text-background" }}
      />
    </>
  );
}
