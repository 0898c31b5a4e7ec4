const white = (alpha: number) => `rgba(255,255,255,${alpha})`;
const ink = (alpha: number) => `rgba(15,23,42,${alpha})`;

export const defaultAccent = '#5865F2';

/** The same in both themes. */
export const fixedColors = {
  onAccent: '#FFFFFF',
  onAccentSoft: white(0.4),
  onAccentShade: 'rgba(0,0,0,0.2)',
  /** Read ticks, which must stand out on the accent. */
  readTick: '#7DF9E1',
  readTickGround: 'rgba(2,2,32,0.45)',
  badge: '#DC2626',
  quietBadge: '#5B667A',
  scrim: 'rgba(2,2,12,0.66)',
  photoBackdrop: '#000000',
  signIn: ['#09013F', '#00011A'],
  hero: ['#6E8EFB', '#A777E3'],
  /** Each is dark enough for white initials. */
  avatars: ['#BE185D', '#7E22CE', '#4F46E5', '#0E7490', '#047857', '#B45309', '#1D4ED8', '#C2410C'],
} as const;

/** For icon tiles and chips. The theme darkens or lightens each until it can be read. */
export const toneBases = {
  success: '#22C55E',
  warning: '#F97316',
  danger: '#EF4444',
  neutral: '#94A3B8',
  pink: '#EC4899',
  purple: '#A855F7',
  violet: '#A78BFA',
  indigo: '#6366F1',
  cyan: '#67E8F9',
  gold: '#EAB308',
};

const dark = {
  colors: {
    screen: ['#050508', '#0A0A2C'] as [string, string],
    drawer: '#12142A',
    surface: '#1E1F22',
    raised: '#2B2D31',
    bubble: '#3A3B3C',
    text: '#FFFFFF',
    secondary: 'rgba(213,221,232,0.88)',
    cardBorder: white(0.22),
    inputBorder: white(0.4),
    divider: 'rgba(148,163,184,0.3)',
    fill: white(0.08),
    strongFill: white(0.14),
  },
  /** The lightest ground that coloured text stands on. */
  hardestGround: '#45485E',
  shadow: '0 4px 12px rgba(0,0,0,0.22)',
  sheen: [white(0.14), white(0.04), white(0)] as [string, string, string],
  glass: {
    low: { blur: 28, base: 'rgba(18,22,48,0.82)', wash: white(0.1), rim: white(0.18) },
    middle: { blur: 40, base: 'rgba(18,22,48,0.88)', wash: white(0.11), rim: white(0.28) },
    high: { blur: 56, base: 'rgba(22,26,54,0.98)', wash: white(0.14), rim: white(0.38) },
  },
};

const light: typeof dark = {
  colors: {
    screen: ['#FFFFFF', '#F8FAFC'],
    drawer: '#F1F5F9',
    surface: '#FFFFFF',
    raised: '#F1F5F9',
    bubble: '#E9EDF3',
    text: '#0F172A',
    secondary: 'rgba(51,65,85,0.88)',
    cardBorder: ink(0.08),
    inputBorder: ink(0.4),
    divider: ink(0.12),
    fill: ink(0.05),
    strongFill: ink(0.09),
  },
  hardestGround: '#DDE1EE',
  shadow: '0 4px 12px rgba(15,23,42,0.07)',
  sheen: [white(0.9), white(0.3), white(0)],
  glass: {
    low: { blur: 28, base: 'rgba(236,240,247,0.94)', wash: white(0.2), rim: ink(0.1) },
    middle: { blur: 40, base: 'rgba(243,246,251,0.96)', wash: white(0.45), rim: ink(0.11) },
    high: { blur: 56, base: 'rgba(246,248,252,0.99)', wash: white(0.6), rim: ink(0.14) },
  },
};

export const palettes = { dark, light };
