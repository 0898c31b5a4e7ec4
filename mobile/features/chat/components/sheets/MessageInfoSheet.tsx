import { useEffect } from 'react';
import { useStore } from 'zustand';
import { chatClientEvents, chatEvents } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import type { Message, MessageInfo } from '@contract/modules/chat/message';
import { messageRoutes } from '@contract/modules/chat/routes';
import { DataList } from '@/components/layout';
import { PersonRow } from '@/components/people/PersonRow';
import { Column, Section, Sheet, StatusChip, Text } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { present } from '@/lib/overlays';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useNames, useThread } from '../../hooks/use-chats';
import { t, useT } from '../../locales';
import { oneAtATime } from '../../logic/one-at-a-time';
import { previewOf } from '../../logic/preview';

type InfoRow = { id: string } & ({ heading: string } | { userId: string; emoji?: string; listened?: boolean });

function rowsOf({ recipients, reactions }: MessageInfo, names: Record<string, string>): InfoRow[] {
  const nameOf = ({ userId }: { userId: string }) => names[userId] ?? '';
  const section = (id: string, heading: string, people: { userId: string }[]): InfoRow[] =>
    people.length === 0 ? [] : [{ id, heading }, ...people.map((person) => ({ ...person, id: id + person.userId }))];
  return [
    ...section('reactions', t('reactions'), reactions),
    ...(['missing', 'read', 'delivered'] as const).flatMap((state) => {
      const people = recipients
        .filter((recipient) => recipient.state === state)
        .sort((a, b) => nameOf(a).localeCompare(nameOf(b)));
      return section(state, t(`info.${state}`, { some: people.length, all: recipients.length }), people);
    }),
  ];
}

function useLiveInfo({ chatId, seq }: Message) {
  const { connection } = useWorkspace();
  const info = useRouteQuery(messageRoutes.info, { params: { id: chatId, seq } }, { fresh: true });
  const { refetch } = info;
  const status = useStore(connection.status);
  // Reactions and changes of members raise it.
  const rev = useThread(chatId, ({ chat }) => chat.rev);

  useEffect(() => {
    const refresh = oneAtATime(async () => void (await refetch()));
    // Fetching after the server has begun to watch leaves no receipt unseen.
    const watch = () =>
      connection.ask(chatClientEvents.watch, { chatId }).then(
        () => refresh(chatId),
        () => undefined,
      );
    void watch();
    const timer = setInterval(watch, chatLimits.watchRepeatMs);
    const stop = connection.on(chatEvents.receipts, (event) => event.chatId === chatId && void refresh(chatId));
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [connection, chatId, refetch, status, rev]);

  return info;
}

function MessageInfoSheet({ message, onClose }: { message: Message; onClose(): void }) {
  const t = useT();
  const { data, error, refetch } = useLiveInfo(message);
  const recipients = data?.recipients ?? [];
  const names = useNames(recipients.map(({ userId }) => userId));
  const summary = (
    <Column gap="xs">
      <Text variant="message" numberOfLines={3}>
        {previewOf(message)}
      </Text>
      <Text variant="caption" ink="secondary">
        {formatDateTime(message.createdAt)}
      </Text>
      {recipients.length > 0 && (
        <Text bold role="status">
          {t('receivedBy', {
            some: recipients.filter(({ state }) => state !== 'missing').length,
            all: recipients.length,
          })}
        </Text>
      )}
    </Column>
  );
  return (
    <Sheet tall title={t('messageInfo')} onClose={onClose}>
      <DataList
        list={{ data: data && rowsOf(data, names), error, refetch }}
        header={summary}
        empty={{ icon: 'happy-outline', title: t('noReactions') }}
        getItemType={(row) => ('heading' in row ? 'heading' : 'person')}
        renderItem={(row) =>
          'heading' in row ? (
            <Section title={row.heading} />
          ) : (
            <PersonRow
              id={row.userId}
              onPress={undefined}
              trailing={
                row.listened ? (
                  <StatusChip tone="success" icon="mic" label={t('listened')} />
                ) : (
                  <Text variant="heading">{row.emoji}</Text>
                )
              }
            />
          )
        }
      />
    </Sheet>
  );
}

export const showMessageInfo = (message: Message): void =>
  void present((close) => <MessageInfoSheet message={message} onClose={() => close()} />);
