import { useLocalSearchParams } from 'expo-router';
import { templateRoutes } from '@contract/modules/forms/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { TemplateBuilder } from '../components/TemplateBuilder';
import { useT } from '../locales';
import { blankField, startingPoints } from '../logic/starting-points';

export function TemplateBuilderScreen() {
  const t = useT();
  const { id, start = '' } = useLocalSearchParams<{ id: string; start?: string }>();
  const isNew = id === 'new';
  const query = useRouteQuery(templateRoutes.get, { params: { id } }, { enabled: !isNew, fresh: true });
  return (
    <ScrollScreen title={t(isNew ? 'newForm' : 'form')}>
      <Notice tone="warning" text={query.data?.needsApprover ? t('needsApproverHint') : undefined} />
      {isNew ? (
        <TemplateBuilder draft={{ title: '', fields: [blankField], approverIds: [], ...startingPoints()[start] }} />
      ) : (
        <Loaded query={query}>{(template) => <TemplateBuilder id={id} draft={template} />}</Loaded>
      )}
    </ScrollScreen>
  );
}
