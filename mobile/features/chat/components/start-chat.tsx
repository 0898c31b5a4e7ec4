import { router } from 'expo-router';
import type { Person } from '@contract/core/people';
import type { Chat } from '@contract/modules/chat/chat';
import { canCreateGroups, chatOptionsSchema } from '@contract/modules/chat/options';
import { chatRoutes } from '@contract/modules/chat/routes';
import { pickPeople } from '@/components/people/PeoplePicker';
import { commonT } from '@/lib/i18n/locales';
import type { Workspace } from '@/services/workspace/workspace';
import { t } from '../locales';
import { chatPath } from '../logic/chat-path';
import { chatStoreOf } from '../logic/chat-store';
import { chatSyncOf } from '../logic/chat-sync';
import { askGroupName } from './sheets/GroupNameSheet';

const createChat = (workspace: Workspace, people: Person[], name?: string): Promise<Chat> =>
  chatSyncOf(workspace).change(() =>
    workspace.api.call(chatRoutes.create, { body: { memberIds: people.map(({ id }) => id), name } }),
  );

/** One that the device knows opens offline too. */
export async function directChatWith(workspace: Workspace, person: Person): Promise<Chat> {
  const threads = Object.values(chatStoreOf(workspace).state.getState().threads);
  return threads.find(({ chat }) => chat.counterpart?.id === person.id)?.chat ?? createChat(workspace, [person]);
}

export async function messagePerson(workspace: Workspace, person: Person): Promise<void> {
  router.navigate(chatPath((await directChatWith(workspace, person)).id));
}

/** One colleague opens the chat with them; several, and a name, make a group. */
export async function startChat(workspace: Workspace, chosen: Person[] = []): Promise<void> {
  const { user, moduleViews } = workspace.me.getState();
  const single = !canCreateGroups(chatOptionsSchema.parse(moduleViews.chat?.options ?? {}), user);
  const picker = { title: t('newChat'), module: 'chat' as const, excludeIds: [user.id], confirmLabel: t('next') };
  const people = await pickPeople({ ...picker, single, chosen });
  if (!people?.length) return;
  if (people.length === 1) return messagePerson(workspace, people[0]!);

  const group = await askGroupName({
    title: t('newGroup'),
    hint: commonT('people', { count: people.length + 1 }),
    confirmLabel: t('createGroup'),
    save: (name) => createChat(workspace, people, name),
  });
  if (group) router.push(chatPath(group.id));
  else await startChat(workspace, people);
}
