import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "./types";

export const files: Files = {
  async give(name, text) {
    // The receiving app may read it after the sheet has closed, so the system clears it away.
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async pick() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    const file = asset && new File(asset.uri);
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
