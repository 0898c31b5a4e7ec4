import { templateRoutes } from '@contract/modules/forms/routes';
import { FieldGroup, useField } from '@/components/forms';
import { Loaded } from '@/components/layout';
import { Avatar } from '@/components/people/Avatar';
import { Button, ChoiceRow, Notice, RowGroup } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { usePerson } from '@/lib/session/use-workspace';
import { useT } from '../locales';

/** Someone who is listed but not on offer, such as a leaver, can only be taken off. */
function ListedRow({ id, onPress }: { id: string; onPress(): void }) {
  const person = usePerson(id);
  return <ChoiceRow checked leading={<Avatar of={person} />} title={person?.displayName ?? '…'} onPress={onPress} />;
}

export function ApproversField() {
  const t = useT();
  const common = useCommonT();
  const approvers = useRouteList(templateRoutes.approvers, { query: { limit: 200 } }, { fresh: true });
  const { value, onChange, error } = useField<string[]>('approverIds', []);
  const toggle = (id: string) => onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <FieldGroup label={t('approvers')} hint={t('approversHint')} error={error}>
      <Loaded query={approvers}>
        {(people) =>
          people.length + value.length === 0 ? (
            <Notice tone="warning" text={t('noApprovers')} />
          ) : (
            <RowGroup>
              {value.map(
                (id) =>
                  !people.some((person) => person.id === id) && (
                    <ListedRow key={id} id={id} onPress={() => toggle(id)} />
                  ),
              )}
              {people.map((person) => (
                <ChoiceRow
                  key={person.id}
                  leading={<Avatar of={person} />}
                  title={person.displayName}
                  subtitle={person.role}
                  checked={value.includes(person.id)}
                  onPress={() => toggle(person.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {approvers.loadMore && <Button kind="text" label={common('more')} onPress={approvers.loadMore} />}
    </FieldGroup>
  );
}
