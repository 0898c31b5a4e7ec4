import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  translation: 'Traduzione',
  description: 'Traduce su richiesta, sul server dell’azienda',
  translate: 'Traduci',
  translateInto: 'Traduci in',
  original: 'Originale',
  machineTranslation: 'Traduzione automatica',
  noLanguage: 'Nessuna lingua trovata',
  noModel:
    'Il server non ha ancora un modello di traduzione. Chiedi al gestore di eseguire il comando «translation install».',
  'refusal.translation-unavailable': 'Traduzione non disponibile',
} satisfies Translation<typeof en>;
