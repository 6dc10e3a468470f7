export type WriteProblem =
  | { reason: "newer-format" | "dish-deleted" | "purchase-changed" | "bill-changed" }
  | { reason: "name-taken" | "name-in-history" | "already-listed"; name: string }
  | { reason: "still-buyer"; name: string; rowCount: number; dishName: string };

/** A write that a retry would not help. */
export class Refusal extends Error {
  readonly problem: WriteProblem;

  constructor(problem: WriteProblem) {
    super(problem.reason);
    this.problem = problem;
  }
}
