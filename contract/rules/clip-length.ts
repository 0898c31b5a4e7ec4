/** Chat refuses a longer voice message, so the encoder, which knows no module, ends a recording here. */
export const longestClipSeconds = 300;
