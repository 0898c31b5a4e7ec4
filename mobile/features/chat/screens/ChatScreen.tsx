import { useLocalSearchParams } from 'expo-router';
import { seqTextSchema } from '@contract/modules/chat/message';
import { Conversation } from '../components/Conversation';
import { WithChat } from '../components/WithChat';

export function ChatScreen() {
  const { id, seq } = useLocalSearchParams<{ id: string; seq?: string }>();
  return (
    <WithChat key={`${id} ${seq}`} id={id}>
      {(chat) => <Conversation key={chat.startSeq} chat={chat} hitSeq={seqTextSchema.safeParse(seq).data} />}
    </WithChat>
  );
}
