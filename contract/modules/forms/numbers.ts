const plain = /^(-?\d*)(?:[.,](\d*))?$/;
const groupedByPoints = /^(-?\d{1,3}(?:\.\d{3})+),(\d+)$/;
const groupedByCommas = /^(-?\d{1,3}(?:,\d{3})+)\.(\d+)$/;

/** Reads `7.5`, `7,5`, `1'250`, `1 250` and `1.250,50` as a decimal with a point. A lone comma or point starts the decimals. */
export function readDecimal(typed: string): string | undefined {
  const bare = typed.replace(/[\s'’‘`´]/g, '').replace(/^[−–]/, '-');
  const match = plain.exec(bare) ?? groupedByPoints.exec(bare) ?? groupedByCommas.exec(bare);
  return match && /\d/.test(bare) ? `${match[1]!.replace(/[.,]/g, '')}.${match[2] ?? ''}` : undefined;
}

/** Also reads the currency's name, and the dash that stands for no Rappen: `Fr. 1'250.–`. */
export const readAmount = (typed: string): string | undefined =>
  readDecimal(typed.replace(/chf|s?frs?\.?/i, '').replace(/([.,])[-–—]{1,2}\s*$/, (_, mark: string) => `${mark}00`));

export const formatFrancs = (rappen: number): string =>
  `CHF\u00a0${(rappen / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, '’')}`;
