import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { userAdminRoutes, type IssuedLogin } from '@contract/core/people';
import { limits } from '@contract/limits';
import { isInAudience } from '@contract/rules/audience';
import { Loaded, ScrollScreen, useLeaveGuard } from '@/components/layout';
import { AudienceField } from '@/components/people/AudienceField';
import { Button, Card, confirm, EmptyState, Notice, ProgressBar, Text } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { errorText } from '@/lib/i18n/error-text';
import { useWorkspace } from '@/lib/session/use-workspace';
import { confirmUnprinted, Letters } from '../components/Letters';
import { useT } from '../locales';

const namesShown = 30;

export function ReissueScreen() {
  const t = useT();
  const { api } = useWorkspace();
  const waiting = useRouteQuery(userAdminRoutes.neverSignedIn, {}, { fresh: true });
  const [groupIds, setGroupIds] = useState<string[]>([]);
  const [logins, setLogins] = useState<IssuedLogin[]>([]);
  const people = waiting.data?.items.filter((person) => isInAudience(groupIds, person.groupIds)) ?? [];

  // In short requests, each kept as it arrives, so that a broken connection loses no password that was answered.
  const reissue = useMutation({
    async mutationFn(ids: string[]) {
      for (let start = 0; start < ids.length; start += limits.pageSize) {
        const { items } = await api.call(userAdminRoutes.reissue, {
          body: { userIds: ids.slice(start, start + limits.pageSize) },
        });
        setLogins((earlier) => [...earlier, ...items]);
      }
    },
    onSettled: () => void waiting.refetch(),
  });

  useLeaveGuard(reissue.isPending, confirmUnprinted);

  async function ask() {
    const question = {
      title: t('reissueCount', { count: people.length }),
      message: t('reissueMessage'),
      confirmLabel: t('reissueNow'),
    };
    if (await confirm({ icon: 'print-outline', ...question })) reissue.mutate(people.map(({ id }) => id));
  }

  const choice = () => (
    <>
      <Text ink="secondary">{t('reissueIntro')}</Text>
      <AudienceField label={t('field.groups')} value={groupIds} onChange={setGroupIds} />
      {people.length === 0 ? (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('allSignedIn')}
          caption={t('allSignedInCaption')}
        />
      ) : (
        <Card>
          <Text variant="title">{t('neverSignedInCount', { count: people.length })}</Text>
          <Text ink="secondary">
            {people
              .slice(0, namesShown)
              .map(({ displayName }) => displayName)
              .join(', ')}
            {people.length > namesShown && ', …'}
          </Text>
          {reissue.isPending && <ProgressBar fraction={logins.length / people.length} label={t('reissue')} />}
          <Button label={t('reissueCount', { count: people.length })} busy={reissue.isPending} onPress={ask} />
        </Card>
      )}
    </>
  );

  return (
    <ScrollScreen title={t('reissue')}>
      {reissue.error && <Notice tone="danger" text={errorText(reissue.error)} />}
      {logins.length > 0 && !reissue.isPending ? (
        <Letters logins={logins} />
      ) : (
        <Loaded query={waiting}>{choice}</Loaded>
      )}
    </ScrollScreen>
  );
}
