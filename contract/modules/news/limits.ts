export const newsLimits = {
  titleLength: 200,
  bodyLength: 20_000,
  commentLength: 2_000,
  images: 10,
  attachments: 10,
} as const;
