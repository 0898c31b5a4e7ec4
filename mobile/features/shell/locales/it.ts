import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  switchedOff: 'Questa funzione non è più disponibile per te.',
  notAvailable: 'Non disponibile',
  notAvailableTitle: 'Questa pagina non è disponibile per te',
  notAvailableCaption: 'Se ti serve, rivolgiti a un admin della tua azienda.',
  goHome: 'Vai alla Home',
  company: 'Azienda',
  content: 'Contenuti',
  crashTitle: 'Qualcosa è andato storto',
  crashCaption: 'I messaggi in attesa di invio sono al sicuro.',
} satisfies Translation<typeof en>;
