import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';

export const startChat = (person, others, name = others.length > 1 ? 'Ward 2' : undefined) =>
  person.call(chatRoutes.create, { body: { memberIds: others.map(({ id }) => id), name } });

export const fetchChat = (person, { id }) => person.call(chatRoutes.get, { params: { id } });

export const fetchMessages = async (person, { id }, query = {}) =>
  (await person.call(messageRoutes.list, { params: { id }, query })).items;
