import type { RefusalBody } from '@contract/kit/refusal';
import type { ModuleId } from '@contract/module-ids';
import type { LocalFile } from '@/api/local-file';

/** As stored on the device. Later releases must still read it. */
export interface OutboxItem<Payload = unknown> {
  format: 1;
  /** Also the `clientId` by which the server stores it once. */
  id: string;
  module: ModuleId;
  kind: string;
  /** Items of one lane, such as one chat, go out in order. */
  lane: string;
  order: number;
  createdAt: string;
  payload: Payload;
  file?: Omit<LocalFile, 'uri'>;
  /** Set once the file is uploaded. */
  mediaKey?: string;
  /** Set while the item has failed. Without it, the item is queued. */
  failure?: RefusalBody;
}

export type OutboxEvent =
  | { type: 'encoded'; bytes: Uint8Array<ArrayBuffer>; mimeType: string }
  | { type: 'uploaded'; mediaKey: string }
  | { type: 'upload-lost' }
  | { type: 'refused'; failure: RefusalBody }
  | { type: 'retried'; order: number }
  | { type: 'sent' }
  | { type: 'discarded' };

/**
 *         encoded, uploaded, upload-lost
 *                    ┌───┐
 *                    ▼   │        sent, discarded
 *    added ───────▶ queued ─────────────────────────▶ gone
 *                    ▲   │                             ▲
 *            retried │   ▼ refused                     │
 *                   failed ────────────────────────────┘
 *
 * A failure that may pass is no event: the item just stays queued.
 */
export function nextState(item: OutboxItem, event: OutboxEvent): OutboxItem | 'gone' {
  switch (event.type) {
    case 'encoded':
      return { ...item, file: { ...item.file!, mimeType: event.mimeType, size: event.bytes.length } };
    case 'uploaded':
      return { ...item, mediaKey: event.mediaKey };
    case 'upload-lost':
      return { ...item, mediaKey: undefined };
    case 'refused':
      return { ...item, failure: event.failure };
    case 'retried':
      return item.failure ? { ...item, failure: undefined, order: event.order } : item;
    case 'sent':
    case 'discarded':
      return 'gone';
  }
}
