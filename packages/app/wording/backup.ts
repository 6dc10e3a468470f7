import { plural, t } from "@lingui/core/macro";
import {
  type Backup,
  type BackupProblem,
  type Collections,
  MAX_BACKUP_MEGABYTES,
} from "@splitter/core";
import { countDishes, countIngredients, countParticipants, formatTime, joinFacts } from "./formats";

type Lists = Omit<Collections, "settings" | "payments">;

export function describeBackupProblem({ reason }: BackupProblem): string {
  return {
    "too-large": t`It is over ${MAX_BACKUP_MEGABYTES} MB, which is too large for a backup. Nothing was changed.`,
    empty: t`The file is empty. Nothing was changed.`,
    "not-a-backup": t`It is not a backup made by this app. Nothing was changed.`,
    "not-utf-8": t`It was saved again in another text encoding than UTF-8, which garbles names. Nothing was changed.`,
    "cut-short": t`The file is cut short or damaged. Nothing was changed.`,
    "newer-format": t`It was made by a newer version of the app. Update the app, then try again. Nothing was changed.`,
    "bad-records": t`Some records in it are missing or damaged. Nothing was changed.`,
  }[reason];
}

function describeContents({ dishes, ingredients, participants, calculations }: Lists): string {
  const count = calculations.length;
  const saved = plural(count, { one: "# saved calculation", other: "# saved calculations" });
  return [
    joinFacts(countDishes(dishes.length), countIngredients(ingredients.length)),
    joinFacts(countParticipants(participants.length), saved),
  ].join("\n");
}

export function describeRestore(backup: Backup, current: Lists, hasUnread: boolean): string {
  const time = formatTime(backup.savedAt);
  const replaced =
    hasUnread || Object.values(current).some(({ length }) => length > 0)
      ? [t`It replaces everything on this device:`, describeContents(current)]
      : [t`There is nothing on this device to replace.`];
  if (hasUnread) replaced.push(t`Data that could not be read is replaced too.`);
  return [t`The backup of ${time} holds:`, describeContents(backup), "", ...replaced].join("\n");
}
