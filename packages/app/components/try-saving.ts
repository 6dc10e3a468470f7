import { Refusal } from "@splitter/app/atoms/stored/write-action";
import { toast } from "@splitter/app/provider/toasts";

const TOAST = { id: "write-failure" };

function showFailure(message: string): void {
  toast.error(message, TOAST);
}

/** Runs a write, tells the user if it failed, and returns whether it went through. */
export function trySaving(
  write: () => void,
  showRefusal: (message: string) => void = showFailure,
): boolean {
  try {
    write();
    toast.dismiss(TOAST.id);
    return true;
  } catch (error) {
    if (error instanceof Refusal) showRefusal(error.message);
    else showFailure("Couldn't save, try again");
    return false;
  }
}
