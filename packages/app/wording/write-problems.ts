import { plural, t } from "@lingui/core/macro";
import type { WriteProblem } from "@splitter/app/atoms/stored/refusal";

export function describeWriteProblem(problem: WriteProblem): string {
  switch (problem.reason) {
    case "newer-format":
      return t`Update the app to make changes`;
    case "dish-deleted":
      return t`That dish has been deleted`;
    case "purchase-changed":
      return t`This purchase has just changed. Check it, then try again`;
    case "name-taken":
      return t`${{ name: problem.name }} is already a participant`;
    case "name-in-history":
      return t`${{ name: problem.name }} is someone else in History. To bring them back, add that name again`;
    case "bill-changed":
      return t`This bill has just changed. Check it, then try again`;
    case "already-listed":
      return t`${{ name: problem.name }} is already listed`;
    case "still-buyer": {
      const { name, rowCount, dishName } = problem;
      return t`${name} is the buyer of ${plural(rowCount, { one: "# ingredient", other: "# ingredients" })}. Change the buyer or delete those first. Start with “${dishName}”.`;
    }
  }
}
