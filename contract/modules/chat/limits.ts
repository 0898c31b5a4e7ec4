import { longestClipSeconds } from '@contract/rules/clip-length';

export const chatLimits = {
  textLength: 10_000,
  messagesPerSecond: 200,
  editMinutes: 15,
  voiceMinSeconds: 1,
  voiceMaxSeconds: longestClipSeconds,
  waveformBars: 64,
  waveformPeak: 100,
  mentions: 50,
  quoteLength: 200,
  /** A team chat is as large as its group. */
  groupMembers: 2_000,
  teamHistoryDays: 30,
  /** `unreadCount` stops here. */
  unreadCount: 999,
  /** Up to this many members, lists of messages fill `deliveredTo` and `readBy`. */
  membersWithListedReceipts: 50,
  /** A system line names this many people, and counts the rest. */
  namesInSystemLine: 5,
  /** Repeat `chat:activity` this often; a receiver forgets it after twice as long. */
  activityRepeatMs: 3_000,
  /** Repeat `chat:watch` this often; the server forgets it after twice as long. */
  watchRepeatMs: 30_000,
} as const;
