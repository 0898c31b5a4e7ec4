import { defineRefusals } from '@contract/kit/refusal';

export const refuseSurvey = defineRefusals({
  'no-answers': [400, 'Answer at least one question'],
  'closing-time-past': [400, 'Choose a time in the future'],
  'already-answered': [409, 'Already answered'],
  'survey-closed': [409, 'This survey is closed'],
  'survey-fixed': [409, 'Questions and anonymity are fixed once someone has answered'],
  'no-results-yet': [409, 'Results are shown once the survey has closed with at least {{min}} responses'],
});
