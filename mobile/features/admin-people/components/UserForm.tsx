import { Controller } from 'react-hook-form';
import { newUserSchema, type NewUser, type User } from '@contract/core/people';
import { useLeaveGuard } from '@/components/layout';
import { AudienceField } from '@/components/people/AudienceField';
import { Button, FieldRow, FormSwitch, FormText, Notice, RowGroup, Select } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { formatPhone } from '@/lib/i18n/format';
import { isLanguage, languageChoices } from '@/lib/i18n/languages';
import { commonT } from '@/lib/i18n/locales';
import { useMe } from '@/lib/session/use-workspace';
import { useT } from '../locales';

interface Props {
  /** Absent for a new account. */
  user?: User;
  /** `changed` holds only what was edited here, so that saving keeps another admin's edits. */
  onSave(values: NewUser, changed: Partial<NewUser>): Promise<unknown>;
  onSaved?(): void;
}

export function UserForm({ user, onSave, onSaved }: Props) {
  const t = useT();
  const { company } = useMe();
  const blank = {
    username: '',
    displayName: '',
    department: '',
    role: '',
    location: '',
    groupIds: [],
    isAdmin: false,
    isApprover: false,
  };
  const { control, submit, isSubmitting, failure, hasUnsavedChanges, formState } = useZodForm(
    newUserSchema,
    { ...blank, language: company.defaultLanguage, ...user, workPhone: formatPhone(user?.workPhone ?? '') },
    async (values): Promise<void> => {
      const initial: Record<string, unknown> = formState.defaultValues!;
      const changed = Object.entries(values).filter(([name, value]) => String(value) !== String(initial[name]));
      await onSave(values, Object.fromEntries(changed));
      allowLeaving();
      onSaved?.();
    },
  );
  const allowLeaving = useLeaveGuard(hasUnsavedChanges);
  const text = (name: 'displayName' | 'department' | 'role' | 'location') => (
    <FormText control={control} name={name} label={t(`field.${name}`)} autoComplete="off" onSubmitEditing={submit} />
  );

  return (
    <>
      <FieldRow>
        {text('displayName')}
        {!user && (
          <FormText
            control={control}
            name="username"
            label={t('field.username')}
            hint={t('usernameHint')}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            onSubmitEditing={submit}
          />
        )}
      </FieldRow>
      <FieldRow>
        {text('department')}
        {text('role')}
      </FieldRow>
      <FieldRow>
        <FormText
          control={control}
          name="workPhone"
          label={t('field.workPhone')}
          inputMode="tel"
          autoComplete="off"
          onSubmitEditing={submit}
        />
        {text('location')}
      </FieldRow>
      <FieldRow>
        <Controller
          control={control}
          name="language"
          render={({ field: { value = '', onChange } }) => (
            <Select<string>
              label={t('field.language')}
              choices={
                isLanguage(value) ? languageChoices : [{ value, label: value.toUpperCase() }, ...languageChoices]
              }
              value={value}
              onChange={onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="groupIds"
          render={({ field: { value = [], onChange } }) => (
            <AudienceField label={t('field.groups')} emptyLabel={t('noGroup')} value={value} onChange={onChange} />
          )}
        />
      </FieldRow>
      <RowGroup>
        {(['isApprover', 'isAdmin'] as const).map((name) => (
          <FormSwitch
            key={name}
            control={control}
            name={name}
            title={t(`right.${name}`)}
            subtitle={t(`rightHint.${name}`)}
          />
        ))}
      </RowGroup>
      <Notice tone="danger" text={failure} />
      <Button label={user ? commonT('save') : t('createAccount')} busy={isSubmitting} onPress={submit} />
    </>
  );
}
