import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { ScrollScreen } from '@/components/layout';
import { Column, Row } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { modulesFor } from '@/lib/parts/registry';
import { useParts } from '@/lib/parts/use-parts';
import { useMe } from '@/lib/session/use-workspace';
import { Greeting } from '../components/Greeting';
import { NotSent } from '../components/NotSent';
import { SearchLink } from '../components/SearchLink';

const Home = memo(function Home() {
  const t = useCommonT();
  const parts = useParts();
  const isSearchable = modulesFor(useMe().modules).some((module) => module.hrefOfHit);
  const HomeFeed = parts.find((part) => part.HomeFeed)?.HomeFeed;

  const overview = (
    <Column>
      {isSearchable && <SearchLink />}
      <Greeting />
      <NotSent />
      <Row wrap>{parts.map(({ id, HomeTiles }, index) => HomeTiles && <HomeTiles key={id ?? index} />)}</Row>
      {parts.map(({ id, HomeSection }, index) => HomeSection && <HomeSection key={id ?? index} />)}
    </Column>
  );

  return HomeFeed ? (
    <HomeFeed title={t('home')} header={overview} />
  ) : (
    <ScrollScreen title={t('home')}>{overview}</ScrollScreen>
  );
});

/** Home lies under every deep link, where its tiles and feed would load ahead of the screen that was asked for. */
export function HomeScreen() {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);
  return wasShown && <Home />;
}
