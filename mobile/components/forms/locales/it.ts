import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  checkFields: 'Controlla i campi evidenziati sopra',
  wording: 'Testo',
  type: 'Tipo',
  options: 'Opzioni',
  onePerLine: 'Una per riga',
  moveUp: 'Sposta su',
  'refusal.too-few-options': 'Scrivi almeno due opzioni diverse',
  'refusal.prompts-changed': 'Qualcosa è cambiato mentre compilavi. Controlla e invia di nuovo',
} satisfies Translation<typeof en>;
