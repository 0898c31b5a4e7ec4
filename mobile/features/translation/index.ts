import { lazyComponent } from '@/components/lazy-component';
import type { AppModule } from '@/lib/parts/app-part';
import { t } from './locales';

export const translation: AppModule = {
  id: 'translation',
  icon: 'language-outline',
  tone: 'violet',
  title: () => t('translation'),
  description: () => t('description'),
  inMenu: false,
  textActions: [
    {
      icon: 'language-outline',
      title: () => t('translate'),
      run: async (_workspace, source) => (await import('./screens')).showTranslation(source),
    },
  ],
  SettingsSection: lazyComponent(async () => (await import('./screens')).LanguageSection),
  describeMissingSetup: () => t('noModel'),
};
