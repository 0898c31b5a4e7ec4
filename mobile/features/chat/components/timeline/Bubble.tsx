import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import type { Message } from '@contract/modules/chat/message';
import { Icon, Row, Tappable, Text } from '@/components/ui';
import { formatTime } from '@/lib/i18n/format';
import { space, themedStyles } from '@/theme';
import { useT } from '../../locales';
import { menuGestures } from '../menu-gestures';
import { Ticks, type SendState } from '../Ticks';
import { MessageText } from './MessageText';
import { usePhotoSize } from './Photos';
import { QuoteBlock, type Quoted } from './QuoteBlock';
import { useTimeline } from './timeline-context';

type Content = Pick<Message, 'kind' | 'createdAt'> &
  Partial<Pick<Message, 'text' | 'mentionIds' | 'replyToSeq' | 'editedAt' | 'deleted' | 'width' | 'height'>>;

interface Props {
  content: Content;
  quoted: Quoted | undefined;
  /** Set for one's own messages. */
  state: SendState | undefined;
  /** Spoken with the time, and shown at the top of a run in a group. */
  senderName: string;
  joinsPrevious: boolean;
  joinsNext: boolean;
  onMenu(): void;
  /** The photo or the player. */
  children?: ReactNode;
}

const corner = 20;
const joinedCorner = 4;

/** Blanks that wrap as one word. */
const roomOf = (blanks: number) => ` ${'\u00a0'.repeat(blanks)}`;
const [roomForTime, roomForTicks] = [roomOf(9), roomOf(15)];

type StampProps = Pick<Props, 'content' | 'state' | 'senderName' | 'onMenu'> & { style: ViewStyle };

/** The time and ticks. They are also the way to the menu for a keyboard or a screen reader. */
function Stamp({ content, state, senderName, onMenu, style }: StampProps) {
  const t = useT();
  const styles = useStyles();
  const time = [content.editedAt && t('edited'), formatTime(content.createdAt)].filter(Boolean).join(' ');
  const tick = content.deleted ? undefined : state;
  const label = [senderName, time, tick && t(`tick.${tick}`), t('messageOptions')].filter(Boolean).join(', ');
  return (
    <Tappable aria-label={label} onPress={onMenu} style={[styles.stamp, style]}>
      <Text variant="chip" ink={state ? 'onAccent' : 'secondary'} style={styles.time}>
        {time}
      </Text>
      {tick && <Ticks state={tick} onAccent />}
    </Tappable>
  );
}

function BubbleOfWidth({ width, ...props }: Props & { width?: number }) {
  const { content, quoted, state, senderName, joinsPrevious, joinsNext, onMenu, children } = props;
  const t = useT();
  const styles = useStyles();
  const { isGroup, jumpTo } = useTimeline();
  const { text, replyToSeq, deleted } = content;
  const isOwn = state !== undefined;
  const isPhoto = width !== undefined;
  const sharesLastLine = Boolean(text) && !content.editedAt;

  const corners = isOwn
    ? [joinsPrevious && styles.joinsTopRight, joinsNext && styles.joinsBottomRight]
    : [joinsPrevious && styles.joinsTopLeft, joinsNext && styles.joinsBottomLeft];
  const spacer = !sharesLastLine ? '' : isOwn ? roomForTicks : roomForTime;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...menuGestures(onMenu, t('messageOptions'))}
      style={[styles.bubble, isOwn && styles.own, corners, isPhoto && { width }]}
    >
      {isGroup && !isOwn && !joinsPrevious && (
        <Text
          variant="caption"
          ink="accent"
          bold
          numberOfLines={1}
          style={[styles.sender, isPhoto && styles.abovePhoto, replyToSeq !== undefined && styles.aboveQuote]}
        >
          {senderName}
        </Text>
      )}
      {replyToSeq !== undefined && (
        <Tappable onPress={() => quoted && jumpTo(replyToSeq)} onLongPress={onMenu} style={styles.quote}>
          <QuoteBlock quoted={quoted} onAccent={isOwn} />
        </Tappable>
      )}
      {children && <View style={isPhoto ? styles.photo : styles.player}>{children}</View>}
      {deleted && (
        <Row gap="xs">
          <Icon name="ban-outline" size={15} ink={isOwn ? 'onAccent' : 'secondary'} />
          <Text ink={isOwn ? 'onAccent' : 'secondary'} style={styles.deleted}>
            {t('deletedMessage')}
          </Text>
        </Row>
      )}
      {text ? (
        <MessageText text={text} mentionIds={content.mentionIds} isOwn={isOwn} spacer={spacer} onLongPress={onMenu} />
      ) : null}
      <Stamp {...{ content, state, senderName, onMenu }} style={sharesLastLine ? styles.onLastLine : styles.ownLine} />
    </Pressable>
  );
}

/** Its caption wraps at the photo's edge. Only such a bubble follows the window's size. */
function PhotoBubble(props: Props) {
  return <BubbleOfWidth {...props} width={usePhotoSize(props.content).width + 2 * space.xs} />;
}

export function Bubble(props: Props) {
  const { kind, deleted } = props.content;
  return kind === 'image' && !deleted ? <PhotoBubble {...props} /> : <BubbleOfWidth {...props} />;
}

const [padX, padY] = [14, 9];

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    paddingHorizontal: padX,
    paddingVertical: padY,
    borderRadius: corner,
    backgroundColor: colors.bubble,
    cursor: 'auto',
    userSelect: 'none',
  },
  own: { backgroundColor: colors.accent },
  joinsTopLeft: { borderTopLeftRadius: joinedCorner },
  joinsBottomLeft: { borderBottomLeftRadius: joinedCorner },
  joinsTopRight: { borderTopRightRadius: joinedCorner },
  joinsBottomRight: { borderBottomRightRadius: joinedCorner },
  sender: { marginTop: -2, marginBottom: 1 },
  abovePhoto: { marginBottom: padY },
  aboveQuote: { marginBottom: 6 },
  quote: { marginHorizontal: -space.sm, marginTop: -2, marginBottom: 6, minWidth: 140 },
  photo: { marginHorizontal: space.xs - padX, marginTop: space.xs - padY, marginBottom: space.xs },
  player: { marginLeft: -6 },
  deleted: { flexShrink: 1, fontStyle: 'italic' },
  onLastLine: { position: 'absolute', right: space.md, bottom: 6 },
  ownLine: { alignSelf: 'flex-end', marginRight: space.md - padX, marginBottom: 6 - padY },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 16 },
  time: { fontWeight: '400' },
}));
