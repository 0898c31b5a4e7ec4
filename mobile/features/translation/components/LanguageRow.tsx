import { profileRoutes } from '@contract/core/profile';
import { translationRoutes } from '@contract/modules/translation/routes';
import { LongChoiceSheet } from '@/components/forms';
import { ListRow } from '@/components/ui';
import { useRouteAction, useRouteList } from '@/lib/hooks/use-route';
import { present } from '@/lib/overlays';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';

const useLanguages = () => useRouteList(translationRoutes.languages, {}, { offline: true });

function LanguageSheet(props: { current: string; onClose(code?: string): void }) {
  const t = useT();
  const languages = useLanguages();
  const data = languages.data?.map(({ code, name, englishName }) => ({
    value: code,
    label: name,
    caption: englishName,
  }));
  return (
    <LongChoiceSheet {...props} title={t('translateInto')} choices={{ ...languages, data }} noMatch={t('noLanguage')} />
  );
}

/** The person's preferred language, and the way to change it. */
export function LanguageRow() {
  const t = useT();
  const { me } = useWorkspace();
  const { language } = useMe().user;
  const update = useRouteAction(profileRoutes.update);
  const name = useLanguages().data?.find(({ code }) => code === language)?.name;

  async function choose() {
    const code = await present<string>((close) => <LanguageSheet current={language} onClose={close} />);
    if (code) update.run({ body: { language: code } }, (user) => me.setState({ user }));
  }

  return (
    <ListRow
      icon="language-outline"
      tone="violet"
      title={t('translateInto')}
      subtitle={name ?? language}
      onPress={choose}
    />
  );
}
