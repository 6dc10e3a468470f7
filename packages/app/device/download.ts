/** For browsers only. */
export function download(name: string, href: string): void {
  Object.assign(document.createElement("a"), { href, download: name }).click();
}
