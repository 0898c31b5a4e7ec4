import { useLocalSearchParams } from 'expo-router';
import type { Design } from '@contract/modules/cards/designs';
import { cardRoutes, letterRoutes, type Catalogue } from '@contract/modules/cards/routes';
import type { LetterDetail, LetterInput } from '@contract/modules/cards/schemas';
import { goBack } from '@/components/layout';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { showSuccess } from '@/lib/toast';
import { Composer } from '../components/Composer';
import { LoadedScreen } from '../components/LoadedScreen';
import { t, useT } from '../locales';

const idsOf = (records: { id: string }[] = []) => records.map(({ id }) => id);

const toInput = ({
  design,
  message,
  value,
  deliverAt,
  toGroups,
  chosen,
  wall,
  unreachable,
  invitedCount,
}: LetterDetail): LetterInput => ({
  design,
  message,
  value,
  deliverAt,
  // A group card's recipients are fixed. On any other, those who cannot be reached make room.
  toIds: idsOf(chosen?.to).filter((id) => invitedCount > 0 || !idsOf(unreachable).includes(id)),
  toGroupIds: idsOf(toGroups),
  signerIds: idsOf(chosen?.signers),
  signerGroupIds: idsOf(chosen?.signerGroups),
  offerToWall: wall === 'offered',
});

/** A card keeps a design or a value that has been switched off since it was written. */
function withOwnLook({ items, values }: Catalogue, { design, occasion, artwork, value }: LetterDetail) {
  const own: Design = { id: design, occasion, artwork, name: artwork && t('design'), enabled: true };
  return {
    items: items.some(({ id }) => id === design) ? items : [own, ...items],
    values: value && !values.includes(value) ? [value, ...values] : values,
  };
}

export function EditCardScreen() {
  const title = useT()('editCard');
  const commonT = useCommonT();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const catalogue = useRouteQuery(cardRoutes.designs, {}, { offline: true });
  const update = useRouteAction(letterRoutes.update);

  function leave() {
    showSuccess(commonT('saved'));
    goBack();
  }

  return (
    <LoadedScreen title={title} query={useRouteQuery(letterRoutes.get, { params }, { offline: true })}>
      {(letter) => (
        <LoadedScreen title={title} query={catalogue}>
          {(designs) => (
            <Composer
              isEdit
              title={title}
              catalogue={withOwnLook(designs, letter)}
              initial={toInput(letter)}
              save={(body) => update.mutateAsync({ params, body })}
              onSaved={leave}
            />
          )}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
