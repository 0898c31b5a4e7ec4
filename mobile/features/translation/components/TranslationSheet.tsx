import { useState } from 'react';
import { translationRoutes } from '@contract/modules/translation/routes';
import { Button, Column, Notice, Row, Segments, Sheet, Skeleton, StatusChip, Text } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { useMe } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { LanguageRow } from './LanguageRow';

interface Source {
  text: string;
  authorId?: string;
}

function TranslationSheet({ source, onClose }: { source: Source; onClose(): void }) {
  const t = useT();
  const common = useCommonT();
  const [side, setSide] = useState<'translation' | 'original'>('translation');
  const { data, isError, refetch } = useRouteQuery(translationRoutes.translate, {
    body: { ...source, targetLang: useMe().user.language },
  });
  const original = (
    <Text variant="message" selectable>
      {source.text}
    </Text>
  );

  return (
    <Sheet title={t('translation')} onClose={onClose} footer={<LanguageRow />}>
      {data ? (
        <Column>
          <Segments
            value={side}
            onChange={setSide}
            choices={[
              { value: 'translation', label: t('translation') },
              { value: 'original', label: t('original') },
            ]}
          />
          {side === 'original' ? (
            original
          ) : (
            <Text variant="message" selectable>
              {data.text}
            </Text>
          )}
          {side === 'translation' && (
            <Row>
              <StatusChip tone="violet" icon="hardware-chip-outline" label={t('machineTranslation')} />
            </Row>
          )}
        </Column>
      ) : (
        <Column>
          {isError ? (
            <Notice
              tone="danger"
              text={t('refusal.translation-unavailable')}
              action={<Button kind="text" label={common('retry')} onPress={refetch} />}
            />
          ) : (
            <Skeleton rows={1} />
          )}
          {original}
        </Column>
      )}
    </Sheet>
  );
}

export const showTranslation = (source: Source): Promise<void> =>
  present((close) => <TranslationSheet source={source} onClose={() => close()} />);
