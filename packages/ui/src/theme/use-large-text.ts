import { useTextScale } from "./text-scale";
import { LIMITED_TEXT_SCALE } from "./tokens";

/** Whether the user's text is so large that anything inessential should give way to it. */
export function useLargeText(): boolean {
  return useTextScale() > LIMITED_TEXT_SCALE;
}
