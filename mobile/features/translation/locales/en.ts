import { refuseTranslation } from '@contract/modules/translation/routes';
import { refusalTexts } from '@/lib/i18n/define-texts';

export default {
  ...refusalTexts(refuseTranslation),
  translation: 'Translation',
  description: 'Translates on request, on the company’s own server',
  translate: 'Translate',
  translateInto: 'Translate into',
  original: 'Original',
  machineTranslation: 'Machine translation',
  noLanguage: 'No language found',
  noModel: 'The server has no translation model yet. Ask its operator to run the command “translation install”.',
};
