import type { AppModule } from '@/lib/parts/app-part';

export const translation: AppModule = {
  id: 'translation',
  icon: 'language-outline',
  tone: 'violet',
  title: () => 'Translation',
  description: () => '',
  inMenu: false,
};
