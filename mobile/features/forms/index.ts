import type { AppModule } from '@/lib/parts/app-part';

export const forms: AppModule = {
  id: 'forms',
  icon: 'clipboard-outline',
  tone: 'success',
  title: () => 'Forms',
  description: () => '',
  inMenu: true,
};
