import { router } from 'expo-router';
import { SurveyList } from '../components/SurveyList';
import { useT } from '../locales';

export function SurveysAdminScreen() {
  const t = useT();
  return (
    <SurveyList
      asAdmin
      title={t('surveys')}
      mainAction={{ icon: 'add', label: t('newSurvey'), onPress: () => router.push('/admin/surveys/new') }}
    />
  );
}
