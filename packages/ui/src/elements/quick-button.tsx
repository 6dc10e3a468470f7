// A phone already presses a button as the finger lifts.
export { Button as QuickButton } from "./button";
