import { lazyComponent } from '@/components/lazy-component';
import openChat from './[id]';

export default lazyComponent(async () => {
  openChat.preload();
  return (await import('@/features/chat/screens')).ChatsScreen;
});
