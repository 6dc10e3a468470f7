import { describeInputProblem } from "@splitter/app/wording/input-problems";
import type { Parsed } from "@splitter/core";
import * as z from "zod/mini";

/** Inside a zod transform: gives a parsed value, or fails the parse with an error at that field. */
export function fieldReader(
  context: z.core.ParsePayload,
): <Value>(field: string, parsed: Parsed<Value>) => Value {
  return (field, parsed) => {
    if (parsed.ok) return parsed.value;
    context.issues.push({
      code: "custom",
      path: [field],
      message: describeInputProblem(parsed),
      input: field,
    });
    return z.NEVER;
  };
}
