import { setStringAsync } from "expo-clipboard";

/** Throws unless the clipboard took the text. */
export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error("The clipboard refused the text");
}
