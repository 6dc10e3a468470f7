import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { type Photos, PICTURE_PIXELS, PICTURE_POINTS, type Picture } from "./types";

const ANDROID_11 = 30;

/** iOS captures to a bare path, Android to a file URL. */
function fileUrlOf({ uri }: Picture): string {
  return uri.startsWith("/") ? `file://${uri}` : uri;
}

export const photos: Photos = {
  get layoutWidth() {
    return Math.max(PICTURE_POINTS, Math.ceil(PICTURE_PIXELS / PixelRatio.get()));
  },
  canShare: true,

  async capture(view, name) {
    // Without renderInContext, iOS returns a blank image of a very tall view.
    const uri = await captureRef(view, {
      format: "png",
      fileName: `${name}-`,
      useRenderInContext: true,
    });
    return { uri, name };
  },

  async requestPermission() {
    if (Platform.OS === "android" && Platform.Version >= ANDROID_11) return "granted";
    const writeOnly = true;
    const { granted } = await requestPermissionsAsync(writeOnly, []);
    return granted ? "granted" : "denied";
  },

  async save(picture) {
    await Asset.create(fileUrlOf(picture));
  },

  share: (picture) => shareAsync(fileUrlOf(picture), { mimeType: "image/png", UTI: "public.png" }),
  release: ({ uri }) => releaseCapture(uri),
};
