import { useController, type FieldError } from 'react-hook-form';

function messageOf(error: FieldError | undefined): string | undefined {
  // The errors of a list's entries come as a list.
  return Array.isArray(error) ? messageOf(error.find(Boolean)) : (error?.message ?? error?.root?.message);
}

/** Binds a control to a field of the surrounding `Form`. `empty` stands in while the field has no value. */
export function useField<Value>(name: string, empty: Value) {
  const { field, fieldState } = useController({ name });
  return {
    value: (field.value ?? empty) as Value,
    onChange: field.onChange as (value: Value) => void,
    error: messageOf(fieldState.error),
  };
}
