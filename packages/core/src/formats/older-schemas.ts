// Formats 1 and 2, where they differ from today's. These also read what a migration that was
// stopped has written already.
import * as z from "zod/mini";
import {
  type Collections,
  calculationSchema,
  participantChoicesSchema,
  settingsSchema,
} from "../model";

const text = z.string();

export const olderCalculationSchema = z
  .object({
    ...calculationSchema.shape,
    billId: z.optional(text),
    replacedIds: z.optional(z.array(text)),
  })
  .check(z.refine((older) => z.validate(calculationSchema, { ...older, billId: "" })));

const setupSchema = z.object({
  dishIds: z.array(text),
  participants: z.record(
    text,
    z.extend(participantChoicesSchema, {
      presence: z.optional(z.enum(["buyer", "added", "removed"])),
    }),
  ),
  /** By a calculation's id and a place in its payments and transfers: "id:0". */
  paid: z.record(text, z.boolean()),
  party: z.optional(z.object({ savedId: z.optional(text), isFinished: z.boolean() })),
});

export const olderSettingsSchema = z.extend(settingsSchema, {
  setup: z.optional(setupSchema),
  /** Counts of dismissed texts. They could hide later damage, so they are not carried over. */
  dismissedUnread: z.optional(z.record(text, z.int())),
});

export type OlderCalculation = z.infer<typeof olderCalculationSchema>;
export type OlderSetup = z.infer<typeof setupSchema>;
export type OlderCollections = Omit<Collections, "calculations" | "settings"> & {
  calculations: readonly OlderCalculation[];
  settings: z.infer<typeof olderSettingsSchema>;
};
