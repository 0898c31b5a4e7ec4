import { Refusal, type RefusalBody } from '@contract/kit/refusal';
import { OfflineError } from '@/api/errors';
import { i18n, namespaces } from './define-texts';
import { commonT } from './locales';

/** A refusal in the person's language, by its code. */
export function refusalText({ code, message, params }: RefusalBody): string {
  return i18n.t(`refusal.${code}`, { ns: namespaces(), replace: params, defaultValue: message });
}

/** What to tell the person about anything that was thrown. */
export function errorText(error: unknown): string {
  if (error instanceof Refusal) return refusalText(error.body);
  return commonT(error instanceof OfflineError ? 'offline' : 'refusal.unexpected');
}
