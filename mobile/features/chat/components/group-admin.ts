import type { Person } from '@contract/core/people';
import type { BodyOf } from '@contract/kit/route';
import type { Chat } from '@contract/modules/chat/chat';
import { chatRoutes } from '@contract/modules/chat/routes';
import { choosePhotos } from '@/components/media/choose-photos';
import { pickPeople } from '@/components/people/PeoplePicker';
import { confirm, showActions } from '@/components/ui';
import { commonT } from '@/lib/i18n/locales';
import { personActionsFor } from '@/lib/parts/use-parts';
import type { Workspace } from '@/services/workspace/workspace';
import { t } from '../locales';
import { chatSyncOf } from '../logic/chat-sync';
import { changeChat } from './chat-actions';
import { askGroupName } from './sheets/GroupNameSheet';

/** What can be done on a group's details screen. */
export function groupActions(workspace: Workspace, chat: Chat) {
  const { api, media } = workspace;
  const { id } = chat;
  const update = (body: BodyOf<typeof chatRoutes.update>) => api.call(chatRoutes.update, { params: { id }, body });

  async function remove({ id: userId, displayName: name }: Person): Promise<void> {
    const question = {
      title: t('removeTitle', { name }),
      message: t('removeMessage'),
      confirmLabel: commonT('remove'),
    };
    if (await confirm({ ...question, icon: 'person-remove-outline', danger: true }))
      changeChat(workspace, () => api.call(chatRoutes.removeMember, { params: { id, userId } }));
  }

  return {
    rename: () =>
      askGroupName({
        title: t('rename'),
        name: chat.title,
        confirmLabel: commonT('save'),
        save: (name) => chatSyncOf(workspace).change(() => update({ name })),
      }),

    async choosePhoto(): Promise<void> {
      const [photo] = await choosePhotos();
      if (photo) changeChat(workspace, async () => update({ photoKey: await media.upload(photo) }));
    },

    removePhoto: () => changeChat(workspace, () => update({ photoKey: null })),

    setOnlyAdminsWrite: (onlyAdminsWrite: boolean) => changeChat(workspace, () => update({ onlyAdminsWrite })),

    async addMembers(): Promise<void> {
      const people = await pickPeople({
        title: t('addPeople'),
        module: 'chat',
        excludeIds: chat.memberIds,
        confirmLabel: commonT('add'),
      });
      const memberIds = people?.map((person) => person.id) ?? [];
      if (memberIds.length > 0)
        changeChat(workspace, () => api.call(chatRoutes.addMembers, { params: { id }, body: { memberIds } }));
    },

    showMember(userId: string): void {
      const person = workspace.people.byId.getState()[userId];
      if (!person) return;
      const isAdmin = chat.adminIds.includes(userId);
      void showActions(person.displayName, [
        ...personActionsFor(workspace, person),
        chat.canManage && {
          icon: 'shield-checkmark-outline',
          label: t(isAdmin ? 'revokeAdmin' : 'makeAdmin'),
          onPress: () =>
            changeChat(workspace, () =>
              api.call(chatRoutes.updateMember, { params: { id, userId }, body: { isAdmin: !isAdmin } }),
            ),
        },
        chat.canChangeMembers &&
          userId !== workspace.userId && {
            icon: 'person-remove-outline',
            label: t('removeMember'),
            danger: true,
            onPress: () => remove(person),
          },
      ]);
    },
  };
}
