export type PickedFile = { byteCount: number; readText(): Promise<string> };

export type Files = {
  /** Hands a JSON file to the user. It resolves whether they kept it or cancelled. */
  give(name: string, text: string): Promise<void>;
  /** Saves it where the user says, for a system whose `give` may not offer that. False on cancel. */
  saveToFolder?(name: string, text: string): Promise<boolean>;
  /** Undefined if the user cancelled. Any type is allowed, since a backup may have been renamed. */
  pick(): Promise<PickedFile | undefined>;
};
