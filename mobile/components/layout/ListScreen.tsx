import { DataList, type DataListProps } from './DataList';
import { Screen, type ScreenProps } from './Screen';

export function ListScreen<Item>({
  title,
  subtitle,
  leading,
  onTitlePress,
  actions,
  mainAction,
  ...list
}: ScreenProps & DataListProps<Item>) {
  return (
    <Screen {...{ title, subtitle, leading, onTitlePress, actions, mainAction }}>
      {(padding) => <DataList {...list} padding={padding} />}
    </Screen>
  );
}
