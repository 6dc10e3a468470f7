import { t } from "@lingui/core/macro";
import { makeBackup } from "@splitter/app/atoms/backup";
import { discardUnreadAtom, hasUnreadAtom } from "@splitter/app/atoms/stored/damage";
import { reloadStoredAtom } from "@splitter/app/atoms/stored/write-action";
import { RestoreButton } from "@splitter/app/components/restore-button";
import { files } from "@splitter/app/device/files";
import { showFailure } from "@splitter/app/feedback/toast";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import { nextPaint } from "@splitter/app/hooks/next-paint";
import { useSingleFlight } from "@splitter/app/hooks/use-single-flight";
import { formatBackup, today } from "@splitter/core";
import { BackUpIcon, Button, Caption, Card, Heading, WrapRow } from "@splitter/ui";
import { useAtomValue, useStore } from "jotai";
import { type ReactNode, useState } from "react";

export function BackupCard(): ReactNode {
  const store = useStore();
  const hasUnread = useAtomValue(hasUnreadAtom);
  const confirmDelete = useConfirmDelete();
  const { busyWith, run } = useSingleFlight();
  const [isBackedUp, setIsBackedUp] = useState(false);

  async function backUp(): Promise<void> {
    await nextPaint();
    store.set(reloadStoredAtom);
    await files.give(
      `${t`cost-splitter-backup-${{ date: today() }}`}.json`,
      formatBackup(makeBackup(store.get)),
    );
    setIsBackedUp(true);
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
          onPress={() =>
            run("back-up", () =>
              backUp().catch((error) => showFailure(t`Couldn't make the backup, try again`, error)),
            )
          }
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
