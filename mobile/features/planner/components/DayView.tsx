import { router } from 'expo-router';
import { View } from 'react-native';
import type { Booking } from '@contract/modules/planner/schemas';
import { Notice, Tappable, Text } from '@/components/ui';
import { radius, space, textScale, themedStyles, useTheme } from '@/theme';
import { usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';
import { hourMs, hoursWithin, inLanes } from '../logic/calendar';
import { responseTones, useBookingLine } from './BookingRow';

const hourHeight = 56 * textScale;
/** Room for two lines, and for a thumb. */
const shortestBlockHours = 0.8;
const labelWidth = 48;
const usualHours = { from: 7, to: 19 };

function Block({ booking, date, hours }: { booking: Booking; date: string; hours: number }) {
  const t = useT();
  const styles = useStyles();
  const { id, title, response } = booking;
  const isOpen = response === 'pending' || response === 'declined';
  const { fill, text } = useTheme().tones[isOpen ? responseTones[response] : 'accent'];
  const line = useBookingLine(booking, date);
  return (
    <Tappable
      onPress={() => router.push(`/planner/${id}`)}
      style={[styles.block, { backgroundColor: fill, borderLeftColor: text }]}
    >
      <Text bold numberOfLines={hours < 1.5 ? 1 : 2}>
        {title}
      </Text>
      <Text variant="caption" ink="secondary" numberOfLines={hours < 1.5 ? 1 : 2}>
        {isOpen ? `${t(`response.${response}`)} · ${line}` : line}
      </Text>
    </Tappable>
  );
}

/** A tap books it. Keyboards and screen readers have the screen's main action for that. */
function Hour({ date, time }: { date: string; time: string }) {
  const book = () => router.push({ pathname: '/planner/new', params: { date, time } });
  return (
    <Tappable aria-hidden tabIndex={-1} onPress={book} style={useStyles().hour}>
      <Text variant="caption" ink="secondary" maxFontSizeMultiplier={1.2}>
        {time}
      </Text>
    </Tappable>
  );
}

/** The working day by the hour, and more of the day where bookings need it. */
export function DayView({ date, bookings }: { date: string; bookings: Booking[] }) {
  const t = useT();
  const styles = useStyles();
  const clock = usePlannerClock();
  const day = clock.days(date);
  const blocks = inLanes(
    bookings.map((booking) => {
      const { from, to } = hoursWithin(day, booking);
      return { booking, from, to: Math.max(to, from + shortestBlockHours) };
    }),
  );
  const first = Math.floor(Math.min(usualHours.from, ...blocks.map(({ from }) => from)));
  const last = Math.ceil(Math.max(usualHours.to, ...blocks.map(({ to }) => to)));

  return (
    <>
      <Notice icon="calendar-outline" tone="neutral" text={bookings.length === 0 ? t('emptyDay') : undefined} />
      <View>
        {Array.from({ length: last - first }, (_, index) => (
          <Hour key={index} {...clock.read(Date.parse(day.start) + (first + index) * hourMs)} />
        ))}
        <View style={styles.lanes}>
          {blocks.map(({ booking, from, to, lane, lanes }) => (
            <View
              key={booking.id}
              style={[
                styles.place,
                {
                  top: (from - first) * hourHeight,
                  height: (to - from) * hourHeight,
                  left: `${(100 * lane) / lanes}%`,
                  width: `${100 / lanes}%`,
                },
              ]}
            >
              <Block booking={booking} date={date} hours={to - from} />
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hour: { height: hourHeight, paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  lanes: { position: 'absolute', top: 0, bottom: 0, left: labelWidth, right: 0, pointerEvents: 'box-none' },
  place: { position: 'absolute', borderRadius: radius.tile, backgroundColor: colors.surface },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    borderLeftWidth: 3,
  },
}));
