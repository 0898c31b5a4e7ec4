import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { because } from '@contract/kit/validation';
import type { Design } from '@contract/modules/cards/designs';
import { cardLimits } from '@contract/modules/cards/limits';
import { refuseCard } from '@contract/modules/cards/refusals';
import type { Catalogue } from '@contract/modules/cards/routes';
import { letterInputSchema, type LetterInput } from '@contract/modules/cards/schemas';
import { countCharacters } from '@contract/modules/cards/text';
import { ScrollScreen, useLeaveGuard } from '@/components/layout';
import { AudienceField } from '@/components/people/AudienceField';
import { Button, FieldRow, FormText, IconButton, Notice, Select } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { useMe } from '@/lib/session/use-workspace';
import { showToast } from '@/lib/toast';
import { useCardOptions } from '../hooks/use-card-options';
import { useRecipientsText } from '../hooks/use-picked';
import { useT } from '../locales';
import { phrasesFor } from '../wording';
import { CardFace } from './CardFace';
import { CardPeopleField } from './CardPeopleField';
import { DeliveryOptions, hasSigners } from './DeliveryOptions';
import { DesignStrip } from './DesignStrip';
import { counterOf } from './NoteDialog';
import { PhraseList } from './PhraseList';

interface Props {
  title: string;
  catalogue: Pick<Catalogue, 'items' | 'values'>;
  initial: LetterInput;
  /** Set when the card is on the server already. */
  isEdit?: boolean;
  save(input: LetterInput, design: Design): Promise<unknown>;
  onSaved(input: LetterInput): void;
}

/** The server takes a past time as now, for cards that waited offline. Whoever types one has made a mistake. */
const scheduledSchema = letterInputSchema.refine(
  ({ deliverAt }) => deliverAt !== null && new Date(deliverAt) > new Date(),
  because(refuseCard('card-needs-time'), ['deliverAt']),
);

const nobody = { signerIds: [], signerGroupIds: [] };
const previewWidth = 250;

export function Composer({ title, catalogue: { items, values }, initial, isEdit, save, onSaved }: Props) {
  const t = useT();
  const commonT = useCommonT();
  const options = useCardOptions();
  const designOf = (id: string) => items.find((design) => design.id === id) ?? items[0]!;

  const [isLater, setLater] = useState(initial.deliverAt !== null);
  const form = useZodForm(isLater ? scheduledSchema : letterInputSchema, initial, async (input) => {
    const design = designOf(input.design);
    await save({ ...input, design: design.id }, design);
    allowLeaving();
    onSaved(input);
  });
  const allowLeaving = useLeaveGuard(form.hasUnsavedChanges);
  const draft = form.watch() as LetterInput;
  const { errors, submitCount } = form.formState;
  const errorOf = (field: keyof LetterInput) => errors[field]?.message;

  // The field at fault may be scrolled out of view.
  const firstError = Object.values(errors)[0]?.message;
  useEffect(() => {
    if (firstError) showToast({ text: firstError, tone: 'danger' });
  }, [firstError, submitCount]);

  function change(changes: Partial<LetterInput>) {
    for (const [field, value] of Object.entries(changes))
      form.setValue(field as keyof LetterInput, value, { shouldDirty: true });
    form.clearErrors();
  }

  const design = designOf(draft.design);
  const phrases = phrasesFor(design.occasion);
  const ownWords = draft.message.trim();
  const message = ownWords || phrases[0]!;
  const isTooLong = countCharacters(message) > cardLimits.characters;
  const invited = isEdit ? { signerIds: initial.signerIds, signerGroupIds: initial.signerGroupIds } : nobody;
  const toName = useRecipientsText(draft);
  const preview = {
    ...design,
    design: design.id,
    message,
    value: draft.value,
    toName,
    fromName: useMe().user.displayName,
  };

  function submit() {
    if (!ownWords) form.setValue('message', message);
    form.submit();
  }

  const label = isEdit && isLater ? commonT('save') : t(isLater ? 'scheduleCard' : 'sendCard');
  const icon = isLater ? 'checkmark' : 'paper-plane';

  return (
    <ScrollScreen
      title={title}
      actions={<IconButton kind="accent" size={48} icon={icon} label={label} onPress={submit} />}
    >
      {!hasSigners(invited) && (
        <FieldRow leastWidths={[150, 100]}>
          <CardPeopleField
            label={t('to')}
            error={errorOf('toIds')}
            value={draft.toIds}
            excludeIds={draft.signerIds}
            onChange={(toIds) => change({ toIds })}
          />

          {(options.wholeGroups || draft.toGroupIds.length > 0) && (
            <AudienceField
              label={t('wholeGroups')}
              emptyLabel={t('none')}
              value={draft.toGroupIds}
              onChange={(toGroupIds) => change({ toGroupIds })}
            />
          )}
        </FieldRow>
      )}
      <DesignStrip designs={items} value={design.id} onChange={(id) => change({ design: id })} />
      <CardFace card={preview} style={{ maxWidth: previewWidth, alignSelf: 'center' }} />
      <FormText
        control={form.control}
        name="message"
        label={t('message')}
        placeholder={phrases[0]}
        hint={ownWords ? counterOf(ownWords) : t('phraseHint')}
        error={isTooLong ? counterOf(ownWords) : errorOf('message')}
        multiline
        style={{ minHeight: 84 }}
      />
      <PhraseList
        phrases={phrases}
        onChoose={(phrase) =>
          change({ message: !ownWords || phrases.includes(ownWords) ? phrase : `${ownWords} ${phrase}` })
        }
      />
      {(values.length > 0 || draft.value) && (
        <Select
          label={t('value')}
          error={errorOf('value')}
          choices={[{ value: '', label: t('noValue') }, ...values.map((value) => ({ value, label: value }))]}
          value={draft.value ?? ''}
          onChange={(value) => change({ value: value || null })}
        />
      )}
      <FormProvider {...form}>
        <DeliveryOptions
          draft={draft}
          invited={invited}
          isLater={isLater}
          onLaterChange={setLater}
          errorOf={errorOf}
          onChange={change}
        />
      </FormProvider>
      <Notice tone="danger" text={form.failure} />
      <Button label={label} icon={icon} busy={form.isSubmitting} onPress={submit} />
    </ScrollScreen>
  );
}
