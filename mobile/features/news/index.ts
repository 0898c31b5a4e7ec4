import type { AppModule } from '@/lib/parts/app-part';

export const news: AppModule = {
  id: 'news',
  icon: 'newspaper-outline',
  tone: 'indigo',
  title: () => 'News',
  description: () => '',
  inMenu: false,
};
