import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  translation: 'Traduction',
  description: 'Traduit à la demande, sur le serveur de l’entreprise',
  translate: 'Traduire',
  translateInto: 'Traduire en',
  original: 'Original',
  machineTranslation: 'Traduction automatique',
  noLanguage: 'Aucune langue trouvée',
  noModel:
    'Le serveur n’a pas encore de modèle de traduction. Demandez à son exploitant de lancer la commande « translation install ».',
  'refusal.translation-unavailable': 'Traduction indisponible',
} satisfies Translation<typeof en>;
