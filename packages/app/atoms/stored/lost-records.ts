import hash from "@emotion/hash";
import { readField, splitAtRecords } from "./salvage";

/** Far more than any one row or payment takes. */
const MAX_RECORD_LENGTH = 1500;

/** One piece of unreadable text, which most often is one record. */
export type LostRecord = {
  /** Tells this very text from any other that is found later. */
  fingerprint: string;
  /** As much of a field as can be made out. */
  field(name: string): string | undefined;
  mentions(id: string): boolean;
  /** False if more records may have gone with it, as after a cut. */
  isWhole: boolean;
};

export function lostRecordsIn(key: string, texts: readonly string[]): LostRecord[] {
  return texts.flatMap((text, index) =>
    splitAtRecords(text.replace(/^\[(?=\{)/, ""))
      .map((piece) => piece.replace(/[,\]]?\n?$/, ""))
      .map((piece) => ({
        fingerprint: hash(`${key} ${index} ${piece.length} ${piece}`),
        field: (name) => readField(piece, name),
        mentions: (id) => piece.includes(`"${id}"`),
        isWhole: /^\{.*\}$/s.test(piece) && piece.length < MAX_RECORD_LENGTH,
      })),
  );
}
