import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Glass, IconButton, Tappable, Text } from '@/components/ui';
import { usePerson, useWorkspace } from '@/lib/session/use-workspace';
import { radius, space, touchTarget, useTheme } from '@/theme';
import { chatPath } from '../../logic/chat-path';
import { chatStoreOf } from '../../logic/chat-store';
import { useT } from '../locales';
import { clockText, lengthText } from '../logic/clock-text';
import { playerOf, type Track } from '../logic/player';
import { RateButton } from './RateButton';

function Bar({ track, origin }: { track: Track; origin: NonNullable<Track['origin']> }) {
  const t = useT();
  const { tones } = useTheme();
  const player = playerOf(useWorkspace());
  const { status, positionMs } = useStore(player.state);
  const sender = usePerson(origin.senderId);
  const action = status === 'paused' ? 'play' : 'pause';

  return (
    <Glass strength="high" floating style={styles.bar}>
      <IconButton icon={action} ink="accent" label={t(action)} onPress={() => player.toggle(track)} />
      <Tappable role="link" onPress={() => router.push(chatPath(origin.chatId))} style={styles.words}>
        <Text bold numberOfLines={1} style={styles.name}>
          {sender?.displayName ?? t('voiceMessage')}
        </Text>
        <Text variant="caption" ink="secondary" style={styles.digits}>
          {clockText(positionMs / 1000)} / {lengthText(track.durationMs)}
        </Text>
      </Tappable>
      <RateButton />
      <IconButton icon="close" ink="secondary" label={t('closePlayer')} onPress={() => player.stop()} />
      <View style={styles.line}>
        <View
          style={{
            height: 2,
            borderRadius: radius.pill,
            width: `${Math.min(1, positionMs / track.durationMs) * 100}%`,
            backgroundColor: tones.accent.text,
          }}
        />
      </View>
    </Glass>
  );
}

/** Shown while a clip plays on outside its chat. */
export function PlayerBar() {
  const workspace = useWorkspace();
  const track = useStore(playerOf(workspace).state, (state) => state.track);
  const isInItsChat = useStore(chatStoreOf(workspace).state, ({ openChatId }) => openChatId === track?.origin?.chatId);
  return track?.origin && !isInItsChat ? <Bar track={track} origin={track.origin} /> : null;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  words: {
    flex: 1,
    height: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm,
  },
  name: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  line: { position: 'absolute', left: space.xl, right: space.xl, bottom: 0, pointerEvents: 'none' },
});
