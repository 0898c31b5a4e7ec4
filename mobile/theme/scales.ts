import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 12, row: 16, card: 24, pill: 999 } as const;

export const touchTarget = 44;
/** Content stays this narrow on a wide window. */
export const readableWidth = 760;
/** From this window width on, the drawer stays open. */
export const wideWindow = 960;
export const fadeMs = 200;

export const typeScale = {
  heading: { fontSize: 23, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  message: { fontSize: 16, lineHeight: 22 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  chip: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  eyebrow: { fontSize: 11, lineHeight: 14, fontWeight: '700', letterSpacing: 0.9, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
