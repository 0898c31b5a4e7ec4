import dayjs from 'dayjs';
import { Card, Column, IconTile, Row, Text } from '@/components/ui';
import { currentLocale } from '@/lib/i18n/format';
import { useMe } from '@/lib/session/use-workspace';
import { hasLargeText } from '@/theme';
import { useT } from '../locales';

export function Greeting() {
  const t = useT();
  const { user, company } = useMe();
  const hour = dayjs().hour();
  const partOfDay = hour < 4 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
  return (
    <Card>
      <Row>
        <Column gap="xs" grow>
          <Text variant="eyebrow" ink="accent">
            {new Date().toLocaleDateString(currentLocale(), { weekday: 'long', day: 'numeric', month: 'long' })}
          </Text>
          <Text variant="heading">{t(partOfDay, { name: user.displayName.split(' ')[0] })}</Text>
          <Text ink="secondary">{company.name}</Text>
        </Column>
        {!hasLargeText && (
          <IconTile
            size={52}
            round
            {...(partOfDay === 'evening'
              ? { icon: 'moon-outline', tone: 'violet' }
              : { icon: 'sunny-outline', tone: 'gold' })}
          />
        )}
      </Row>
    </Card>
  );
}
