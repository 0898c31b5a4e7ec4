import { Screen } from '@/components/layout';
import { WallTab } from '../components/WallTab';
import { useT } from '../locales';

/** The wall for an admin, who may be outside the groups that have cards. */
export function AdminWallScreen() {
  const t = useT();
  return <Screen title={t('option.wall')}>{(padding) => <WallTab header={null} padding={padding} />}</Screen>;
}
