import type { Chat } from '@contract/modules/chat/chat';
import { Avatar } from '@/components/people/Avatar';

export function ChatAvatar({ chat, size }: { chat: Chat; size?: number }) {
  if (chat.counterpart) return <Avatar of={chat.counterpart} size={size} />;
  const group = { id: chat.id, displayName: chat.title, photoKey: chat.photoKey };
  return <Avatar of={group} icon={chat.teamGroupId ? 'briefcase' : 'people'} owner="chat" size={size} />;
}
