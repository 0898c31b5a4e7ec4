import dayjs from 'dayjs';
import { addDays } from '@contract/rules/wall-clock';
import { Button, IconButton, Row, Tappable, Text } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { radius, themedStyles, touchTarget } from '@/theme';
import { formatWeekday, usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';
import { weekOf } from '../logic/calendar';

/** Steps through weeks, and with `showsDays` picks a day in one. */
export function DateBar({
  date,
  showsDays,
  onChange,
}: {
  date: string;
  showsDays: boolean;
  onChange(date: string): void;
}) {
  const t = useT();
  const common = useCommonT();
  const styles = useStyles();
  const today = usePlannerClock().today();
  return (
    <>
      <Row gap="none" style={styles.bar}>
        <Text variant="rowTitle" role="heading" aria-level={2} maxFontSizeMultiplier={1.4} grow>
          {dayjs(date).format('MMMM YYYY')}
        </Text>
        {date !== today && <Button kind="text" label={common('today')} onPress={() => onChange(today)} />}
        <IconButton icon="chevron-back" label={t('previousWeek')} onPress={() => onChange(addDays(date, -7))} />
        <IconButton icon="chevron-forward" label={t('nextWeek')} onPress={() => onChange(addDays(date, 7))} />
      </Row>
      {showsDays && (
        <Row gap="none" role="tablist">
          {weekOf(date).map((day) => (
            <Tappable
              key={day}
              role="tab"
              aria-label={formatWeekday(day)}
              aria-selected={day === date}
              onPress={() => onChange(day)}
              style={[styles.day, day === today && styles.today, day === date && styles.chosen]}
            >
              <Text
                variant="caption"
                ink={day === date ? 'onAccent' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {dayjs(day).format('ddd')}
              </Text>
              <Text variant="rowTitle" ink={day === date ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.6}>
                {dayjs(day).date()}
              </Text>
            </Tappable>
          ))}
        </Row>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: { minHeight: touchTarget + 2 },
  day: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: tones.accent.text },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
