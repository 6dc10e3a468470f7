import type { ReactNode } from "react";

/** On a phone the fonts are built into the app by app.config.ts. */
export function FontFaces(): ReactNode {
  return null;
}
