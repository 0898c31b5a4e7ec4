import { FlashList, type FlashListRef, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Chat } from '@contract/modules/chat/chat';
import { OfflineError } from '@/api/errors';
import { EmptyState, ErrorState, IconButton, Tappable } from '@/components/ui';
import { errorText } from '@/lib/i18n/error-text';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { space, useTheme } from '@/theme';
import { useQueued } from '../../hooks/use-chats';
import { useHistory, type Opening } from '../../hooks/use-history';
import { useStickToEnd } from '../../hooks/use-stick-to-end';
import { useT } from '../../locales';
import { chatStoreOf } from '../../logic/chat-store';
import type { QueuedMessage } from '../../logic/outgoing';
import { Pill } from './Dividers';
import { MessageRow, QueuedRow } from './Rows';

/**
 * A stored message's `seq`, one that waits, or the room for the header above a chat's very first. Until then nothing
 * stands above the oldest row: older ones would arrive on screen, and push it away as they are measured.
 */
type Item = number | QueuedMessage | 'start';

export interface UnreadMark {
  seq: number;
  count: number;
}

export interface TimelineHandle {
  goToEnd(): void;
  /** Scrolls to a message and lights it up. False if it is too far away for that. */
  show(seq: number): boolean;
}

interface Props {
  chat: Chat;
  opening: Opening;
  unread: UnreadMark | undefined;
  paddingTop: number;
  ref: Ref<TimelineHandle>;
}

const litMs = 2_500;
const rowsWithinReach = 40;
/** Of a message that was looked for: clear of the header, with what follows it in view. */
const roomAbove = { viewOffset: -220 };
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

export function Timeline({ chat, opening, unread, paddingTop, ref }: Props) {
  const t = useT();
  const store = chatStoreOf(useWorkspace());
  const list = useRef<FlashListRef<Item>>(null);
  const { fromSeq, error, retry, showNear } = useHistory(chat, opening);
  const { isAtEnd, goToEnd, release, handlers } = useStickToEnd(list, opening.seq === undefined);
  const queued = useQueued(chat.id);
  const [litSeq, setLitSeq] = useState(opening.isHit ? opening.seq : undefined);
  const [lastSeqAtEnd, setLastSeqAtEnd] = useState(chat.lastSeq);
  if (isAtEnd && lastSeqAtEnd !== chat.lastSeq) setLastSeqAtEnd(chat.lastSeq);

  const [seqAtTop, setSeqAtTop] = useState<Item>();
  const hasOlder = fromSeq !== chat.startSeq + 1;

  const items = useMemo((): Item[] => {
    const length = fromSeq === undefined ? 0 : chat.lastSeq - fromSeq + 1;
    const rows = [...Array.from({ length }, (_, index) => fromSeq! + index), ...queued];
    return hasOlder || rows.length === 0 ? rows : ['start', ...rows];
  }, [fromSeq, hasOlder, chat.lastSeq, queued]);

  // Rows that are put in above while the list is on its way to a message would make it miss.
  const isMoving = useRef(true);
  async function moveTo(seq: number | undefined): Promise<void> {
    isMoving.current = true;
    const index = seq === undefined ? -1 : items.indexOf(seq);
    if (index < 0) goToEnd();
    else await list.current?.scrollToIndex({ index, ...roomAbove });
    isMoving.current = false;
  }

  function show(seq: number): boolean {
    if (!list.current || fromSeq === undefined || seq < fromSeq) return false;
    const index = items.indexOf(seq);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (Math.abs(index - startIndex) > rowsWithinReach) return false;
    if (index < startIndex || index > endIndex) release();
    void moveTo(seq);
    setLitSeq(seq);
    return true;
  }
  useImperativeHandle(ref, () => ({ goToEnd, show }));

  const isShown = fromSeq !== undefined;
  useEffect(() => {
    const timer = isShown && litSeq ? setTimeout(() => setLitSeq(undefined), litMs) : undefined;
    return () => clearTimeout(timer);
  }, [isShown, litSeq]);

  const firstQueuedId = queued[0]?.id;
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) =>
      item === 'start' ? (
        <View style={{ height: paddingTop }} />
      ) : typeof item === 'number' ? (
        <MessageRow seq={item} unreadCount={item === unread?.seq ? unread.count : 0} isLit={item === litSeq} />
      ) : (
        <QueuedRow item={item} isFirst={item.id === firstQueuedId} />
      ),
    [unread, litSeq, firstQueuedId, paddingTop],
  );
  const typeOf = useCallback(
    (item: Item) =>
      typeof item === 'number' ? (store.threadOf(chat.id)?.messages.get(item)?.kind ?? 'text') : typeof item,
    [store, chat.id],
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
      <FlashList
        ref={list}
        testID="messages"
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        initialScrollIndex={openingIndex < 0 ? undefined : openingIndex}
        // The list sets its first position again for a moment, so that must be the one that `moveTo` aims at too.
        initialScrollIndexParams={openingIndex < 0 ? undefined : roomAbove}
        onLoad={() => moveTo(opening.seq)}
        maintainVisibleContentPosition={keepsPlace}
        onViewableItemsChanged={loadAround}
        viewabilityConfig={anyPartVisible}
        contentContainerStyle={styles.rows}
        keyboardShouldPersistTaps="handled"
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
            badge={chat.lastSeq - lastSeqAtEnd}
            onPress={goToEnd}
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
