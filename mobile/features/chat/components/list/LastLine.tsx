import { useStore } from 'zustand';
import type { Chat } from '@contract/modules/chat/chat';
import { tickOf } from '@contract/modules/chat/rules';
import { Icon, Row, Text } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { firstNameOf, useActivityText, useNames, useQueued } from '../../hooks/use-chats';
import { useT } from '../../locales';
import { textDraftsOf } from '../../logic/drafts';
import { contentPreviewOf, peopleIn, previewOf } from '../../logic/preview';
import { Ticks } from '../Ticks';

const kindIcons = { image: 'image', voice: 'mic', text: undefined, system: undefined } as const;

/** Below a chat's name: who is typing, else the draft, else the last thing that was said. */
export function LastLine({ chat }: { chat: Chat }) {
  const t = useT();
  const workspace = useWorkspace();
  const last = chat.lastMessage;
  const activity = useActivityText(chat);
  const draft = useStore(textDraftsOf(workspace).byChat, (byChat) => byChat[chat.id]?.text.trim());
  const allQueued = useQueued(chat.id);
  const queued = allQueued.find(({ failure }) => failure) ?? allQueued.at(-1);
  const isOwn = last?.senderId === workspace.userId;
  const speakerId = chat.type === 'group' && !isOwn ? last?.senderId : undefined;
  const names = useNames(last?.system ? peopleIn(last.system) : speakerId ? [speakerId] : []);

  if (activity)
    return (
      <Text ink="success" numberOfLines={1} grow>
        {activity}
      </Text>
    );
  if (draft && chat.unreadCount === 0)
    return (
      <Text ink="secondary" numberOfLines={1} grow>
        <Text ink="warning">{t('draft')}</Text> {contentPreviewOf({ kind: 'text', text: draft })}
      </Text>
    );

  const kind = queued?.payload.kind ?? (last && !last.deleted ? last.kind : 'text');
  const speaker = speakerId ? `${firstNameOf(names[speakerId])}: ` : '';
  const stored = last ? speaker + previewOf(last, (id) => names[id] ?? '…') : t('noMessages');
  return (
    <Row gap="xs" grow>
      {queued ? (
        <Ticks state={queued.failure ? 'failed' : 'queued'} />
      ) : (
        isOwn && !last.deleted && <Ticks state={tickOf(last, chat)} />
      )}
      {kindIcons[kind] && <Icon name={kindIcons[kind]} size={15} ink="secondary" />}
      <Text ink={chat.unreadCount > 0 ? 'text' : 'secondary'} numberOfLines={1} grow>
        {queued ? contentPreviewOf(queued.payload) : stored}
      </Text>
    </Row>
  );
}
