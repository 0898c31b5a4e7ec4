export const documentLimits = {
  folderDepth: 20,
  editorsPerFolder: 100,
  noteLength: 500,
  binDays: 30,
  /** How long a document that someone has never opened is marked as new for them. */
  newForDays: 14,
  copiesPerDevice: 20_000,
} as const;
