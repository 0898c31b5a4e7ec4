import type { FlashListRef, ListRenderItem, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { OfflineError } from '@/api/errors';
import { RecyclingList } from '@/components/layout/RecyclingList';
import { EmptyState, ErrorState, IconButton, Tappable } from '@/components/ui';
import { errorText } from '@/lib/i18n/error-text';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { space, useTheme } from '@/theme';
import { useQueued, useThread } from '../../hooks/use-chats';
import { firstRows, useHistory, type Opening } from '../../hooks/use-history';
import { useStickToEnd } from '../../hooks/use-stick-to-end';
import { useT } from '../../locales';
import { chatStoreOf } from '../../logic/chat-store';
import type { QueuedMessage } from '../../logic/outgoing';
import type { ChatOutline } from '../../logic/outline';
import { dayDividerHeight, Pill } from './Dividers';
import { MessageRow, QueuedRow } from './Rows';

/** A stored message's `seq`, or one that waits. */
type Item = number | QueuedMessage;

export interface UnreadMark {
  seq: number;
  count: number;
}

export interface TimelineHandle {
  goToEnd(): void;
  /** Lights up a message that is on screen. False for any other, at which the list must open anew. */
  show(seq: number): boolean;
}

interface Props {
  chat: ChatOutline;
  opening: Opening;
  unread: UnreadMark | undefined;
  paddingTop: number;
  ref: Ref<TimelineHandle>;
}

const litMs = 2_500;
/** Of a message that was looked for: clear of the header, with what follows it in view. */
const placeOfHit = 220;
const keyOf = (item: Item) => (typeof item === 'object' ? item.id : String(item));
const keepsPlace = { startRenderingFromBottom: true };
const anyPartVisible = { minimumViewTime: 0 };

function Spinner() {
  return <ActivityIndicator aria-label={useCommonT()('loading')} color={useTheme().colors.secondary} />;
}

function OlderStatus({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const t = useT();
  if (!error) return <Spinner />;
  return (
    <Tappable onPress={onRetry}>
      <Pill text={error instanceof OfflineError ? t('olderNeedConnection') : errorText(error)} />
    </Tappable>
  );
}

/**
 * The room above the oldest row, for the header, the offline notices and the date. FlashList holds the first row in view
 * in place, and older rows that arrived in a padding would take that role and push the others away as they are
 * measured. It does not see a gap, so its view begins below the room. A short chat has all its rows, and must not scroll.
 */
function useRoomAbove(length: number, paddingTop: number) {
  const [gap] = useState(length > firstRows ? paddingTop + 3 * dayDividerHeight : 0);
  return useMemo(
    () => ({
      style: [styles.rows, gap ? { rowGap: gap } : { paddingTop: paddingTop + dayDividerHeight }],
      hit: { viewOffset: gap - placeOfHit },
    }),
    [gap, paddingTop],
  );
}

async function scrollToMessage(list: FlashListRef<Item>, seq: number, viewOffset: number): Promise<void> {
  const currentIndex = () => list.props.data!.indexOf(seq);
  const index = currentIndex();
  await list.scrollToIndex({ index, viewOffset });
  // Older rows have arrived meanwhile.
  if (index !== currentIndex()) return scrollToMessage(list, seq, viewOffset);
  // Near the end, FlashList stops short by the room that it does not see.
  const offset = (list.getLayout(index)?.y ?? 0) + viewOffset;
  if (offset > list.getChildContainerDimensions().height - list.getWindowSize().height)
    list.scrollToOffset({ offset, skipFirstItemOffset: false });
}

export function Timeline({ chat, opening, unread, paddingTop, ref }: Props) {
  const t = useT();
  const workspace = useWorkspace();
  const lastSeq = useThread(chat.id, (thread) => thread.chat.lastSeq) ?? chat.startSeq;
  const room = useRoomAbove(lastSeq - chat.startSeq, paddingTop);
  const list = useRef<FlashListRef<Item>>(null);
  const { fromSeq, seams, error, retry, showNear } = useHistory({ ...chat, lastSeq }, opening);
  const { isAtEnd, goToEnd, handlers } = useStickToEnd(list, opening.seq === undefined);
  const queued = useQueued(chat.id);
  const [litSeq, setLitSeq] = useState(opening.isHit ? opening.seq : undefined);
  const [lastSeqAtEnd, setLastSeqAtEnd] = useState(lastSeq);
  if (isAtEnd && lastSeqAtEnd !== lastSeq) setLastSeqAtEnd(lastSeq);

  const [seqAtTop, setSeqAtTop] = useState<Item>();
  const hasOlder = fromSeq !== chat.startSeq + 1;

  const items = useMemo((): Item[] => {
    const length = fromSeq === undefined ? 0 : lastSeq - fromSeq + 1;
    return [...Array.from({ length }, (_, index) => fromSeq! + index), ...queued];
  }, [fromSeq, lastSeq, queued]);

  // Rows that are put in above while the list is on its way to a message would make it miss.
  const isMoving = useRef(true);
  const goesOnToEnd = useRef(false);
  async function moveTo(seq: number | undefined): Promise<void> {
    isMoving.current = true;
    if (seq === undefined || !items.includes(seq)) goToEnd();
    else if (list.current) await scrollToMessage(list.current, seq, room.hit.viewOffset);
    isMoving.current = false;
    if (goesOnToEnd.current) jumpToNewest();
  }

  /** FlashList cannot give up a move, and would undo the jump, so the jump is made again after it. */
  function jumpToNewest(): void {
    goesOnToEnd.current = isMoving.current;
    goToEnd();
  }

  function show(seq: number): boolean {
    if (!list.current || fromSeq === undefined || seq < fromSeq) return false;
    const index = items.indexOf(seq);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    // A longer move could be undone by the list's first position, or by its sticking to the end.
    if (index < startIndex || index > endIndex) return false;
    void moveTo(seq);
    setLitSeq(seq);
    return true;
  }
  useImperativeHandle(ref, () => ({ goToEnd: () => void (isAtEnd || jumpToNewest()), show }));

  const isShown = fromSeq !== undefined;
  useEffect(() => {
    const timer = isShown && litSeq ? setTimeout(() => setLitSeq(undefined), litMs) : undefined;
    return () => clearTimeout(timer);
  }, [isShown, litSeq]);

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) =>
      typeof item === 'number' ? (
        <MessageRow
          seq={item}
          unreadCount={item === unread?.seq ? unread.count : 0}
          isLit={item === litSeq}
          startsRun={seams.includes(item)}
          endsRun={seams.includes(item + 1)}
        />
      ) : (
        <QueuedRow item={item} />
      ),
    [unread, litSeq, seams],
  );
  const typeOf = useCallback(
    (item: Item) => {
      if (typeof item === 'object') return 'queued';
      const message = chatStoreOf(workspace).threadOf(chat.id)?.messages.get(item);
      return `${message?.senderId === workspace.userId ? 'own' : 'their'} ${message?.kind ?? 'text'}`;
    },
    [workspace, chat.id],
  );
  const loadAround = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<Item>[] }) => {
      setSeqAtTop(first?.index === 0 ? first.item : undefined);
      if (!isMoving.current && typeof first?.item === 'number') showNear(first.item);
    },
    [showNear],
  );

  if (items.length === 0 || (!isShown && !error))
    return (
      <View style={[styles.blank, { paddingTop }]}>
        {isShown ? (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t('noMessages')}
            caption={chat.readOnlyReason ? undefined : t('sayHello')}
          />
        ) : error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Spinner />
        )}
      </View>
    );

  const openingIndex = opening.seq === undefined ? -1 : items.indexOf(opening.seq);
  return (
    <View style={styles.fill}>
      <RecyclingList
        ref={list}
        testID="messages"
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        initialScrollIndex={openingIndex < 0 ? undefined : openingIndex}
        // The list sets its first position again for a moment, so that must be the one that `moveTo` aims at too.
        initialScrollIndexParams={openingIndex < 0 ? undefined : room.hit}
        drawsAheadAtOnce={openingIndex >= 0}
        onLoad={() => moveTo(opening.seq)}
        maintainVisibleContentPosition={keepsPlace}
        onViewableItemsChanged={loadAround}
        viewabilityConfig={anyPartVisible}
        contentContainerStyle={room.style}
        {...handlers}
      />
      {hasOlder && seqAtTop === fromSeq && (
        <View style={[styles.older, { top: paddingTop }]}>
          <OlderStatus error={error} onRetry={retry} />
        </View>
      )}
      {!isAtEnd && (
        <View style={styles.jump}>
          <IconButton
            kind="glass"
            size={44}
            icon="chevron-down"
            label={t('jumpToNewest')}
            badge={lastSeq - lastSeqAtEnd}
            onPress={jumpToNewest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  blank: { flex: 1, justifyContent: 'center', padding: space.xl },
  // The margin keeps a row that ends exactly at the upper edge from counting as visible.
  rows: { marginTop: -2, paddingBottom: space.sm },
  older: { position: 'absolute', alignSelf: 'center' },
  jump: { position: 'absolute', right: space.md, bottom: space.md },
});
