import { chatOptionsSchema, type ChatOptions } from '@contract/modules/chat/options';
import { chatHitPlaceSchema } from '@contract/modules/chat/routes';
import type { AppModule } from '@/lib/parts/app-part';
import { ChatTile, useUnreadTotal } from './components/ChatTile';
import { t } from './locales';
import { chatLogic } from './logic/chat-logic';
import { chatPath } from './logic/chat-path';
import { startChatNotifications } from './notifications/part';
import { PlayerBar, startVoice } from './voice/part';

const screens = () => import('@/features/chat/screens');

function describeOption(name: string) {
  const option = name as keyof ChatOptions;
  const values = { everyone: t('groupCreators.everyone'), admins: t('groupCreators.admins') };
  return {
    title: t(`option.${option}`),
    hint: t(`optionHint.${option}`),
    ...(option === 'groupCreation' && { values }),
  };
}

export const chat: AppModule = {
  ...chatLogic,
  start(workspace) {
    const stoppers = [chatLogic.start, startVoice, startChatNotifications].map((start) => start(workspace));
    return () => stoppers.reverse().forEach((stop) => stop());
  },
  icon: 'chatbubbles-outline',
  tone: 'accent',
  title: () => t('chats'),
  description: () => t('description'),
  inMenu: true,
  useBadge: useUnreadTotal,
  HomeTiles: ChatTile,
  HeaderStrip: PlayerBar,
  adminEntries: [
    {
      href: '/admin/team-chats',
      icon: 'briefcase-outline',
      tone: 'accent',
      title: () => t('teamChats'),
      description: () => t('teamChatsDescription'),
    },
  ],
  personActions: [
    {
      icon: 'chatbubble-outline',
      title: () => t('message'),
      run: async (workspace, person) => (await screens()).messagePerson(workspace, person),
    },
  ],
  shareTargets: [
    {
      icon: 'chatbubbles-outline',
      title: () => t('sendInChat'),
      run: async (workspace, shared) => (await screens()).shareInChat(workspace, shared),
    },
  ],
  hrefOfHit({ place }) {
    const { chatId, seq } = chatHitPlaceSchema.parse(place);
    return chatPath(chatId, seq);
  },
  options: { schema: chatOptionsSchema, describe: describeOption },
  describeImpact: ({ count }) => t('impactChats', { count }),
};
