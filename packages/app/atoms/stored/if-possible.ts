/** For a step whose failure changes nothing that the user sees, such as tidying up. */
export function ifPossible(step: () => void): void {
  try {
    step();
  } catch (error) {
    console.warn("A step was left for later", error);
  }
}
