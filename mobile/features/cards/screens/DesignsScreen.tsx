import { router } from 'expo-router';
import type { Design } from '@contract/modules/cards/designs';
import { cardAdminRoutes } from '@contract/modules/cards/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { confirm, IconButton, RowGroup, SwitchRow, Text } from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { DesignSwatch } from '../components/DesignSwatch';
import { useT } from '../locales';
import { nameOfDesign } from '../wording';

function DesignRow({ design }: { design: Design }) {
  const t = useT();
  const commonT = useCommonT();
  const switchDesign = useRouteAction(cardAdminRoutes.switchDesign);
  const remove = useRouteAction(cardAdminRoutes.removeDesign);
  const { id, artwork, occasion, enabled } = design;
  const params = { id };
  const name = nameOfDesign(design);

  async function askToRemove() {
    const question = { title: t('removeNamed', { name }), message: t('designsHint'), confirmLabel: commonT('remove') };
    if (await confirm({ ...question, icon: 'trash-outline', danger: true })) remove.run({ params });
  }

  return (
    <SwitchRow
      leading={<DesignSwatch look={{ design: id, artwork }} width={76} />}
      title={name}
      subtitle={t(`occasion.${occasion}`)}
      value={enabled}
      onChange={(isOn) => switchDesign.run({ params, body: { enabled: isOn } })}
      accessory={
        artwork && (
          <IconButton icon="trash-outline" ink="danger" label={t('removeNamed', { name })} onPress={askToRemove} />
        )
      }
    />
  );
}

export function DesignsScreen() {
  const t = useT();
  const catalogue = useRouteQuery(cardAdminRoutes.designs, {});
  return (
    <ScrollScreen
      title={t('designs')}
      mainAction={{ icon: 'add', label: t('addDesign'), onPress: () => router.push('/admin/cards/new-design') }}
    >
      <Text ink="secondary">{t('designsHint')}</Text>
      <Loaded query={catalogue}>
        {({ items }) => (
          <RowGroup>
            {items.map((design) => (
              <DesignRow key={design.id} design={design} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
