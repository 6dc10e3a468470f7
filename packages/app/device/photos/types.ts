import type { View } from "react-native";

export const PICTURE_PIXELS = 1080;
export const PICTURE_POINTS = 360;

/** A captured PNG. The name has no extension. */
export type Picture = { uri: string; name: string };

export type Photos = {
  /** How wide to lay a view out, so that its capture has `PICTURE_PIXELS` or more. */
  readonly layoutWidth: number;
  readonly canShare: boolean;
  capture(view: View, name: string): Promise<Picture>;
  requestPermission(): Promise<"granted" | "denied">;
  save(picture: Picture): Promise<void>;
  /** Resolves whether the user shared or cancelled. */
  share(picture: Picture): Promise<void>;
  release(picture: Picture): void;
};
