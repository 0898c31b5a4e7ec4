import type { Message, SystemLine } from '@contract/modules/chat/message';
import { t } from '../locales';

type Content = Pick<Message, 'kind'> & Partial<Pick<Message, 'text' | 'deleted'>>;

const previewLength = 200;

/** One line for anything but a system line. */
export function contentPreviewOf({ kind, text, deleted }: Content): string {
  if (deleted) return t('deletedMessage');
  if (text) return text.slice(0, previewLength).replace(/\s+/g, ' ').trim();
  return t(kind === 'voice' ? 'voiceMessage' : 'photo');
}

export const peopleIn = ({ actorId, userIds }: SystemLine): string[] => (actorId ? [actorId, ...userIds] : userIds);

export function systemLineText(line: SystemLine, nameOf: (userId: string) => string): string {
  const named = line.userIds.map(nameOf).join(', ');
  const more = line.userCount - line.userIds.length;
  const values = { name: line.name, names: more > 0 ? t('andMore', { names: named, more }) : named };
  if (!line.actorId || line.type === 'left')
    return t(`happened.${line.type}`, { ...values, names: values.names || nameOf(line.actorId ?? '') });
  return t(`did.${line.type}`, { ...values, actor: nameOf(line.actorId) });
}

/** A message in one line, for the list and for notifications. Only a system line needs `nameOf`. */
export const previewOf = (message: Message, nameOf: (userId: string) => string = () => '…'): string =>
  message.system ? systemLineText(message.system, nameOf) : contentPreviewOf(message);
