import { t } from "@lingui/core/macro";
import { Refusal } from "@splitter/app/atoms/stored/refusal";
import { isStoreFull } from "@splitter/app/device/storage/types";
import { describeWriteProblem } from "@splitter/app/wording/write-problems";
import { hideToast, showFailure } from "./toast";

export function showWriteFailure(error: unknown, showRefusal?: (message: string) => void): void {
  if (!(error instanceof Refusal)) {
    const advice = t`Storage is full. Back up, then delete old data.`;
    showFailure(t`Couldn't save, try again`, error, isStoreFull(error) ? advice : undefined);
  } else if (showRefusal) showRefusal(describeWriteProblem(error.problem));
  else showFailure(describeWriteProblem(error.problem), error);
}

/** Runs a write, tells the user if it failed, and returns whether it went through. */
export function trySaving(write: () => void, showRefusal?: (message: string) => void): boolean {
  try {
    write();
    hideToast();
    return true;
  } catch (error) {
    showWriteFailure(error, showRefusal);
    return false;
  }
}
