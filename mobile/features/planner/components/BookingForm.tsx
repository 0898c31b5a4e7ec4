import { router } from 'expo-router';
import { bookingRoutes } from '@contract/modules/planner/routes';
import { bookingDraftSchema, type Booking } from '@contract/modules/planner/schemas';
import { Form, FormDateTime, useField, useOnlineForm, useSaveRecord } from '@/components/forms';
import { PeopleField } from '@/components/people/PeopleField';
import { FormText } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { useT } from '../locales';
import { hourMs } from '../logic/calendar';
import { ResourcesField } from './ResourcesField';

function InviteesField() {
  const t = useT();
  const field = useField<string[]>('inviteeIds', []);
  return <PeopleField {...field} module="planner" label={t('invitees')} placeholder={t('nobodyChosen')} />;
}

type Props = Pick<Booking, 'title' | 'start' | 'end' | 'resources' | 'invitees'> & { id?: string };

/** Without an `id` it makes a new booking. */
export function BookingForm({ id, title, start, end, resources, invitees }: Props) {
  const t = useT();
  const common = useCommonT();
  const save = useSaveRecord(bookingRoutes, id);
  const draft = {
    title,
    start,
    end,
    resourceIds: resources.map(({ id }) => id),
    inviteeIds: invitees.map(({ userId }) => userId),
  };
  const form = useOnlineForm(bookingDraftSchema, draft, async (body, attempt) => {
    const savedId = await save(body, attempt);
    return id
      ? { message: common('saved') }
      : { message: t('booked'), leave: () => router.replace(`/planner/${savedId}`) };
  });

  function keepLength(newStart: string) {
    const length = Date.parse(form.getValues('end')) - Date.parse(form.getValues('start'));
    const newEnd = new Date(Date.parse(newStart) + (length > 0 ? length : hourMs));
    form.setValue('end', newEnd.toISOString());
    form.clearErrors('end');
  }

  return (
    <Form form={form} submitLabel={id ? common('save') : t('book')}>
      <FormText control={form.control} name="title" label={common('title')} />
      <FormDateTime name="start" dateLabel={t('startDate')} timeLabel={t('startTime')} onChanged={keepLength} />
      <FormDateTime name="end" dateLabel={t('endDate')} timeLabel={t('endTime')} />
      <ResourcesField initial={resources} bookingId={id} />
      <InviteesField />
    </Form>
  );
}
