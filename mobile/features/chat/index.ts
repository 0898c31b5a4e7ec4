import type { AppModule } from '@/lib/parts/app-part';

export const chat: AppModule = {
  id: 'chat',
  icon: 'chatbubbles-outline',
  tone: 'accent',
  title: () => 'Chats',
  description: () => '',
  inMenu: true,
};
