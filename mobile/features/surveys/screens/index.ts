export { SurveyBuilderScreen } from './SurveyBuilderScreen';
export { SurveyScreen } from './SurveyScreen';
export { SurveysAdminScreen } from './SurveysAdminScreen';
export { SurveysScreen } from './SurveysScreen';
