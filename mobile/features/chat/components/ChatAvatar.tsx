import { Avatar } from '@/components/people/Avatar';
import type { ChatOutline } from '../logic/outline';

export function ChatAvatar({ chat, size }: { chat: ChatOutline; size?: number }) {
  if (chat.counterpart) return <Avatar of={chat.counterpart} size={size} />;
  const group = { id: chat.id, displayName: chat.title, photoKey: chat.photoKey };
  return <Avatar of={group} icon={chat.teamGroupId ? 'briefcase' : 'people'} owner="chat" size={size} />;
}
