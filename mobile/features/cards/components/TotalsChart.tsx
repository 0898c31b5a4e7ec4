import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import type { Occasion } from '@contract/modules/cards/designs';
import type { CardTotal } from '@contract/modules/cards/routes';
import { Card, Column, Row, Segments, Select, Text } from '@/components/ui';
import { formatNumber } from '@/lib/i18n/format';
import { radius, useTheme, type Tone } from '@/theme';
import { useT } from '../locales';
import { sum, toSeries, type Breakdown } from '../logic/totals';

const seriesTones: Tone[] = ['pink', 'cyan', 'gold', 'purple', 'success', 'warning', 'indigo', 'danger'];
const barHeight = 120;

/** Stacked bars for twelve months, and the figures behind them for a chosen period. */
export function TotalsChart({ months, totals }: { months: string[]; totals: CardTotal[] }) {
  const t = useT();
  const { tones, colors } = useTheme();
  const [by, setBy] = useState<Breakdown>('occasion');
  const [period, setPeriod] = useState('');

  const series = toSeries(months, totals, by).map(({ key, counts }, index) => ({
    counts,
    name: by === 'occasion' ? t(`occasion.${key as Occasion}`) : (key ?? t('noValue')),
    color: tones[(key && seriesTones[index]) || 'neutral'].text,
    inPeriod: period ? counts[months.indexOf(period)]! : sum(counts),
  }));
  const monthTotals = months.map((_, index) => sum(series.map(({ counts }) => counts[index]!)));
  const unit = barHeight / Math.max(1, ...monthTotals);
  const monthName = (month: string) => dayjs(`${month}-01`).format('MMMM YYYY');
  const listed = series.filter(({ inPeriod }) => inPeriod > 0);

  return (
    <Card>
      <Segments
        choices={(['occasion', 'value'] as const).map((value) => ({ value, label: t(`by.${value}`) }))}
        value={by}
        onChange={(value) => setBy(value)}
      />
      <Row
        gap="xs"
        align="flex-end"
        accessible
        role="img"
        aria-label={months.map((month, index) => `${monthName(month)}: ${monthTotals[index]}`).join(', ')}
      >
        {months.map((month, index) => (
          <Column key={month} gap="xs" grow style={period !== '' && period !== month && { opacity: 0.4 }}>
            <Text variant="chip" centered numberOfLines={1} maxFontSizeMultiplier={1}>
              {monthTotals[index] ? formatNumber(monthTotals[index], { notation: 'compact' }) : ' '}
            </Text>
            <View
              style={{
                minHeight: 3,
                borderRadius: 4,
                overflow: 'hidden',
                flexDirection: 'column-reverse',
                backgroundColor: colors.strongFill,
              }}
            >
              {series.map(({ name, color, counts }) => (
                <View key={name} style={{ height: counts[index]! * unit, backgroundColor: color }} />
              ))}
            </View>
            <Text variant="chip" ink="secondary" centered maxFontSizeMultiplier={1}>
              {monthName(month)[0]!.toUpperCase()}
            </Text>
          </Column>
        ))}
      </Row>
      <Select
        label={t('period')}
        choices={[
          { value: '', label: t('wholeYear') },
          ...months.map((value) => ({ value, label: monthName(value) })).reverse(),
        ]}
        value={period}
        onChange={setPeriod}
      />
      {listed.length === 0 && <Text ink="secondary">{t('noTotals')}</Text>}
      {listed.map(({ name, color, inPeriod }) => (
        <Row key={name} gap="sm">
          <View style={{ width: 12, height: 12, borderRadius: radius.pill, backgroundColor: color }} />
          <Text grow>{name}</Text>
          <Text bold>{formatNumber(inPeriod)}</Text>
        </Row>
      ))}
      <Text variant="caption" ink="secondary">
        {t('totalsHint')}
      </Text>
    </Card>
  );
}
