import { createStore } from 'zustand/vanilla';
import { chatClientEvents, type ChatActivity } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import type { Workspace } from '@/services/workspace/workspace';

export interface Doing {
  userId: string;
  activity: Exclude<ChatActivity, 'none'>;
}

/** Who is typing or recording right now. Nothing of it is stored. */
function createActivities({ connection }: Workspace) {
  const byChat = createStore<Record<string, Doing[] | undefined>>(() => ({}));
  const expiries = new Map<string, ReturnType<typeof setTimeout>>();
  let told: { chatId: string; at: number } | undefined;

  function note(chatId: string, userId: string, activity: ChatActivity): void {
    const key = `${chatId} ${userId}`;
    if (activity === 'none' && !expiries.has(key)) return;
    clearTimeout(expiries.get(key));
    expiries.delete(key);
    const doings = (byChat.getState()[chatId] ?? []).filter((doing) => doing.userId !== userId);
    if (activity !== 'none') {
      doings.push({ userId, activity });
      expiries.set(
        key,
        setTimeout(() => note(chatId, userId, 'none'), 2 * chatLimits.activityRepeatMs),
      );
    }
    byChat.setState({
      [chatId]: doings.length > 0 ? doings.sort((a, b) => a.userId.localeCompare(b.userId)) : undefined,
    });
  }

  return {
    byChat,
    note,

    /** Call it on every keystroke: it tells the others only as often as they need. */
    setTyping(chatId: string, isTyping: boolean): void {
      const isTold = told?.chatId === chatId;
      if (isTyping ? isTold && Date.now() - told!.at < chatLimits.activityRepeatMs : !isTold) return;
      told = isTyping ? { chatId, at: Date.now() } : undefined;
      connection.tell(chatClientEvents.activity, { chatId, activity: isTyping ? 'typing' : 'none' });
    },

    forget(): void {
      expiries.forEach((timer) => clearTimeout(timer));
      expiries.clear();
      byChat.setState({}, true);
    },
  };
}

export const activitiesOf = (workspace: Workspace) => workspace.instance(createActivities);
