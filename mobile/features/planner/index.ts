import type { AppModule } from '@/lib/parts/app-part';

export const planner: AppModule = {
  id: 'planner',
  icon: 'calendar-outline',
  tone: 'warning',
  title: () => 'Planner',
  description: () => '',
  inMenu: true,
};
