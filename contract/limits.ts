/** Limits of the core. A module states its own beside its routes. */
export const limits = {
  uploadBytes: 10 * 1024 * 1024,
  /** For each person. More wait their turn. */
  uploadsAtOnce: 12,
  /** Toward what a person may store. Tiny files would otherwise use up the disk's blocks unseen. */
  leastCountedFileBytes: 128 * 1024,
  /** Admins store the company's documents and news. */
  adminStorageFactor: 10,
  imagePixels: 64_000_000,
  jsonBytes: 1024 * 1024,
  jsonDepth: 16,
  jsonValues: 50_000,
  socketFrameBytes: 256 * 1024,
  pageSize: 200,
  nameLength: 120,
  moduleLabelLength: 30,
  fileNameLength: 255,
  searchLength: 200,
  peoplePerRequest: 20_000,
  groupsPerAudience: 200,
  passwordMinLength: 10,
  passwordMaxLength: 200,
  signInFailures: 5,
  lockMinutes: 15,
  issuedPasswordDays: 30,
  idleSessionDays: 90,
  requestsPerMinute: 6_000,
  signInsPerMinute: 3_000,
  badTokensPerMinute: 6_000,
  signInsWaiting: 1_000,
  eventsPerSecond: 2_000,
  /** On one node. Sockets that a bad network has left behind count until they time out. */
  socketsPerPerson: 200,
  unreadSocketBytes: 16 * 1024 * 1024,
} as const;
