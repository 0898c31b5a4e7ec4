import segment from 'sentencex';

type TranslateSentence = (sentence: string) => Promise<string>;

// The model garbles what is not language, so these never reach it.
const linksAndLineBreaks = /(\n+|(?:https?:\/\/|www\.)\S*[^\s.,;:!?)]|[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+)/;
const numbers = /(\+?\d+(?:[.,:'’/ -]\d+)*)/;
// Text without full stops would outrun what the model can write in one go.
const phrases = /.{1,300}(?:[,;:]\s|$)|.{1,300}\s|.{1,300}/gsu;

async function mapInTurn(
  pieces: string[],
  convert: (piece: string, index: number) => Promise<string> | string,
): Promise<string> {
  let result = '';
  for (const [index, piece] of pieces.entries()) result += await convert(piece, index);
  return result;
}

/** Converts what lies between the matches of `kept`, and leaves the matches as they are. */
const around = (text: string, kept: RegExp, convert: TranslateSentence) =>
  mapInTurn(text.split(kept), (piece, index) => (index % 2 === 1 ? piece : convert(piece)));

/** With the spaces between them, which the library trims. */
function sentencesOf(prose: string, language: string): string[] {
  let start = 0;
  const sentences = segment(language, prose).map((sentence) => {
    const found = prose.indexOf(sentence, start);
    return found < 0 ? '' : prose.slice(start, (start = found + sentence.length));
  });
  return [...sentences, prose.slice(start)];
}

const digitsOf = (text: string) => (text.match(/\d+/g) ?? []).sort().join();

/** Translates a text one sentence at a time, so that line breaks, links and numbers survive and nothing is cut. */
export function translateBySentence(text: string, language: string, translate: TranslateSentence): Promise<string> {
  async function words(piece: string): Promise<string> {
    if (!/\p{L}/u.test(piece)) return piece;
    const translated = await translate(piece.trim());
    return piece.replace(piece.trim(), () => translated);
  }

  // A number reads better inside its sentence, but a changed dose or time is worse than a clumsy phrase.
  async function phrase(piece: string): Promise<string> {
    const translated = await words(piece);
    return /\d/.test(piece) && digitsOf(translated) !== digitsOf(piece) ? around(piece, numbers, words) : translated;
  }

  return around(text, linksAndLineBreaks, (prose) => {
    if (!/\p{L}/u.test(prose)) return Promise.resolve(prose);
    const sentences = sentencesOf(prose, language);
    return mapInTurn(
      sentences.flatMap((sentence) => sentence.match(phrases) ?? []),
      phrase,
    );
  });
}
