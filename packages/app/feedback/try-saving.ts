import { Refusal } from "@splitter/app/atoms/stored/write-action";
import { hideToast, showFailure } from "./toast";

/** Runs a write, tells the user if it failed, and returns whether it went through. */
export function trySaving(write: () => void, showRefusal?: (message: string) => void): boolean {
  try {
    write();
    hideToast();
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) showFailure("Couldn't save, try again", error);
    else if (showRefusal) showRefusal(error.message);
    else showFailure(error.message, error);
    return false;
  }
}
