import { router } from 'expo-router';
import { Screen } from '@/components/layout';
import { showActions } from '@/components/ui';
import { TemplateList } from '../components/TemplateList';
import { useT } from '../locales';
import { startingPoints } from '../logic/starting-points';

export function FormsAdminScreen() {
  const t = useT();
  const chooseStart = () =>
    showActions(t('startFrom'), [
      ...Object.entries(startingPoints()).map(([start, { title }]) => ({
        icon: 'clipboard-outline' as const,
        label: title,
        onPress: () => router.push(`/admin/forms/new?start=${start}`),
      })),
      { icon: 'add', label: t('emptyForm'), onPress: () => router.push('/admin/forms/new') },
    ]);
  return (
    <Screen title={t('forms')} mainAction={{ icon: 'add', label: t('newForm'), onPress: chooseStart }}>
      {(padding) => <TemplateList asAdmin padding={padding} />}
    </Screen>
  );
}
