import { router } from 'expo-router';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { formatDateTime, formatWhen } from '@/lib/i18n/format';
import { useLettersToSign, useReceivedCards } from '../hooks/use-waiting';
import { useT } from '../locales';
import { cardLinks } from '../navigation';
import { printable, recipientsOf } from '../wording';
import { CardFace } from './CardFace';
import { CardGrid, type TabProps } from './CardGrid';
import { CardTile } from './CardTile';
import { DesignSwatch } from './DesignSwatch';
import { SealedEnvelope } from './Envelope';

function ToSign() {
  const t = useT();
  const letters = useLettersToSign();
  if (letters.length === 0) return null;
  return (
    <Section title={t('toSign')}>
      <RowGroup>
        {letters.map((letter) => (
          <ListRow
            key={letter.id}
            leading={<DesignSwatch look={letter} width={56} />}
            title={t('for', { name: recipientsOf(letter) })}
            subtitle={t('signBy', { time: formatDateTime(letter.deliverAt) })}
            onPress={() => router.push(cardLinks.sent(letter.id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ReceivedTab({ header, padding }: TabProps) {
  const t = useT();
  return (
    <CardGrid
      list={useReceivedCards()}
      padding={padding}
      header={
        <>
          {header}
          <ToSign />
        </>
      }
      empty={{ icon: 'mail-open-outline', tone: 'pink', title: t('noneReceived'), caption: t('noneReceivedHint') }}
      renderItem={(card) => {
        const face = printable(card, card.to.displayName);
        return (
          <CardTile
            title={t('from', { name: face.fromName })}
            caption={formatWhen(card.sentAt)}
            chip={card.readAt ? undefined : { tone: 'pink', icon: 'sparkles', label: t('unopened') }}
            onPress={() => router.push(cardLinks.received(card.id))}
          >
            {card.readAt ? <CardFace card={face} /> : <SealedEnvelope look={card} />}
          </CardTile>
        );
      }}
    />
  );
}
