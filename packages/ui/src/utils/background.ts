/** Takes what lies behind a dialog out of reach of screen readers. */
export const OUT_OF_REACH: object = { "aria-hidden": true };
