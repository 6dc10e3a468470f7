import * as z from "zod/mini";
import { FORMAT_VERSION, migrate } from "./formats/migrate";
import { olderCalculationSchema, olderSettingsSchema } from "./formats/older-schemas";
import { idsOf } from "./ids";
import {
  type Collections,
  calculationSchema,
  dishSchema,
  type Ingredient,
  ingredientSchema,
  participantSchema,
  paymentSchema,
  settingsSchema,
  timestampSchema,
} from "./model";
import { accept, type Parsed, refuse } from "./parsing/parsed";

const APP = "cooking-party-cost-splitter";
export const MAX_BACKUP_MEGABYTES = 50;

export type Backup = Collections & {
  formatVersion: number;
  savedAt: string;
  /** By storage key: text that could not be read. */
  unread: Record<string, readonly string[]>;
};

export type BackupProblem =
  | {
      reason:
        | "too-large"
        | "empty"
        | "not-a-backup"
        | "not-utf-8"
        | "cut-short"
        | "newer-format"
        | "bad-records";
    }
  | { reason: "stray-rows"; rows: readonly Ingredient[] };

/** Rows whose buyer or dish is missing, with no unreadable text to explain that. */
export function strayRowsIn({ participants, dishes, ingredients, unread }: Backup): Ingredient[] {
  const buyerIds = new Set(idsOf(participants));
  const dishIds = new Set(idsOf(dishes));
  return ingredients.filter(
    ({ buyerId, dishId }) =>
      !(buyerIds.has(buyerId) || unread.participants?.length) ||
      !(dishIds.has(dishId) || unread.dishes?.length),
  );
}

function listOf<Row extends { id: string }>(row: z.ZodMiniType<Row>): z.ZodMiniType<Row[]> {
  return z
    .array(row)
    .check(z.refine((rows) => new Set(rows.map(({ id }) => id)).size === rows.length));
}

const headerSchema = z.object({ app: z.literal(APP), formatVersion: z.unknown() });

// Parsing also puts each record's `id` first again, whatever the file's key order.
const backupSchema = z.object({
  formatVersion: z.int().check(z.gte(1)),
  savedAt: timestampSchema,
  participants: listOf(participantSchema),
  dishes: listOf(dishSchema),
  ingredients: listOf(ingredientSchema),
  calculations: listOf(calculationSchema),
  payments: listOf(paymentSchema),
  settings: settingsSchema,
  unread: z.record(z.string(), z.array(z.string())),
});

const olderBackupSchema = z.extend(backupSchema, {
  calculations: listOf(olderCalculationSchema),
  payments: z._default(listOf(paymentSchema), []),
  settings: olderSettingsSchema,
});

/** U+FFFD is escaped, so that a bare one in a file can only come from a wrong encoding. */
export function formatBackup(backup: Backup): string {
  return JSON.stringify({ app: APP, ...backup }).replace(/\ufffd/g, "\\ufffd");
}

/** Checks a whole backup file, and brings it up to the current format. */
export function parseBackup(text: string): Parsed<Backup, BackupProblem> {
  // Trimming also takes a byte-order mark off.
  const trimmed = text.trim();
  if (trimmed === "") return refuse("empty");
  // At the very end, it is a character that was cut in two.
  if (/\ufffd[^\ufffd]/.test(trimmed)) {
    return refuse(trimmed.replace(/\0/g, "").includes(APP) ? "not-utf-8" : "not-a-backup");
  }

  let file: unknown;
  try {
    file = JSON.parse(trimmed);
  } catch {
    return refuse(trimmed.includes(APP) ? "cut-short" : "not-a-backup");
  }
  const header = headerSchema.safeParse(file).data;
  if (!header) return refuse("not-a-backup");
  if (Number(header.formatVersion) > FORMAT_VERSION) return refuse("newer-format");

  const schema = header.formatVersion === FORMAT_VERSION ? backupSchema : olderBackupSchema;
  const backup = z.compile(schema).safeParse(file).data;
  if (!backup) return refuse("bad-records");

  const migrated = {
    ...backup,
    ...migrate(backup, backup.formatVersion),
    formatVersion: FORMAT_VERSION,
  };
  // Earlier versions of the app could write such rows themselves.
  const rows = backup.formatVersion < 3 ? [] : strayRowsIn(migrated);
  return rows.length > 0 ? refuse("stray-rows", { rows }) : accept(migrated);
}
