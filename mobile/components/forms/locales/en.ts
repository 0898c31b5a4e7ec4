import { refusePrompt } from '@contract/kit/prompts';
import { refusalTexts } from '@/lib/i18n/define-texts';

export default {
  ...refusalTexts(refusePrompt),
  checkFields: 'Check the marked fields above',
  wording: 'Wording',
  type: 'Type',
  options: 'Options',
  onePerLine: 'One on each line',
  moveUp: 'Move up',
};
