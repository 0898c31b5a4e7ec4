import { Controller, useWatch } from 'react-hook-form';
import { groupRoutes } from '@contract/core/groups';
import type { TeamChat } from '@contract/modules/chat/chat';
import { chatLimits } from '@contract/modules/chat/limits';
import { teamChatRoutes } from '@contract/modules/chat/routes';
import { pickPeople } from '@/components/people/PeoplePicker';
import {
  Button,
  Column,
  confirm,
  confirmDiscard,
  FormText,
  Notice,
  PickerField,
  Select,
  Sheet,
  SwitchRow,
} from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { useNames } from '../../hooks/use-chats';
import { useT } from '../../locales';

/** Without an `id`, it is yet to be created. */
type Settings = Pick<TeamChat, 'groupId' | 'groupName' | 'name' | 'historyDays' | 'onlyAdminsWrite' | 'adminIds'> & {
  id?: string;
};

const schema = teamChatRoutes.update.body.required();
const usualDays = [0, 1, 2, 3, 7, 14, chatLimits.teamHistoryDays];

function TeamChatSheet({
  chat: { id, groupId, groupName, ...settings },
  onClose,
}: {
  chat: Settings;
  onClose(): void;
}) {
  const [t, common] = [useT(), useCommonT()];
  const { people } = useWorkspace();
  const create = useRouteAction(teamChatRoutes.create);
  const update = useRouteAction(teamChatRoutes.update);
  const release = useRouteAction(teamChatRoutes.release);
  const group = useRouteQuery(groupRoutes.get, { params: { id: groupId } });
  const form = useZodForm(schema, settings, async (body) => {
    await (id ? update.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body: { ...body, groupId } }));
    showSuccess(common('saved'));
    onClose();
  });
  const { control } = form;
  const adminIds = useWatch({ control, name: 'adminIds' });
  const adminNames = Object.values(useNames(adminIds)).join(', ');

  async function chooseAdmins(): Promise<void> {
    const chosen = adminIds.flatMap((userId) => people.byId.getState()[userId] ?? []);
    const picked = await pickPeople({ title: t('chatAdmins'), chosen, onlyIds: group.data?.memberIds });
    if (picked)
      form.setValue(
        'adminIds',
        picked.map((person) => person.id),
        { shouldDirty: true },
      );
  }

  async function stopFollowing(chatId: string): Promise<void> {
    if (
      await confirm({
        icon: 'unlink-outline',
        title: t('releaseTitle'),
        message: t('releaseMessage'),
        confirmLabel: t('release'),
        danger: true,
      })
    )
      release.run({ params: { id: chatId } }, onClose);
  }

  const dayChoices = [...new Set([...usualDays, settings.historyDays])].map((count) => ({
    value: String(count),
    label: count === 0 ? t('noHistory') : t('historyDays', { count }),
  }));

  return (
    <Sheet
      title={t('teamChatOf', { group: groupName })}
      onClose={async () => (!form.hasUnsavedChanges || (await confirmDiscard())) && onClose()}
      footer={<Button label={common('save')} busy={form.isSubmitting} onPress={form.submit} />}
    >
      <Column>
        <FormText control={control} name="name" label={common('name')} />
        <Controller
          control={control}
          name="historyDays"
          render={({ field }) => (
            <Select
              label={t('newcomersSee')}
              hint={t('newcomersSeeHint')}
              choices={dayChoices}
              value={String(field.value)}
              onChange={(days) => field.onChange(Number(days))}
            />
          )}
        />
        <PickerField
          label={t('chatAdmins')}
          icon="people-outline"
          value={adminNames}
          placeholder={common('choose')}
          error={form.formState.errors.adminIds?.message}
          onPress={chooseAdmins}
        />
        <Controller
          control={control}
          name="onlyAdminsWrite"
          render={({ field }) => (
            <SwitchRow title={t('onlyAdminsWrite')} value={field.value} onChange={field.onChange} />
          )}
        />
        <Notice tone="danger" text={form.failure} />
        {id && <Button kind="danger" label={t('release')} busy={release.isPending} onPress={() => stopFollowing(id)} />}
      </Column>
    </Sheet>
  );
}

export const editTeamChat = (chat: Settings): void =>
  void present((close) => <TeamChatSheet chat={chat} onClose={() => close()} />);
