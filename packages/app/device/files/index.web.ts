import { download } from "@splitter/app/device/download";
import { getDocumentAsync } from "expo-document-picker";
import type { Files } from "./types";

const DOWNLOAD_TIME_MS = 60_000;

export const files: Files = {
  async give(name, text) {
    const url = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    download(name, url);
    setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_TIME_MS);
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
