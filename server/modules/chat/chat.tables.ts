import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Chat } from '@contract/modules/chat/chat';
import type { Message } from '@contract/modules/chat/message';

/** The migration explains each column. */
interface ChatsTable {
  id: Generated<string>;
  companyId: string;
  type: Chat['type'];
  pairIds: string[] | null;
  closedReason: 'former-colleague' | 'colleague-without-chat' | null;
  name: string | null;
  photoKey: string | null;
  onlyAdminsWrite: Generated<boolean>;
  teamGroupId: string | null;
  historyDays: Generated<number>;
  lastSeq: Generated<number>;
  rev: Generated<number>;
  membersVersion: Generated<number>;
  indexedSeq: Generated<number>;
  lastMessageAt: string;
}

interface MembersTable {
  chatId: string;
  userId: string;
  companyId: string;
  state: Generated<'active' | 'away' | 'left'>;
  isAdmin: Generated<boolean>;
  joinedAt: string;
  startSeq: Generated<number>;
  joinedSeq: Generated<number>;
  awaySeq: number | null;
  deliveredSeq: Generated<number>;
  readSeq: Generated<number>;
  seenSeq: Generated<number>;
  sentSeq: Generated<number>;
  deliveredTickSeq: Generated<number>;
  readTickSeq: Generated<number>;
  playedRev: Generated<number>;
  pinned: Generated<boolean>;
  muted: Generated<boolean>;
  hiddenSeq: number | null;
  watchingUntil: string | null;
}

export type MessageDetails = Pick<Message, 'system' | 'width' | 'height' | 'durationMs' | 'waveform' | 'mentionIds'>;

type NullableJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;

interface MessagesTable {
  id: string;
  companyId: string;
  chatId: string;
  senderId: string | null;
  clientId: string;
  createdAt: string;
  seq: number;
  rev: number;
  deleted: Generated<boolean>;
  kind: Message['kind'];
  text: string | null;
  searchText: string | null;
  mediaKey: string | null;
  replyToSeq: number | null;
  details: NullableJson<MessageDetails>;
  reactions: NullableJson<Record<string, string>>;
  playedBy: string[] | null;
  listenedBy: string[] | null;
  playedAtRev: number | null;
  editedAt: string | null;
}

declare module '@server/platform/database/tables' {
  interface Tables {
    chats: ChatsTable;
    chatMembers: MembersTable;
    chatMessages: MessagesTable;
    chatSearchBlocks: { chatId: string; companyId: string; afterSeq: number; signature: Uint8Array; lines: string };
  }
}

export type ChatRow = Selectable<ChatsTable>;
export type MessageRow = Selectable<MessagesTable>;
