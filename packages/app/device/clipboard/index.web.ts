/** expo-clipboard reports success in a browser that refused. */
export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
