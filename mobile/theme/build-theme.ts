import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { defaultAccent, fixedColors, palettes, toneBases } from './palettes';

extend([a11y]);

export type Scheme = keyof typeof palettes;
export type Tone = keyof typeof toneBases | 'accent';

export const withAlpha = (color: string, alpha: number): string => colord(color).alpha(alpha).toRgbString();

/** The nearest shade that has a contrast of 4.5 with `ground`. */
function readableOn(ground: string, color: string): string {
  const step = colord(ground).isDark() ? 0.01 : -0.01;
  let shade = colord(color);
  while (shade.contrast(ground) < 4.5) shade = shade.lighten(step);
  return shade.toHex();
}

/** Any accent works: it is shaded until white text can be read on it, and it on the screen. */
export function buildTheme(scheme: Scheme, chosenAccent: string = defaultAccent) {
  const { colors, hardestGround, ...effects } = palettes[scheme];
  const toneOf = (base: string) => ({
    text: readableOn(hardestGround, base),
    fill: withAlpha(base, 0.16),
    border: withAlpha(base, 0.35),
  });
  const accent = readableOn(fixedColors.onAccent, chosenAccent);
  const tones = Object.fromEntries(
    Object.entries({ ...toneBases, accent: chosenAccent }).map(([name, base]) => [name, toneOf(base)]),
  ) as Record<Tone, ReturnType<typeof toneOf>>;

  return {
    scheme,
    ...effects,
    tones,
    colors: { ...fixedColors, ...colors, accent, selected: withAlpha(accent, 0.22) },
  };
}

export type Theme = ReturnType<typeof buildTheme>;
