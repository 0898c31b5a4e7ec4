import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends ListRowProps {
  checked: boolean;
  /** One of several, in place of any number. */
  single?: boolean;
}

export function ChoiceRow({ checked, single, ...row }: Props) {
  const [on, off] = single
    ? (['radio-button-on', 'radio-button-off'] as const)
    : (['checkbox', 'square-outline'] as const);
  return (
    <ListRow
      role={single ? 'radio' : 'checkbox'}
      aria-checked={checked}
      trailing={<Icon name={checked ? on : off} size={24} ink={checked ? 'accent' : 'secondary'} />}
      {...row}
    />
  );
}
