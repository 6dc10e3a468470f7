import { useTheme } from "@splitter/ui";
import type { CSSProperties, ReactNode } from "react";
import { Toaster } from "sonner";

export { toast } from "sonner";

const BELOW_HEADER = { top: 52 };
const LOOK: CSSProperties = {
  fontFamily: "Inter, system-ui, sans-serif",
  fontSize: "0.875rem",
  fontWeight: 600,
  color: "var(--background)",
  background: "var(--foreground)",
  border: "none",
  pointerEvents: "none",
};

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  return (
    <>
      {children}
      <Toaster
        position="top-center"
        theme={scheme}
        duration={3000}
        offset={BELOW_HEADER}
        mobileOffset={BELOW_HEADER}
        toastOptions={{ style: LOOK }}
      />
    </>
  );
}
