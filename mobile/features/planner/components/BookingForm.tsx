import { router } from 'expo-router';
import { bookingRoutes } from '@contract/modules/planner/routes';
import { bookingDraftSchema, type Booking } from '@contract/modules/planner/schemas';
import { Form, FormDateTime, useOnlineForm } from '@/components/forms';
import { FormText } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { useT } from '../locales';
import { hourMs } from '../logic/calendar';
import { InviteesField } from './InviteesField';
import { ResourcesField } from './ResourcesField';

type Props = Pick<Booking, 'title' | 'start' | 'end' | 'resources' | 'invitees'> & { id?: string };

/** Without an `id` it makes a new booking. */
export function BookingForm({ id, title, start, end, resources, invitees }: Props) {
  const t = useT();
  const common = useCommonT();
  const create = useRouteAction(bookingRoutes.create);
  const update = useRouteAction(bookingRoutes.update);
  const draft = {
    title,
    start,
    end,
    resourceIds: resources.map(({ id }) => id),
    inviteeIds: invitees.map(({ userId }) => userId),
  };
  const form = useOnlineForm(bookingDraftSchema, draft, async (body, clientId) => {
    if (id) {
      await update.mutateAsync({ params: { id }, body });
      return { message: common('saved') };
    }
    const booking = await create.mutateAsync({ body: { ...body, clientId } });
    return { message: t('booked'), leave: () => router.replace(`/planner/${booking.id}`) };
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
