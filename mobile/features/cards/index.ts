import type { AppModule } from '@/lib/parts/app-part';

export const cards: AppModule = {
  id: 'cards',
  icon: 'heart-outline',
  tone: 'pink',
  title: () => 'Cards',
  description: () => '',
  inMenu: true,
};
