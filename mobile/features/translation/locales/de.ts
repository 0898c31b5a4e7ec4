import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  translation: 'Übersetzung',
  description: 'Übersetzt auf Wunsch, auf dem Server der Firma',
  translate: 'Übersetzen',
  translateInto: 'Übersetzen in',
  original: 'Original',
  machineTranslation: 'Maschinelle Übersetzung',
  noLanguage: 'Keine Sprache gefunden',
  noModel:
    'Der Server hat noch kein Übersetzungsmodell. Bitte die Betreibenden, den Befehl «translation install» auszuführen.',
  'refusal.translation-unavailable': 'Übersetzung nicht verfügbar',
} satisfies Translation<typeof en>;
