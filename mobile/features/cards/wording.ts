import {
  builtInDesignIds,
  builtInDesigns,
  type BuiltInDesignId,
  type Design,
  type Occasion,
} from '@contract/modules/cards/designs';
import type { Face, Letter } from '@contract/modules/cards/schemas';
import type { Look, Words } from './designs/card';
import { t } from './locales';

/** A card with the names on it, whether it is sent, queued or still being written. */
export interface Printable extends Look, Pick<Face, 'occasion' | 'message' | 'value'> {
  toName: string;
  fromName: string;
}

type Named = { displayName: string };

/** "Anna, Luca and 12 others". */
export function namesOf(people: Named[], total = people.length, shown = 2): string {
  const names = people
    .slice(0, shown)
    .map(({ displayName }) => displayName)
    .join(', ');
  return total > shown ? t('andOthers', { names, count: total - shown }) : names;
}

/** Groups by their names, and those who were picked one by one by theirs. */
export function recipientsOf({ toGroups, recipients, recipientCount, pickedCount }: Letter): string {
  const count = toGroups.length > 0 ? Math.min(pickedCount, recipientCount) : recipientCount;
  return [...toGroups.map(({ name }) => name), namesOf(recipients.slice(0, count), count)].filter(Boolean).join(', ');
}

export function printable(face: Face, toName: string): Printable {
  const { design, occasion, artwork, message, value, from, signatureCount } = face;
  const name = from.displayName;
  const fromName = signatureCount > 0 ? t('withSigners', { name, count: signatureCount }) : name;
  return { design, occasion, artwork, message, value, toName, fromName };
}

/** A company's own design borrows the headline of its occasion's first design. */
export function wordsOf({ design, occasion, message, value, toName, fromName }: Printable): Words {
  const like =
    builtInDesignIds.find((id) => id === design) ?? builtInDesignIds.find((id) => builtInDesigns[id] === occasion);
  const byline = toName ? t('byline', { to: toName, from: fromName }) : t('from', { name: fromName });
  return { headline: t(`headline.${like ?? 'bouquet'}`), message, value, byline };
}

export const nameOfDesign = ({ id, name }: Design): string => name ?? t(`picture.${id as BuiltInDesignId}`);

export const phrasesFor = (occasion: Occasion): string[] =>
  ([1, 2, 3] as const).map((number) => t(`phrase.${occasion}.${number}`));
