import { t } from "@lingui/core/macro";
import { restoreBackupAtom } from "@splitter/app/atoms/backup";
import { calculationsAtom } from "@splitter/app/atoms/bills";
import { dishesAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom } from "@splitter/app/atoms/ingredients";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { hasUnreadAtom } from "@splitter/app/atoms/stored/damage";
import { files } from "@splitter/app/device/files";
import { isStoreFull } from "@splitter/app/device/storage/types";
import { showFailure, showSuccess } from "@splitter/app/feedback/toast";
import { showWriteFailure } from "@splitter/app/feedback/try-saving";
import { nextPaint } from "@splitter/app/hooks/next-paint";
import { useSingleFlight } from "@splitter/app/hooks/use-single-flight";
import { describeBackupProblem, describeRestore } from "@splitter/app/wording/backup";
import { type Backup, MAX_BACKUP_MEGABYTES, parseBackup, refuse } from "@splitter/core";
import { Button, type ButtonProps, RestoreIcon, usePrompt } from "@splitter/ui";
import { useStore } from "jotai";
import type { ReactNode } from "react";

/** Picks a backup file, checks it, asks, and restores it. */
export function RestoreButton(look: Omit<ButtonProps, "onPress">): ReactNode {
  const store = useStore();
  const ask = usePrompt();
  const { busyWith, run } = useSingleFlight();

  async function restore(backup: Backup): Promise<void> {
    await nextPaint();
    try {
      store.set(restoreBackupAtom, backup);
      showSuccess(t`Backup restored`);
    } catch (error) {
      if (!isStoreFull(error)) return showWriteFailure(error);
      ask({
        title: t`Can't restore this file`,
        message: t`It is too large for this browser. Nothing was changed.`,
      });
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    const isTooLarge = file.byteCount > MAX_BACKUP_MEGABYTES * 1e6;
    const backup = isTooLarge ? refuse("too-large") : parseBackup(await file.readText());
    if (!backup.ok)
      return ask({ title: t`Can't restore this file`, message: describeBackupProblem(backup) });

    const current = {
      participants: store.get(rosterAtom),
      dishes: store.get(dishesAtom),
      ingredients: store.get(ingredientsAtom),
      calculations: store.get(calculationsAtom),
    };
    ask({
      title: t`Restore this backup?`,
      ...describeRestore(backup.value, current, store.get(hasUnreadAtom)),
      answers: [
        {
          label: t`Restore`,
          variant: current.dishes.length > 0 ? "destructive" : "solid",
          onPress: () => run("restore", () => restore(backup.value)),
        },
      ],
    });
  }

  return (
    <Button
      {...look}
      icon={RestoreIcon}
      busy={busyWith !== undefined}
      onPress={() =>
        run("choose", () =>
          chooseFile().catch((error) => showFailure(t`Couldn't read the file, try again`, error)),
        )
      }
    />
  );
}
