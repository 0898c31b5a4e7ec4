import { z } from 'zod';
import { nameSchema } from '@contract/kit/fields';
import type { Chat } from '@contract/modules/chat/chat';
import { Button, Column, FormText, Notice, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { present } from '@/lib/overlays';
import { useT } from '../../locales';

interface Options {
  title: string;
  hint?: string;
  name?: string;
  confirmLabel: string;
  save(name: string): Promise<Chat>;
}

const schema = z.object({ name: nameSchema });

function GroupNameSheet({
  title,
  hint,
  name = '',
  confirmLabel,
  save,
  onClose,
}: Options & { onClose(chat?: Chat): void }) {
  const t = useT();
  const form = useZodForm(schema, { name }, async (values) => onClose(await save(values.name)));
  const footer = <Button label={confirmLabel} busy={form.isSubmitting} onPress={form.submit} />;
  return (
    <Sheet title={title} onClose={() => onClose()} footer={footer}>
      <Column>
        <FormText
          control={form.control}
          name="name"
          label={t('groupName')}
          hint={hint}
          autoFocus
          onSubmitEditing={form.submit}
        />
        <Notice tone="danger" text={form.failure} />
      </Column>
    </Sheet>
  );
}

export const askGroupName = (options: Options): Promise<Chat | undefined> =>
  present<Chat>((close) => <GroupNameSheet {...options} onClose={close} />);
