import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { refusePrompt } from '@contract/kit/prompts';

/** Only an unchanged question or field keeps its id, so that no answer lands on what its author never saw. */
export function withPromptIds<Draft extends object>(
  drafts: Draft[],
  before: (Draft & { id: string })[] = [],
): (Draft & { id: string })[] {
  const unused = [...before];
  return drafts.map((draft) => {
    const index = unused.findIndex((prompt) => isDeepStrictEqual(prompt, { ...draft, id: prompt.id }));
    return index < 0 ? { ...draft, id: randomUUID() } : unused.splice(index, 1)[0]!;
  });
}

export function requireCurrentPrompts(prompts: { id: string }[], answeredIds: string[]): void {
  if (answeredIds.some((id) => !prompts.some((prompt) => prompt.id === id))) throw refusePrompt('prompts-changed');
}
