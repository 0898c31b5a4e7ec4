import type { Message } from '@contract/modules/chat/message';
import type { MediaRef } from '@/services/media-cache';

/** The files of a message in the device's media cache, the original first. */
export function mediaRefsOf({ kind, mediaKey: key }: Pick<Message, 'kind' | 'mediaKey'>): MediaRef[] {
  if (!key) return [];
  if (kind === 'voice') return [{ key, owner: 'chat', extension: 'm4a' }];
  return [
    { key, owner: 'chat' },
    { key, owner: 'chat', size: 'thumbnail' },
  ];
}
