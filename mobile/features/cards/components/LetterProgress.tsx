import { letterRoutes } from '@contract/modules/cards/routes';
import type { LetterDetail } from '@contract/modules/cards/schemas';
import { Loaded } from '@/components/layout';
import { Button, confirm, ProgressBar, Section, Text } from '@/components/ui';
import { useRouteAction, useRouteList } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { namesOf } from '../wording';
import { NoteList } from './NoteList';

const awaitedNamed = 40;

/** Who has signed a group card, and for its organiser, who has not. */
export function LetterSignatures({ letter }: { letter: LetterDetail }) {
  const t = useT();
  const commonT = useCommonT();
  const { userId } = useWorkspace();
  const unsign = useRouteAction(letterRoutes.unsign);
  const { id, signatures, invitedCount, awaited, canEdit, canSign } = letter;
  if (invitedCount === 0) return null;
  const progress = t('signedCount', { signed: signatures.length, total: invitedCount });
  const isOpen = letter.status === 'scheduled';

  async function remove(signerId: string, name: string) {
    if (
      await confirm({
        icon: 'trash-outline',
        title: t('removeSignature'),
        message: name,
        confirmLabel: commonT('remove'),
        danger: true,
      })
    )
      unsign.run({ params: { id, userId: signerId } });
  }

  return (
    <Section title={isOpen ? progress : t('signatures')}>
      {isOpen && <ProgressBar fraction={signatures.length / invitedCount} label={progress} />}
      <NoteList
        notes={signatures}
        moreActions={({ person }) => [
          (canEdit || (canSign && person.id === userId)) && {
            icon: 'trash-outline',
            label: t('removeSignature'),
            danger: true,
            onPress: () => remove(person.id, person.displayName),
          },
        ]}
      />
      {awaited.length > 0 && (
        <Text ink="secondary">{t('awaited', { names: namesOf(awaited, awaited.length, awaitedNamed) })}</Text>
      )}
    </Section>
  );
}

/** Who has opened a delivered card, and what they answered. */
export function LetterCopies({ letter: { id, openedCount, recipientCount } }: { letter: LetterDetail }) {
  const t = useT();
  const copies = useRouteList(letterRoutes.copies, { params: { id } }, { offline: true });
  return (
    <Section
      title={recipientCount > 1 ? t('openedBy', { opened: openedCount, total: recipientCount }) : t('recipients')}
    >
      <Loaded query={copies}>
        {(list) => (
          <NoteList
            notes={list.map(({ to, readAt, thanks }) => ({
              person: to,
              note: thanks === '' ? `${t('saysThanks')} ❤️` : (thanks ?? ''),
              caption: readAt ? t('openedOn', { time: formatDateTime(readAt) }) : t('notOpened'),
            }))}
          />
        )}
      </Loaded>
      {copies.loadMore && <Button kind="text" label={t('showMore')} onPress={copies.loadMore} />}
    </Section>
  );
}
