export type PickedFile = { byteCount: number; readText(): Promise<string> };

export type Files = {
  /** Hands a JSON file to the user. It resolves whether they kept it or cancelled. */
  give(name: string, text: string): Promise<void>;
  /** Undefined if the user cancelled. Any type is allowed, since a backup may have been renamed. */
  pick(): Promise<PickedFile | undefined>;
};
