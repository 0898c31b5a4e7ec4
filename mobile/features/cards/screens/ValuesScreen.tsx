import { z } from 'zod';
import { cardLimits } from '@contract/modules/cards/limits';
import { cardAdminRoutes } from '@contract/modules/cards/routes';
import { valueNameSchema } from '@contract/modules/cards/schemas';
import { Loaded, ScrollScreen } from '@/components/layout';
import { Button, EmptyState, FormText, IconButton, ListRow, Notice, RowGroup, Text } from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { useT } from '../locales';

const schema = z.object({ name: valueNameSchema });

function Values({ values, refetch }: { values: string[]; refetch(): Promise<unknown> }) {
  const t = useT();
  const commonT = useCommonT();
  const save = useRouteAction(cardAdminRoutes.setValues);
  const form = useZodForm(schema, { name: '' }, async ({ name }) => {
    await save.mutateAsync({ body: { values: [...values, name] } });
    // The next value builds on this list.
    await refetch();
    form.reset();
  });
  const remove = (name: string) => save.run({ body: { values: values.filter((value) => value !== name) } });

  return (
    <>
      {values.length === 0 ? (
        <EmptyState icon="ribbon-outline" tone="gold" title={t('noValues')} caption={t('valuesHint')} />
      ) : (
        <>
          <Text ink="secondary">{t('valuesHint')}</Text>
          <RowGroup>
            {values.map((name) => (
              <ListRow
                key={name}
                icon="ribbon-outline"
                tone="gold"
                title={name}
                accessory={
                  <IconButton
                    icon="close"
                    ink="secondary"
                    label={t('removeNamed', { name })}
                    onPress={() => remove(name)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {values.length < cardLimits.values && (
        <>
          <FormText control={form.control} name="name" label={t('newValue')} onSubmitEditing={form.submit} />
          <Notice tone="danger" text={form.failure} />
          <Button kind="tinted" icon="add" label={commonT('add')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      )}
    </>
  );
}

export function ValuesScreen() {
  const t = useT();
  const catalogue = useRouteQuery(cardAdminRoutes.designs, {});
  return (
    <ScrollScreen title={t('values')}>
      <Loaded query={catalogue}>{({ values }) => <Values values={values} refetch={catalogue.refetch} />}</Loaded>
    </ScrollScreen>
  );
}
