import {
  calculationSchema,
  dishSchema,
  FORMAT_VERSION,
  ingredientSchema,
  type OlderCalculation,
  type OlderCollections,
  olderCalculationSchema,
  olderSettingsSchema,
  participantSchema,
  paymentSchema,
  settingsSchema,
} from "@splitter/core";
import { atom } from "jotai";
import * as z from "zod/mini";
import { listCodec, objectCodec, singleCodec } from "./codecs";
import { createSlot, type Slot } from "./slot";

/** What the keys hold, in whichever format. */
export type Stored = OlderCollections & { formatVersion: number };
export type StoredKey = keyof Stored;

// Data without a version is version 1.
const formatVersion = createSlot("formatVersion", atom(singleCodec(z.int().check(z.gte(1)), 1)));
const isOlderAtom = atom((get) => get(formatVersion.valueAtom) < FORMAT_VERSION);

/** The version is read first, since it says how to read the rest. A migration writes those in order. */
export const slots: { [Key in StoredKey]: Slot<Stored[Key]> } = {
  formatVersion,
  participants: createSlot("participants", atom(listCodec(participantSchema))),
  dishes: createSlot("dishes", atom(listCodec(dishSchema))),
  ingredients: createSlot("ingredients", atom(listCodec(ingredientSchema))),
  payments: createSlot("payments", atom(listCodec(paymentSchema))),
  calculations: createSlot(
    "calculations",
    atom((get) =>
      listCodec<OlderCalculation>(get(isOlderAtom) ? olderCalculationSchema : calculationSchema),
    ),
  ),
  settings: createSlot(
    "settings",
    atom((get) =>
      objectCodec<Stored["settings"]>(get(isOlderAtom) ? olderSettingsSchema : settingsSchema, {
        lastRoundingUnit: 1,
      }),
    ),
  ),
};

export const STORED_KEYS = Object.keys(slots) as StoredKey[];
export const COLLECTION_KEYS = STORED_KEYS.filter((key) => key !== "formatVersion");

/** For code that treats every key alike. */
export function slotOf<Value>(key: StoredKey): Slot<Value> {
  return slots[key] as Slot<unknown> as Slot<Value>;
}
