import { useModuleTitle } from '@/lib/parts/use-parts';
import { SurveyList } from '../components/SurveyList';

export function SurveysScreen() {
  return <SurveyList title={useModuleTitle('surveys')} />;
}
