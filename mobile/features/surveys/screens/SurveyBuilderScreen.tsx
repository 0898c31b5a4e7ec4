import { useLocalSearchParams } from 'expo-router';
import { surveyAdminRoutes } from '@contract/modules/surveys/routes';
import { goBack, Loaded, ScrollScreen } from '@/components/layout';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { showSuccess } from '@/lib/toast';
import { DeleteSurvey } from '../components/DeleteSurvey';
import { Results } from '../components/Results';
import { SurveyBuilder } from '../components/SurveyBuilder';
import { SurveyHeading } from '../components/SurveyFacts';
import { useT } from '../locales';

function leave(message: string) {
  showSuccess(message);
  goBack();
}

/** A closed survey cannot be changed, so its results take the builder's place. */
export function SurveyBuilderScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === 'new';
  const query = useRouteQuery(surveyAdminRoutes.get, { params: { id } }, { enabled: !isNew, fresh: true });
  return (
    <ScrollScreen
      title={t(isNew ? 'newSurvey' : 'survey')}
      subtitle={query.data && t('responses', { count: query.data.responseCount })}
    >
      {isNew ? (
        <SurveyBuilder />
      ) : (
        <Loaded query={query}>
          {(survey) =>
            survey.isClosed ? (
              <>
                <SurveyHeading survey={survey} />
                <Results survey={survey} />
                <DeleteSurvey id={id} onDeleted={leave} />
              </>
            ) : (
              <SurveyBuilder survey={survey} />
            )
          }
        </Loaded>
      )}
    </ScrollScreen>
  );
}
