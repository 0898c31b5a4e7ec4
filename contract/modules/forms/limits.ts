export const formLimits = {
  attachments: 5,
  approvers: 50,
  textLength: 5_000,
  commentLength: 2_000,
  largestNumber: 1_000_000_000,
} as const;
