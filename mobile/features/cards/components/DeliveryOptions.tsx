import { useState } from 'react';
import type { LetterInput } from '@contract/modules/cards/schemas';
import { addDays, instantOf, wallClockOf } from '@contract/rules/wall-clock';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { AudienceField } from '@/components/people/AudienceField';
import { Column, RowGroup, SwitchRow } from '@/components/ui';
import { useMe } from '@/lib/session/use-workspace';
import { space } from '@/theme';
import { useCardOptions } from '../hooks/use-card-options';
import { useT } from '../locales';
import { CardPeopleField } from './CardPeopleField';

interface Props {
  draft: LetterInput;
  /** Invitations that have gone out already. They cannot be taken back. */
  invited: Pick<LetterInput, 'signerIds' | 'signerGroupIds'>;
  /** Its own switch, since `deliverAt` is also `null` while a time is half typed. */
  isLater: boolean;
  onLaterChange(isLater: boolean): void;
  errorOf(field: keyof LetterInput): string | undefined;
  onChange(changes: Partial<LetterInput>): void;
}

const daysToSign = 3;

export const hasSigners = ({ signerIds, signerGroupIds }: Props['invited']): boolean =>
  signerIds.length + signerGroupIds.length > 0;
const union = (a: string[], b: string[]) => [...new Set([...a, ...b])];

/** When a card goes, who else signs it, and whether it may go on the wall. */
export function DeliveryOptions({ draft, invited, isLater, onLaterChange, errorOf, onChange }: Props) {
  const t = useT();
  const options = useCardOptions();
  const { timeZone } = useMe().company;
  const morningIn = (days: number) =>
    instantOf({ date: addDays(wallClockOf(Date.now(), timeZone).date, days), time: '09:00' }, timeZone);
  const [isGroupCard, setGroupCard] = useState(hasSigners(draft));

  function switchGroupCard(isOn: boolean) {
    setGroupCard(isOn);
    if (isOn) onLaterChange(true);
    onChange(isOn ? { deliverAt: draft.deliverAt ?? morningIn(daysToSign) } : invited);
  }

  function switchLater(isOn: boolean) {
    onLaterChange(isOn);
    if (!isOn && !hasSigners(invited)) switchGroupCard(false);
    onChange(isOn ? { deliverAt: morningIn(1) } : { ...invited, deliverAt: null });
  }

  return (
    <RowGroup>
      <Column gap="none">
        <SwitchRow icon="calendar-outline" tone="gold" title={t('sendLater')} value={isLater} onChange={switchLater} />
        {isLater && (
          <Column style={{ paddingBottom: space.lg }}>
            <FormDateTime name="deliverAt" dateLabel={t('date')} timeLabel={t('time')} />
          </Column>
        )}
      </Column>
      {(options.groupCards || isGroupCard) && (
        <Column gap="none">
          <SwitchRow
            icon="people-outline"
            tone="purple"
            title={t('groupCard')}
            subtitle={t(hasSigners(invited) ? 'invitationsStay' : 'groupCardHint')}
            value={isGroupCard}
            disabled={hasSigners(invited)}
            onChange={switchGroupCard}
          />
          {isGroupCard && (
            <Column style={{ paddingBottom: space.lg }}>
              <CardPeopleField
                label={t('signers')}
                error={errorOf('signerIds')}
                value={draft.signerIds}
                excludeIds={draft.toIds}
                onChange={(ids) => onChange({ signerIds: union(invited.signerIds, ids) })}
              />
              <AudienceField
                label={t('signerGroups')}
                emptyLabel={t('none')}
                value={draft.signerGroupIds}
                onChange={(ids) => onChange({ signerGroupIds: union(invited.signerGroupIds, ids) })}
              />
            </Column>
          )}
        </Column>
      )}
      {(options.wall || draft.offerToWall) && (
        <SwitchRow
          icon="images-outline"
          tone="cyan"
          title={t('offerToWall')}
          subtitle={t('offerToWallHint')}
          value={draft.offerToWall}
          onChange={(offerToWall) => onChange({ offerToWall })}
        />
      )}
    </RowGroup>
  );
}
