/** With a `seq`, the chat opens at that message. */
export const chatPath = (chatId: string, seq?: number | string): `/chat/${string}` =>
  `/chat/${chatId}${seq === undefined ? '' : `?seq=${seq}`}`;
