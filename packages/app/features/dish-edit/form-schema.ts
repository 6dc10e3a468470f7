import { fieldReader } from "@splitter/app/forms/field-reader";
import { accept, dishSchema, type Parsed, parseFoodName, refuse } from "@splitter/core";
import * as z from "zod/mini";

function parseDate(date: string): Parsed<string> {
  if (!z.validate(dishSchema.shape.date, date)) return refuse("date-missing");
  // A browser's date field turns a year typed as 26 into 0026.
  return date < "1900" ? refuse("year-too-short") : accept(date);
}

export const dishFormSchema = z.pipe(
  z.object({ name: z.string(), date: z.string() }),
  z.transform((typed, context) => {
    const read = fieldReader(context);
    return {
      name: read("name", parseFoodName(typed.name)),
      date: read("date", parseDate(typed.date)),
    };
  }),
);
