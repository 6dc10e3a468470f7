import { t } from "@lingui/core/macro";
import { makeBackup } from "@splitter/app/atoms/backup";
import { discardUnreadAtom, hasUnreadAtom } from "@splitter/app/atoms/stored/damage";
import { reloadStoredAtom } from "@splitter/app/atoms/stored/write-action";
import { RestoreButton } from "@splitter/app/components/restore-button";
import { files } from "@splitter/app/device/files";
import { showFailure, showSuccess } from "@splitter/app/feedback/toast";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import { nextPaint } from "@splitter/app/hooks/next-paint";
import { useSingleFlight } from "@splitter/app/hooks/use-single-flight";
import { formatBackup, today } from "@splitter/core";
import { BackUpIcon, Button, Caption, Card, Heading, usePrompt, WrapRow } from "@splitter/ui";
import { useAtomValue, useStore } from "jotai";
import { type ReactNode, useState } from "react";

/** False if the user is known to have cancelled. */
type Keep = (name: string, text: string) => Promise<boolean>;

// A share sheet does not say what became of the file, so nothing is claimed.
const give: Keep = (name, text) => files.give(name, text).then(() => true);

const saveToFolder: Keep = async (name, text) => {
  const isSaved = (await files.saveToFolder?.(name, text)) ?? false;
  if (isSaved) showSuccess(t`Backup saved`);
  return isSaved;
};

export function BackupCard(): ReactNode {
  const store = useStore();
  const hasUnread = useAtomValue(hasUnreadAtom);
  const ask = usePrompt();
  const confirmDelete = useConfirmDelete();
  const { busyWith, run } = useSingleFlight();
  const [isBackedUp, setIsBackedUp] = useState(false);

  function backUpWith(keep: Keep): void {
    const task = async (): Promise<void> => {
      await nextPaint();
      store.set(reloadStoredAtom);
      const name = t`cost-splitter-backup-${{ date: today() }}`;
      if (await keep(`${name}.json`, formatBackup(makeBackup(store.get)))) setIsBackedUp(true);
    };
    run("back-up", () =>
      task().catch((error) => showFailure(t`Couldn't make the backup, try again`, error)),
    );
  }

  function backUp(): void {
    if (!files.saveToFolder) backUpWith(give);
    else {
      ask({
        title: t`Where should the backup go?`,
        message: t`Choose a place that you can reach from a new phone.`,
        answers: [
          { label: t`Send to another app`, variant: "secondary", onPress: () => backUpWith(give) },
          { label: t`Save to Files`, onPress: () => backUpWith(saveToFolder) },
        ],
      });
    }
  }

  return (
    <Card className="gap-3 pb-4">
      <Heading>{t`Your data`}</Heading>
      <Caption>{t`Your data lives only on this device. Back it up before you change phones.`}</Caption>
      <WrapRow>
        <Button
          label={t`Back up`}
          icon={BackUpIcon}
          busy={busyWith !== undefined}
          className="grow"
          onPress={backUp}
        />
        <RestoreButton label={t`Restore`} variant="outline" className="grow" />
      </WrapRow>
      {hasUnread && (
        <>
          <Caption>
            {t`Some data could not be read, and still takes up room. A backup keeps it, so you can delete it here once you have made one.`}
          </Caption>
          <Button
            label={t`Delete unreadable data`}
            variant="outline"
            color="destructive"
            disabled={!isBackedUp}
            onPress={() =>
              confirmDelete({
                title: t`Delete the unreadable data?`,
                message: t`Check that you kept the backup file, which will hold the only copy. Everything readable stays.`,
                remove: () => store.set(discardUnreadAtom),
              })
            }
          />
        </>
      )}
    </Card>
  );
}
