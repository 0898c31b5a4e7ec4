import { Controller } from 'react-hook-form';
import { companyChangesSchema, companyRoutes } from '@contract/core/companies';
import type { ResponseOf } from '@contract/kit/route';
import { goBack, Loaded, ScrollScreen, useLeaveGuard } from '@/components/layout';
import { Button, FieldRow, FormText, ListRow, Notice, RowGroup, Select } from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { i18n } from '@/lib/i18n/define-texts';
import { languageChoices } from '@/lib/i18n/languages';
import { commonT } from '@/lib/i18n/locales';
import { useMe } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { LongSelect } from '../components/LongSelect';
import { useT } from '../locales';

const schema = companyChangesSchema
  .pick({ name: true, defaultLanguage: true, timeZone: true, country: true })
  .required();

function CompanyForm({ timeZones, countries }: ResponseOf<typeof companyRoutes.choices>) {
  const t = useT();
  const { company } = useMe();
  const update = useRouteAction(companyRoutes.update);
  const { control, submit, isSubmitting, failure, hasUnsavedChanges } = useZodForm(
    schema,
    company,
    async (body): Promise<void> => {
      await update.mutateAsync({ body });
      showSuccess(commonT('saved'));
      allowLeaving();
      goBack();
    },
  );
  const allowLeaving = useLeaveGuard(hasUnsavedChanges);
  const longSelect = (name: 'timeZone' | 'country', choices: typeof countries) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <LongSelect
          label={t(`setting.${name}`)}
          hint={t(`settingHint.${name}`)}
          choices={choices}
          value={value}
          onChange={onChange}
        />
      )}
    />
  );

  return (
    <>
      <RowGroup>
        <ListRow icon="key-outline" tone="gold" title={company.code} subtitle={t('companyCodeHint')} />
      </RowGroup>
      <FieldRow>
        <FormText control={control} name="name" label={commonT('name')} onSubmitEditing={submit} />
        <Controller
          control={control}
          name="defaultLanguage"
          render={({ field: { value, onChange } }) => (
            <Select<string>
              label={t('setting.defaultLanguage')}
              hint={t('settingHint.defaultLanguage')}
              choices={languageChoices}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </FieldRow>
      <FieldRow>
        {longSelect('timeZone', timeZones)}
        {longSelect('country', countries)}
      </FieldRow>
      <Notice tone="danger" text={failure} />
      <Button label={commonT('save')} busy={isSubmitting} onPress={submit} />
    </>
  );
}

export function CompanyScreen() {
  const t = useT();
  const choices = useRouteQuery(companyRoutes.choices, { query: { language: i18n.language } });
  return (
    <ScrollScreen title={t('company')}>
      <Loaded query={choices}>{(data) => <CompanyForm {...data} />}</Loaded>
    </ScrollScreen>
  );
}
