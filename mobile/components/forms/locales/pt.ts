import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  checkFields: 'Verifique os campos assinalados acima',
  wording: 'Texto',
  type: 'Tipo',
  options: 'Opções',
  onePerLine: 'Uma por linha',
  moveUp: 'Mover para cima',
  'refusal.too-few-options': 'Escreva pelo menos duas opções diferentes',
  'refusal.prompts-changed': 'Houve alterações enquanto preenchia. Verifique e envie de novo',
} satisfies Translation<typeof en>;
