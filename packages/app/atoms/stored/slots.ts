import {
  type Collections,
  calculationSchema,
  dishSchema,
  ingredientSchema,
  participantSchema,
  type Settings,
  settingsSchema,
} from "@splitter/core";
import * as z from "zod/mini";
import { listCodec, objectCodec, singleCodec } from "./codecs";
import { createSlot, type Slot } from "./slot";

export type Stored = Collections & { formatVersion: number };
export type StoredKey = keyof Stored;

export const slots: { [Key in StoredKey]: Slot<Stored[Key]> } = {
  participants: createSlot("participants", listCodec(participantSchema)),
  dishes: createSlot("dishes", listCodec(dishSchema)),
  ingredients: createSlot("ingredients", listCodec(ingredientSchema)),
  calculations: createSlot("calculations", listCodec(calculationSchema)),
  settings: createSlot("settings", objectCodec<Settings>(settingsSchema, { lastRoundingUnit: 1 })),
  // Data without a version is version 1.
  formatVersion: createSlot("formatVersion", singleCodec(z.int().check(z.gte(1)), 1)),
};

export const STORED_KEYS = Object.keys(slots) as StoredKey[];
