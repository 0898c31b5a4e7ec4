import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Message } from '@contract/modules/chat/message';
import { useWorkspace } from '@/lib/session/use-workspace';
import type { QueuedMessage } from '../../logic/outgoing';
import { playedMarksOf } from '../logic/played-marks';
import { trackOfMessage, trackOfQueued } from '../logic/tracks';
import { ClipPlayer } from './ClipPlayer';

type Props = { message: Message } | { queued: QueuedMessage };

function StoredClip({ message }: { message: Message }) {
  const workspace = useWorkspace();
  const isOwn = message.senderId === workspace.userId;
  const isPlayed = useStore(playedMarksOf(workspace).heard, (heard) => message.played === true || message.id in heard);
  const mark = isOwn ? (isPlayed ? 'listened' : undefined) : isPlayed ? undefined : 'unheard';
  return (
    <ClipPlayer
      track={trackOfMessage(workspace, message)}
      waveform={message.waveform ?? []}
      onAccent={isOwn}
      mark={mark}
    />
  );
}

/** The inside of a voice bubble. It draws without the file, which is fetched on the first tap. */
export function VoiceMessage(props: Props) {
  const workspace = useWorkspace();
  const width = Math.min(290, useWindowDimensions().width * 0.66);
  return (
    <View style={{ width, maxWidth: '100%' }}>
      {'message' in props ? (
        <StoredClip message={props.message} />
      ) : (
        <ClipPlayer
          track={trackOfQueued(workspace, props.queued)}
          waveform={props.queued.payload.waveform ?? []}
          onAccent
        />
      )}
    </View>
  );
}
