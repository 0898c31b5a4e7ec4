/** Syntax trees outgrow Node's usual room for young objects, and would be copied over and over. */
export const forCompilers = { NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}` };
