import { z } from 'zod';
import { nameSchema } from '@contract/kit/fields';
import { Dialog, FormText, Notice } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { commonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';

const schema = z.object({ name: nameSchema });

interface Question {
  title: string;
  name: string;
  save(body: { name: string }): Promise<unknown>;
}

function GroupNameDialog({ title, name, save, onClose }: Question & { onClose(): void }) {
  const { control, submit, isSubmitting, failure } = useZodForm(schema, { name }, (body) => save(body).then(onClose));
  return (
    <Dialog title={title} confirmLabel={commonT('save')} busy={isSubmitting} onConfirm={submit} onClose={onClose}>
      <FormText control={control} name="name" label={commonT('name')} autoFocus onSubmitEditing={submit} />
      <Notice tone="danger" text={failure} />
    </Dialog>
  );
}

export const askGroupName = (question: Question): Promise<unknown> =>
  present((close) => <GroupNameDialog {...question} onClose={() => close()} />);
