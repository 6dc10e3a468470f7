import type { View } from "react-native";

export const PICTURE_PIXELS = 1080;
export const PICTURE_POINTS = 360;

/** Taller captures come out blank on some phones, and chats cannot show them. */
export const MAX_PICTURE_HEIGHT_PIXELS = 16_000;

/** A captured PNG. The name has no extension. */
export type Picture = { uri: string; name: string; isEmpty: boolean };

export type Photos = {
  /** How wide to lay a view out, so that its capture has `PICTURE_PIXELS` or more. */
  readonly layoutWidth: number;
  readonly canShare: boolean;
  /** How tall a capture of this view would be, at most. */
  pixelHeightOf(view: View): Promise<number>;
  capture(view: View, name: string): Promise<Picture>;
  requestPermission(): Promise<"granted" | "denied">;
  save(picture: Picture): Promise<void>;
  /** Resolves whether the user shared or cancelled. */
  share(picture: Picture): Promise<void>;
};
