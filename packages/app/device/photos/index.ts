import { File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { type Photos, PICTURE_PIXELS, PICTURE_POINTS } from "./types";

const ANDROID_11 = 30;

export const photos: Photos = {
  get layoutWidth() {
    return Math.max(PICTURE_POINTS, Math.ceil(PICTURE_PIXELS / PixelRatio.get()));
  },
  canShare: true,
  pixelHeightOf: async (view) => view.getBoundingClientRect().height * PixelRatio.get(),

  async capture(view, name) {
    // Without renderInContext, iOS returns a blank image of a very tall view.
    const base64 = await captureRef(view, {
      format: "png",
      result: "base64",
      useRenderInContext: true,
    });
    // view-shot's own file has a random name. This one stays for the system to clear away, since
    // an app that it is shared to may read it after the sheet has closed.
    const file = new File(Paths.cache, `${name}.png`);
    file.write(base64, { encoding: "base64" });
    return { uri: file.uri, name, isEmpty: file.size === 0 };
  },

  async requestPermission() {
    if (Platform.OS === "android" && Platform.Version >= ANDROID_11) return "granted";
    const writeOnly = true;
    const { granted } = await requestPermissionsAsync(writeOnly, []);
    return granted ? "granted" : "denied";
  },

  async save({ uri }) {
    await Asset.create(uri);
  },

  share: ({ uri }) => shareAsync(uri, { mimeType: "image/png", UTI: "public.png" }),
};
