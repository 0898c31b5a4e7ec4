import { z } from 'zod';
import { cardLimits } from '@contract/modules/cards/limits';
import { cardTextSchema, countCharacters } from '@contract/modules/cards/text';
import { confirmDiscard, Dialog, FormText, Notice } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import type { IconName } from '@/lib/icon-name';
import { present } from '@/lib/overlays';
import { t } from '../locales';

export const counterOf = (text: string): string =>
  t('counter', { used: countCharacters(text), max: cardLimits.characters });

interface Question {
  icon: IconName;
  title: string;
  message?: string;
  label: string;
  confirmLabel: string;
  initial?: string;
  save(text: string): Promise<unknown>;
}

const schema = z.object({ text: cardTextSchema });

function NoteDialog({ label, initial = '', save, onClose, ...dialog }: Question & { onClose(): void }) {
  const form = useZodForm(schema, { text: initial }, ({ text }) => save(text).then(onClose));
  const text = form.watch('text');
  const leave = async () => (text === initial || (await confirmDiscard())) && onClose();
  return (
    <Dialog {...dialog} busy={form.isSubmitting} onConfirm={form.submit} onClose={leave}>
      <FormText control={form.control} name="text" label={label} hint={counterOf(text)} multiline autoFocus />
      <Notice tone="danger" text={form.failure} />
    </Dialog>
  );
}

/** Asks for a signature's note, a line of thanks or a report's reason. If saving fails, the text stays. */
export const askForNote = (question: Question): Promise<void> =>
  present((close) => <NoteDialog {...question} onClose={() => close()} />);
