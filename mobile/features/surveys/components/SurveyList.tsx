import { router } from 'expo-router';
import { useState } from 'react';
import { surveyAdminRoutes, surveyRoutes, type SurveyListQuery } from '@contract/modules/surveys/routes';
import type { Survey } from '@contract/modules/surveys/schemas';
import { ListScreen } from '@/components/layout';
import type { ScreenProps } from '@/components/layout/Screen';
import { ListRow, RowGroup, Segments, StatusChip } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { useT } from '../locales';
import { AnonymousBadge, useClosingText } from './SurveyFacts';

function SurveyRow({ survey, asAdmin }: { survey: Survey; asAdmin?: boolean }) {
  const t = useT();
  return (
    <RowGroup>
      <ListRow
        icon="stats-chart-outline"
        tone="purple"
        title={survey.title}
        subtitle={useClosingText(survey)}
        onPress={() => router.push(`${asAdmin ? '/admin' : ''}/surveys/${survey.id}`)}
      >
        {survey.anonymous && <AnonymousBadge />}
        {asAdmin || survey.isClosed ? (
          <StatusChip label={t('responses', { count: survey.responseCount })} />
        ) : (
          <StatusChip
            tone={survey.hasAnswered ? 'success' : 'accent'}
            label={t(survey.hasAnswered ? 'answered' : 'toAnswer')}
          />
        )}
      </ListRow>
    </RowGroup>
  );
}

export function SurveyList({ asAdmin, ...screen }: ScreenProps & { asAdmin?: boolean }) {
  const t = useT();
  const [state, setState] = useState<SurveyListQuery['state']>('open');
  const choices = (['open', 'closed'] as const).map((value) => ({ value, label: t(`state.${value}`) }));
  return (
    <ListScreen
      {...screen}
      header={<Segments choices={choices} value={state} onChange={(value) => setState(value)} />}
      list={useRouteList((asAdmin ? surveyAdminRoutes : surveyRoutes).list, { query: { state } })}
      gap="sm"
      empty={{
        icon: 'stats-chart-outline',
        tone: 'purple',
        title: t(`none.${state}`),
        caption: asAdmin && state === 'open' ? t('createFirst') : t(`noneHint.${state}`),
      }}
      renderItem={(survey) => <SurveyRow survey={survey} asAdmin={asAdmin} />}
    />
  );
}
