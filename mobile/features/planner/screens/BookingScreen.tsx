import { router, useLocalSearchParams } from 'expo-router';
import { bookingRoutes } from '@contract/modules/planner/routes';
import type { Booking, Reply } from '@contract/modules/planner/schemas';
import { DangerButton } from '@/components/forms';
import { goBack, Loaded, ScrollScreen } from '@/components/layout';
import { PersonRow } from '@/components/people/PersonRow';
import { Button, ButtonRow, Column, Notice, RowGroup, Section, Text } from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { showSuccess } from '@/lib/toast';
import { ResponseChip, responseTones } from '../components/BookingRow';
import { ResourceRow } from '../components/ResourceRow';
import { usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';

function ReplyButtons({ booking: { id, response: current } }: { booking: Booking }) {
  const t = useT();
  const reply = useRouteAction(bookingRoutes.reply);
  const buttonFor = (response: Reply) => ({
    label: t(`reply.${response}`),
    busy: reply.isPending && reply.variables.body.response === response,
    onPress: () => reply.run({ params: { id }, body: { response } }),
  });
  if (current === 'accepted' || current === 'declined') {
    const other = <Button kind="text" {...buttonFor(current === 'accepted' ? 'declined' : 'accepted')} />;
    const icon = current === 'accepted' ? 'checkmark' : 'close';
    return <Notice tone={responseTones[current]} icon={icon} text={t(`response.${current}`)} action={other} />;
  }
  return (
    <ButtonRow>
      <Button grow kind="outline" icon="close" {...buttonFor('declined')} />
      <Button grow icon="checkmark" {...buttonFor('accepted')} />
    </ButtonRow>
  );
}

export function BookingScreen() {
  const t = useT();
  const common = useCommonT();
  const clock = usePlannerClock();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const cancel = useRouteAction(bookingRoutes.cancel);

  function leave() {
    showSuccess(t('cancelled'));
    goBack();
  }

  return (
    <ScrollScreen title={t('booking')}>
      <Loaded query={useRouteQuery(bookingRoutes.get, { params })}>
        {(booking) => (
          <>
            <Column gap="xs">
              <Text variant="heading" role="heading" aria-level={2}>
                {booking.title}
              </Text>
              <Text variant="message" ink="secondary">
                {clock.formatPeriod(booking)}
              </Text>
            </Column>
            {booking.response && <ReplyButtons booking={booking} />}
            {booking.resources.length > 0 && (
              <RowGroup>
                {booking.resources.map((resource) => (
                  <ResourceRow key={resource.id} resource={resource} />
                ))}
              </RowGroup>
            )}
            <Section title={common('people', { count: booking.invitees.length + 1 })}>
              <RowGroup>
                <PersonRow id={booking.organizerId} subtitle={t('organiser')} />
                {booking.invitees.map(({ userId, response }) => (
                  <PersonRow key={userId} id={userId}>
                    <ResponseChip response={response} />
                  </PersonRow>
                ))}
              </RowGroup>
            </Section>
            {booking.canChange && (
              <>
                <Button
                  kind="tinted"
                  icon="create-outline"
                  label={common('edit')}
                  onPress={() => router.push(`/planner/edit/${booking.id}`)}
                />
                <DangerButton
                  label={t('cancelBooking')}
                  warning={t('cancelWarning')}
                  busy={cancel.isPending}
                  onConfirm={() => cancel.run({ params }, leave)}
                />
              </>
            )}
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
