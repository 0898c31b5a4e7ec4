export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 12, row: 16, card: 24, pill: 999 } as const;

export const touchTarget = 44;
/** Content stays this narrow on a wide window. */
export const readableWidth = 760;
/** From this window width on, the drawer stays open. */
export const wideWindow = 960;
export const fadeMs = 200;
