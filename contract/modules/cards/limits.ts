export const cardLimits = {
  /** As a person counts them: an emoji is one. It holds for a message, a signature and a thank-you. */
  characters: 300,
  textBytes: 16 * 1024,
  recipients: 10_000,
  signers: 1_000,
  daysAhead: 366,
  companyDesigns: 50,
  values: 20,
  valueLength: 30,
  /** The least share of a company design's width and height that its text area takes. */
  textArea: { width: 0.75, height: 0.4 },
} as const;
