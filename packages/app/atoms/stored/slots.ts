import {
  type Calculation,
  calculationSchema,
  type Dish,
  dishSchema,
  type Ingredient,
  ingredientSchema,
  type Participant,
  participantSchema,
  type Settings,
  settingsSchema,
} from "@splitter/core";
import * as z from "zod/mini";
import { listCodec, singleCodec } from "./codecs";
import { createSlot, type Slot } from "./slot";

export const FORMAT_VERSION = 1;

export type Collections = {
  participants: readonly Participant[];
  dishes: readonly Dish[];
  ingredients: readonly Ingredient[];
  calculations: readonly Calculation[];
  settings: Settings;
};

export const slots: { [Key in keyof Collections]: Slot<Collections[Key]> } = {
  participants: createSlot("participants", listCodec(participantSchema)),
  dishes: createSlot("dishes", listCodec(dishSchema)),
  ingredients: createSlot("ingredients", listCodec(ingredientSchema)),
  calculations: createSlot("calculations", listCodec(calculationSchema)),
  settings: createSlot("settings", singleCodec<Settings>(settingsSchema, { lastRoundingUnit: 1 })),
};

/** Data without a version is version 1. */
export const versionSlot: Slot<number | undefined> = createSlot(
  "formatVersion",
  singleCodec<number | undefined>(z.number(), undefined),
);

export function isNewerFormat(version: number | undefined): boolean {
  return version !== undefined && version > FORMAT_VERSION;
}
