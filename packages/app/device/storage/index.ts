export { mmkvStorage as deviceStorage } from "./mmkv";

/** On a phone nothing else writes to the store. */
export function watchOtherWriters(_onChange: () => void): () => void {
  return () => undefined;
}
