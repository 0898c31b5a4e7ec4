import { useFocusEffect } from '@react-navigation/native';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import type { Chat } from '@contract/modules/chat/chat';
import { Loaded, ScrollScreen } from '@/components/layout';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { showToast } from '@/lib/toast';
import { useChatQuery } from '../hooks/use-chats';
import { t } from '../locales';

/** A screen of one chat, with its loading and error states. When the chat goes, so does the screen. */
export function WithChat({ id, children }: { id: string; children(chat: Chat): ReactNode }) {
  const title = useModuleTitle('chat');
  const query = useChatQuery(id);
  const [wasHere, setWasHere] = useState(false);
  if (query.data && !wasHere) setWasHere(true);

  const isGone = wasHere && !query.data;
  useFocusEffect(
    useCallback(() => {
      if (!isGone) return;
      showToast({ text: t('chatGone') });
      router.dismissTo('/chat');
    }, [isGone]),
  );

  if (query.data) return children(query.data);
  return (
    <ScrollScreen title={title}>
      <Loaded query={query}>{children}</Loaded>
    </ScrollScreen>
  );
}
