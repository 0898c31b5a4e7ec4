/** By type OID, so that both databases return the same values: times as ISO text, big numbers as numbers. */
export const valueParsers: Record<number, (text: string) => unknown> = {
  20: Number, // int8
  1700: Number, // numeric
  1082: (text) => text, // date
  1184: (text) => new Date(text).toISOString(), // timestamptz
};
