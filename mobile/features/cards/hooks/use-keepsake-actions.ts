import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Signature } from '@contract/modules/cards/schemas';
import type { MenuAction } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { printPage } from '@/services/files/print-page';
import { shareFile } from '@/services/files/share-file';
import { printHtml } from '../designs/print';
import { embed } from '../export/embed';
import { addressForPage, renderImage } from '../export/render';
import { useT } from '../locales';
import { wordsOf, type Printable } from '../wording';

/** The two ways to take a card out of the app. `view` is the `CardFace` on the screen. */
export function useKeepsakeActions(
  card: Printable,
  signatures: Signature[],
  view: RefObject<View | null>,
): MenuAction[] {
  const t = useT();
  const { media } = useWorkspace();

  async function share() {
    const uri = await renderImage({ view, card, media });
    await shareFile({ uri, name: `${wordsOf(card).headline}.png`, mimeType: 'image/png' });
  }

  async function print() {
    const sheet = {
      title: t('fromAllOfUs'),
      signatures: signatures.map(({ person, note }) => ({ name: person.displayName, note })),
    };
    await printPage(printHtml(card, wordsOf(card), sheet, await embed(card, media, addressForPage)));
  }

  return [
    { icon: 'share-outline', label: t('shareImage'), onPress: () => void share().catch(showError) },
    { icon: 'print-outline', label: t('print'), onPress: () => void print().catch(showError) },
  ];
}
