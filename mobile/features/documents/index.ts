import { documentOptionsSchema } from '@contract/modules/documents/options';
import { lazyComponent } from '@/components/lazy-component';
import { formatDate } from '@/lib/i18n/format';
import type { AppModule } from '@/lib/parts/app-part';
import { DocumentTiles } from './components/DocumentTiles';
import { useToRead } from './hooks/use-library';
import { t } from './locales';
import { documentsLogic } from './logic/documents-logic';
import { pathOfHit } from './navigation';

const noticeKinds = [
  'document-added',
  'document-replaced',
  'reading-required',
  'reading-reminder',
  'document-expired',
] as const;

const entry = { icon: 'folder-open-outline', tone: 'gold', title: () => t('title') } as const;

export const documents: AppModule = {
  ...documentsLogic,
  ...entry,
  description: () => t('description'),
  inMenu: true,
  useBadge: () => useToRead().length,
  adminEntries: [{ ...entry, description: () => t('adminDescription'), href: '/admin/documents' }],
  HomeTiles: DocumentTiles,
  SettingsSection: lazyComponent(async () => (await import('./screens')).StorageSection),
  LinkPreview: lazyComponent(async () => (await import('./screens')).DocumentLink),
  hrefOfHit: (hit) => `/documents${pathOfHit(hit)}`,
  describeNotification({ kind, params: { name, dueOn }, recordId }) {
    const known = noticeKinds.find((candidate) => candidate === kind);
    if (!known) return undefined;
    const due = known.startsWith('reading') && dueOn ? ` · ${t('readBy', { date: formatDate(dueOn) })}` : '';
    return { title: t(`notice.${known}`), body: `${name}${due}`, href: `/documents/${recordId}` };
  },
  options: {
    schema: documentOptionsSchema,
    describe(name) {
      const option = name as keyof typeof documentOptionsSchema.shape;
      return { title: t(`option.${option}`), hint: t(`optionHint.${option}`) };
    },
  },
  describeImpact: ({ kind, count }) =>
    t(kind === 'folder-editors' ? 'impactEditors' : 'impactConfirmations', { count }),
};
