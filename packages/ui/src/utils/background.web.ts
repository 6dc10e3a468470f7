export const OUT_OF_REACH: object = { inert: true };
