import { useState } from 'react';
import { profileRoutes } from '@contract/core/profile';
import { translationRoutes } from '@contract/modules/translation/routes';
import { createMatcher, foldText } from '@contract/rules/matcher';
import { DataList } from '@/components/layout';
import { ChoiceRow, ListRow, SearchPill, Sheet } from '@/components/ui';
import { useRouteAction, useRouteList } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';

const useLanguages = () => useRouteList(translationRoutes.languages, {}, { offline: true });

function LanguageSheet({ current, onClose }: { current: string; onClose(code?: string): void }) {
  const t = useT();
  const common = useCommonT();
  const [query, setQuery] = useState('');
  const languages = useLanguages();
  const matches = createMatcher(query);
  return (
    <Sheet tall title={t('translateInto')} onClose={() => onClose()}>
      <SearchPill value={query} onChange={setQuery} />
      <DataList
        list={{
          ...languages,
          data: languages.data?.filter(({ name, englishName }) => matches(foldText(`${name} ${englishName}`))),
        }}
        keyOf={({ code }) => code}
        empty={{ icon: 'language-outline', title: t('noLanguage'), caption: common('checkSpelling') }}
        renderItem={({ code, name, englishName }) => (
          <ChoiceRow
            single
            title={name}
            subtitle={englishName}
            checked={code === current}
            onPress={() => onClose(code)}
          />
        )}
      />
    </Sheet>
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
