import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  switchedOff: 'Esta função já não está disponível para si.',
  notAvailable: 'Indisponível',
  notAvailableTitle: 'Esta página não está disponível para si',
  notAvailableCaption: 'Se precisar dela, fale com um administrador.',
  goHome: 'Ir para o início',
  company: 'Empresa',
  content: 'Conteúdos',
  crashTitle: 'Algo correu mal',
  crashCaption: 'As mensagens por enviar estão guardadas.',
} satisfies Translation<typeof en>;
