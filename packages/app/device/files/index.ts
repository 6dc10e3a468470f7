import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { Files } from "./types";

async function saveToFolder(name: string, text: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code !== "ERR_PICKER_CANCELLED") throw error;
  });
  if (!folder) return false;
  folder.createFile(name, "application/json").write(text);
  return true;
}

export const files: Files = {
  ...(Platform.OS === "android" && { saveToFolder }),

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
