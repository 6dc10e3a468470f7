import { plural, t } from "@lingui/core/macro";
import {
  type Backup,
  type BackupProblem,
  type Collections,
  MAX_BACKUP_MEGABYTES,
  strayRowsIn,
} from "@splitter/core";
import type { Question } from "@splitter/ui";
import {
  countDishes,
  countIngredients,
  countParticipants,
  formatNames,
  formatTime,
  joinWithDots,
} from "./formats";

const NAMED_ROWS = 3;

type Lists = Omit<Collections, "settings" | "payments">;

export function describeBackupProblem(problem: BackupProblem): string {
  if (problem.reason === "stray-rows") {
    const names = formatNames(problem.rows, NAMED_ROWS);
    return t`It lacks the buyer or the dish of ${names}. Nothing was changed.`;
  }
  return {
    "too-large": t`It is over ${MAX_BACKUP_MEGABYTES} MB, which is too large for a backup. Nothing was changed.`,
    empty: t`The file is empty. Nothing was changed.`,
    "not-a-backup": t`It is not a backup made by this app. Nothing was changed.`,
    "not-utf-8": t`It was saved again in another text encoding than UTF-8, which garbles names. Nothing was changed.`,
    "cut-short": t`The file is cut short or damaged. Nothing was changed.`,
    "newer-format": t`It was made by a newer version of the app. Update the app, then try again. Nothing was changed.`,
    "bad-records": t`Some records in it are missing or damaged. Nothing was changed.`,
  }[problem.reason];
}

function describeContents({ dishes, ingredients, participants, calculations }: Lists): string {
  const count = calculations.length;
  const saved = plural(count, { one: "# saved calculation", other: "# saved calculations" });
  return [
    joinWithDots(countDishes(dishes.length), countIngredients(ingredients.length)),
    joinWithDots(countParticipants(participants.length), saved),
  ].join("\n");
}

export function describeRestore(
  backup: Backup,
  current: Lists,
  hasUnread: boolean,
): Pick<Question, "message" | "warning"> {
  const time = formatTime(backup.savedAt);
  const names = formatNames(strayRowsIn(backup), NAMED_ROWS);
  const hasData = hasUnread || Object.values(current).some(({ length }) => length > 0);
  const lines = [t`The backup of ${time} holds:`, describeContents(backup)];
  if (names !== "") lines.push(t`It lacks the buyer or the dish of ${names}.`);
  lines.push(
    "",
    ...(hasData
      ? [t`This device holds:`, describeContents(current)]
      : [t`There is nothing on this device to replace.`]),
  );
  if (hasUnread) lines.push(t`Data that could not be read is replaced too.`);
  return {
    message: lines.join("\n"),
    warning: hasData ? t`It replaces everything on this device.` : undefined,
  };
}
