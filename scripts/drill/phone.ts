import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { io, type Socket } from 'socket.io-client';
import { accountEvents } from '@contract/core/accounts';
import type { Acknowledgement } from '@contract/kit/event';
import { chatClientEvents, chatEvents } from '@contract/modules/chat/events';
import type { Message } from '@contract/modules/chat/message';
import { chatRoutes } from '@contract/modules/chat/routes';
import type { ApiClient } from '../lib/api-client';
import { waitFor } from './wait';

const clip = readFileSync('server/modules/chat/fixtures/two-seconds.m4a');

/** The clip with a random `free` box at its end, so that no two voice files are alike. */
const uniqueClip = () => Buffer.concat([clip, Buffer.from([0, 0, 0, 24]), Buffer.from('free'), randomBytes(16)]);

export interface Sent {
  clientId: string;
  text?: string;
  voice?: Buffer;
  startedAt: number;
  tickedAt?: number;
}

/** One end of a direct chat. Like the app, it resends until acknowledged and catches up on each connect. */
export class Phone {
  readonly acknowledged: Sent[] = [];
  private readonly socket: Socket;
  private deliveredSeq = 0;

  constructor(
    readonly api: ApiClient,
    readonly chatId: string,
  ) {
    this.socket = io(api.url, {
      transports: ['websocket'],
      auth: { token: api.token },
      forceNew: true,
      reconnectionDelay: 500,
      reconnectionDelayMax: 3_000,
    });
    this.socket.on(accountEvents.ready.name, () => void this.catchUp().catch(() => this.socket.io.engine.close()));
    this.socket.on(chatEvents.messageNew.name, ({ seq }: Message) => this.confirm(seq));
    this.socket.on(chatEvents.delivered.name, ({ seq }: { seq: number }) => this.tick(seq));
    // Socket.IO does not try again by itself after a refused handshake.
    this.socket.on('connect_error', () => {
      if (!this.socket.active) setTimeout(() => this.socket.connect(), 500).unref();
    });
  }

  /** Sends one message after the other, each once the last has two ticks. */
  async talk(kind: 'text' | 'voice', signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const clientId = randomUUID();
      const sent: Sent = { clientId, startedAt: Date.now() };
      if (kind === 'voice') sent.voice = uniqueClip();
      else sent.text = `Grüezi ${clientId}`;

      const mediaKey =
        sent.voice && (await waitFor('an upload', () => this.api.upload(new Uint8Array(sent.voice!), 'a.m4a')));
      const payload = { chatId: this.chatId, clientId, kind, text: sent.text, mediaKey };
      const { seq } = await waitFor('an acknowledgement', () => this.send(payload));
      this.acknowledged.push(sent);
      await waitFor('the second tick', () => this.deliveredSeq >= seq);
      sent.tickedAt = Date.now();
      await sleep(kind === 'voice' ? 500 : 50);
    }
  }

  close(): void {
    this.socket.close();
  }

  private async send(payload: object): Promise<Message | undefined> {
    if (!this.socket.connected) return undefined;
    const answer = (await this.socket
      .timeout(5_000)
      .emitWithAck(chatClientEvents.send.name, payload)) as Acknowledgement<{
      message: Message;
    }>;
    if (!answer.ok) throw new Error(answer.message);
    return answer.message;
  }

  private async catchUp(): Promise<void> {
    const { lastSeq, deliveredSeq } = await this.api.call(chatRoutes.get, { params: { id: this.chatId } });
    this.tick(deliveredSeq);
    this.confirm(lastSeq);
  }

  private confirm(seq: number): void {
    this.socket.emit(chatClientEvents.delivered.name, { chatId: this.chatId, seq });
  }

  private tick(seq: number): void {
    this.deliveredSeq = Math.max(this.deliveredSeq, seq);
  }
}
