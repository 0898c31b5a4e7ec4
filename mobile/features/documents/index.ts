import type { AppModule } from '@/lib/parts/app-part';

export const documents: AppModule = {
  id: 'documents',
  icon: 'folder-open-outline',
  tone: 'gold',
  title: () => 'Documents',
  description: () => '',
  inMenu: true,
};
