import { z } from 'zod';
import { chooseOne, ListRow, RowGroup, SwitchRow } from '@/components/ui';
import type { AppModule } from '@/lib/parts/app-part';

interface Props {
  options: NonNullable<AppModule['options']>;
  values: Record<string, unknown>;
  onChange(changed: Record<string, unknown>): void;
}

/** A switch for each boolean of the module's schema, and a choice for each enum. */
export function OptionRows({ options: { schema, describe }, values, onChange }: Props) {
  return (
    <RowGroup>
      {Object.entries(schema.shape).map(([name, field]) => {
        const { title, hint, values: labels } = describe(name);
        const kind = field instanceof z.ZodDefault ? field.unwrap() : field;
        const value = values[name];
        if (!(kind instanceof z.ZodEnum))
          return (
            <SwitchRow
              key={name}
              title={title}
              subtitle={hint}
              value={value === true}
              onChange={(isOn) => onChange({ [name]: isOn })}
            />
          );

        const choices = kind.options
          .map(String)
          .map((option) => ({ value: option, label: labels?.[option] ?? option }));
        async function choose() {
          const chosen = await chooseOne(title, choices, String(value));
          if (chosen !== undefined) onChange({ [name]: chosen });
        }
        const current = choices.find((choice) => choice.value === value)?.label;
        return (
          <ListRow key={name} title={title} subtitle={[current, hint].filter(Boolean).join('\n')} onPress={choose} />
        );
      })}
    </RowGroup>
  );
}
