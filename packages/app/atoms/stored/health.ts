import { countOf } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { type Collections, isNewerFormat, slots, versionSlot } from "./slots";
import { type Action, ifPossible } from "./write-action";

const NOUNS: Record<keyof Collections, [one: string, many: string]> = {
  participants: ["participant", "participants"],
  dishes: ["dish", "dishes"],
  ingredients: ["ingredient", "ingredients"],
  calculations: ["saved calculation", "saved calculations"],
  settings: ["setting", "settings"],
};

/** What to tell the user about stored data that could not be read, if there is any. */
export const storageProblemAtom: Atom<string | undefined> = atom((get) => {
  if (isNewerFormat(get(versionSlot.valueAtom))) {
    return "This data was saved by a newer version of the app. Update the app to see all of it and to make changes.";
  }
  const parts = (Object.keys(NOUNS) as (keyof Collections)[]).flatMap((key) => {
    const damage = get(slots[key].damageAtom);
    if (!damage) return [];
    const [one, many] = NOUNS[key];
    return damage.recordCount ? countOf(damage.recordCount, one, many) : `some or all ${many}`;
  });
  if (get(versionSlot.damageAtom)) parts.push("the data's format version");
  if (parts.length === 0) return undefined;
  return `Couldn't read ${parts.join(", ")}. That data is kept on this device, but left out here.`;
});

export const reloadStoredAtom: Action<[]> = atom(null, (get, set) => {
  for (const slot of [versionSlot, ...Object.values(slots)]) {
    ifPossible(() => slot.readLatest(get, set));
  }
});
