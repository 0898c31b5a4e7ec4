import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { ListRowProps } from './ListRow';
import { SwitchRow } from './SwitchRow';

interface Props<Values extends FieldValues, Output> extends Pick<ListRowProps, 'title' | 'subtitle' | 'disabled'> {
  /** Not needed inside a `Form`. */
  control?: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `SwitchRow` bound to a field of `useZodForm`. */
export function FormSwitch<Values extends FieldValues, Output>({ control, name, ...row }: Props<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...row} value={Boolean(value)} onChange={onChange} />;
}
