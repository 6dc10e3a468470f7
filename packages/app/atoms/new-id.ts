import { init } from "@paralleldrive/cuid2";

/** Short enough for 25,000 rows to fit a browser's quota. */
export const newId: () => string = init({ length: 12 });
