import { cardFonts, cardSvg, colorsOf, escapeMarkup, fontFaces, type Embedded, type Look, type Words } from './card';

export interface SignatureSheet {
  title: string;
  signatures: { name: string; note: string }[];
}

const tilts = [-1.2, 0.8, -0.4, 1.3];

/** A page for the card, then as many as its signatures need. */
export function printHtml(look: Look, words: Words, { title, signatures }: SignatureSheet, embedded: Embedded): string {
  const { accent } = colorsOf(look);
  const notes = signatures.map(
    ({ name, note }, index) =>
      `<figure style="rotate:${tilts[index % tilts.length]}deg"><p dir="auto">${escapeMarkup(note)}</p><figcaption>${escapeMarkup(name)}</figcaption></figure>`,
  );
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escapeMarkup(words.headline)}</title><style>
${fontFaces(embedded.fonts)}
@page { size: A4; margin: 18mm }
body { margin: 0; color: #2B2238; font: 12pt/1.4 ${cardFonts.text}, sans-serif; text-align: center; -webkit-print-color-adjust: exact; print-color-adjust: exact }
svg { display: block; width: 170mm; height: 238mm; margin: 0 auto; border-radius: 5mm; outline: 0.2mm solid ${accent}55 }
section { break-before: page }
h1, figcaption { font-family: ${cardFonts.headline}, serif; font-weight: normal }
h1 { margin: 0 0 8mm; font-size: 28pt }
figure { display: inline-block; box-sizing: border-box; width: 78mm; margin: 3mm; padding: 6mm; vertical-align: top; break-inside: avoid; border: 0.3mm solid ${accent}; border-radius: 4mm; background: ${accent}14 }
p { margin: 0 0 2mm; white-space: pre-line; overflow-wrap: anywhere }
figcaption { font-size: 14pt }
</style></head><body>${cardSvg(look, words, { ...embedded, fonts: {} })}${
    notes.length > 0 ? `<section><h1>${escapeMarkup(title)}</h1>${notes.join('')}</section>` : ''
  }</body></html>`;
}
