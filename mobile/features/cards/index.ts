import { cardOptionsSchema, type CardOptions } from '@contract/modules/cards/options';
import { cardNotices } from '@contract/modules/cards/schemas';
import { lazyComponent } from '@/components/lazy-component';
import type { AppModule } from '@/lib/parts/app-part';
import { NewCardTile } from './components/NewCardTile';
import { useCardsBadge } from './hooks/use-waiting';
import { t } from './locales';
import { cardsLogic } from './logic/cards-logic';
import { cardLinks, writeCardTo } from './navigation';

const look = { icon: 'heart-outline', tone: 'pink', title: () => t('title') } as const;

export const cards: AppModule = {
  ...cardsLogic,
  ...look,
  id: 'cards',
  description: () => t('description'),
  inMenu: true,
  useBadge: useCardsBadge,
  HomeTiles: NewCardTile,
  HomeSection: lazyComponent(async () => (await import('@/features/cards/screens')).WallSection),
  adminEntries: [{ ...look, description: () => t('adminDescription'), href: '/admin/cards' }],
  personActions: [{ icon: look.icon, title: () => t('sendACard'), run: writeCardTo }],
  hrefOfHit: ({ id, place }) => (place?.box === 'sent' ? cardLinks.sent(id) : cardLinks.received(id)),

  describeNotification({ module, kind, params, recordId }) {
    const notice = Object.values(cardNotices).find((known) => known === kind);
    if (module !== 'cards' || !notice || !recordId) return undefined;
    const others = Number(params.count ?? 1) - 1;
    const name = others > 0 ? t('andOthers', { names: params.name, count: others }) : params.name;
    const ownScreens: Record<string, string> = {
      [cardNotices.received]: cardLinks.received(recordId),
      [cardNotices.reported]: '/admin/cards/reports',
    };
    return { title: t(`notice.${notice}`, { name }), href: ownScreens[notice] ?? cardLinks.sent(recordId) };
  },

  options: {
    schema: cardOptionsSchema,
    describe: (option) => ({
      title: t(`option.${option as keyof CardOptions}`),
      hint: t(`optionHint.${option as keyof CardOptions}`),
    }),
  },
  describeImpact: ({ count }) => t('scheduledCards', { count }),
};
