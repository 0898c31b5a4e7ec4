import { useState } from 'react';
import { moduleRoutes } from '@contract/core/modules';
import { goBack, Loaded, ScrollScreen, useLeaveGuard } from '@/components/layout';
import { Button, Text } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { commonT } from '@/lib/i18n/locales';
import { showSuccess } from '@/lib/toast';
import { SortableModules } from '../components/SortableModules';
import { useModules, type ShownModule } from '../hooks/use-modules';
import { useT } from '../locales';

export function OrderScreen() {
  const t = useT();
  const modules = useModules();
  const order = useRouteAction(moduleRoutes.order);
  const [draft, setDraft] = useState<ShownModule[]>();
  const isChanged = draft?.some(({ id }, index) => id !== modules.data?.[index]?.id) ?? false;
  const allowLeaving = useLeaveGuard(isChanged);

  const save = () =>
    order.run({ body: { ids: draft!.map(({ id }) => id) } }, () => {
      showSuccess(commonT('saved'));
      allowLeaving();
      goBack();
    });

  return (
    <ScrollScreen title={t('order')}>
      <Text ink="secondary">{t('orderHint')}</Text>
      <Loaded query={modules}>{(saved) => <SortableModules modules={draft ?? saved} onChange={setDraft} />}</Loaded>
      <Button label={commonT('save')} disabled={!isChanged} busy={order.isPending} onPress={save} />
    </ScrollScreen>
  );
}
