import { useLocalSearchParams } from 'expo-router';
import { surveyLimits } from '@contract/modules/surveys/limits';
import { surveyRoutes } from '@contract/modules/surveys/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { AnswerForm } from '../components/AnswerForm';
import { Results } from '../components/Results';
import { SurveyHeading } from '../components/SurveyFacts';
import { useT } from '../locales';

export function SurveyScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScrollScreen title={t('survey')}>
      <Loaded query={useRouteQuery(surveyRoutes.get, { params: { id } }, { fresh: true })}>
        {(survey) => (
          <>
            <SurveyHeading survey={survey} />
            {survey.isClosed ? (
              <Results survey={survey} />
            ) : survey.hasAnswered ? (
              <EmptyState
                icon="checkmark"
                tone="success"
                title={t('refusal.already-answered')}
                caption={t('refusal.no-results-yet', { min: surveyLimits.responsesForResults })}
              />
            ) : (
              <AnswerForm survey={survey} />
            )}
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
