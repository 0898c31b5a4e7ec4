import type { AppModule } from '@/lib/parts/app-part';

export const directory: AppModule = {
  id: 'directory',
  icon: 'people-outline',
  tone: 'cyan',
  title: () => 'Directory',
  description: () => '',
  inMenu: true,
};
