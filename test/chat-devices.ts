import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { moduleRoutes } from '@contract/core/modules';
import { userAdminRoutes } from '@contract/core/people';
import { signIn } from '../scripts/lib/api-client';

/** A connected socket that speaks chat and keeps every event that it gets. */
export async function connectDevice(person) {
  const socket = await person.connect();
  onTestFinished(() => void socket.close());
  const log = [];
  socket.onAny((name, payload) => log.push({ name, payload }));
  const emit = (name, payload) => socket.emitWithAck(name, payload);
  const trySend = (chat, fields) =>
    emit('message:send', { chatId: chat.id, clientId: randomUUID(), kind: 'text', ...fields });

  return {
    socket,
    emit,
    trySend,
    async send(chat, text, fields = {}) {
      const answer = await trySend(chat, { text, ...fields });
      if (!answer.ok) throw new Error(answer.code);
      return answer.message;
    },
    receive: ({ chatId, seq }) => emit('message:delivered', { chatId, seq }),
    read: ({ chatId, seq }) => emit('message:read', { chatId, seq }),
    /** The payloads of an event so far. A round trip first lets in all that the server has sent. */
    async got(name) {
      await emit('no-such-event', {});
      return log.filter((event) => event.name === name).map(({ payload }) => payload);
    },
  };
}

export const connectDevices = (...people) => Promise.all(people.map(connectDevice));

export { fetchChat, fetchMessages, startChat } from './chat-calls';

/** The path parameters of a message. */
export const placeOf = ({ chatId, seq }) => ({ id: chatId, seq });

export const switchChat = (admin, settings) =>
  admin.call(moduleRoutes.update, { params: { id: 'chat' }, body: { enabled: true, ...settings } });

export const deactivate = (admin, { id }) => admin.call(userAdminRoutes.deactivate, { params: { id } });

/** The person, signed in anew. */
export async function reactivate(admin, person) {
  await admin.call(userAdminRoutes.reactivate, { params: { id: person.id } });
  return signIn(person.url, person.login);
}

export const refusalOf = (call) =>
  call.then(
    () => 'not refused',
    (refusal) => refusal.code,
  );
