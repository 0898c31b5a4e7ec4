import type { AppModule } from '@/lib/parts/app-part';

export const surveys: AppModule = {
  id: 'surveys',
  icon: 'stats-chart-outline',
  tone: 'purple',
  title: () => 'Surveys',
  description: () => '',
  inMenu: true,
};
