export { mmkvStorage as deviceStorage } from "./mmkv";

/** On a phone nothing else writes to the store. */
export function watchOtherWriters(_onChange: () => void): () => void {
  return () => undefined;
}

/** The copy of a key's text to hold in memory. */
export function copyToKeep(_key: string, text: string): string {
  return text;
}
