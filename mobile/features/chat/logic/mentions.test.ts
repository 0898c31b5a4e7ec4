import { expect, test } from 'vitest';
import { piecesOf } from '@/lib/text-pieces';
import { mentionIdsIn, typedMentionOf, withMention } from './mentions';

test('a picked mention counts while its name stands in the text', () => {
  expect(['Hi @lu', 'Hi @', 'hr@lu', 'Hi @Luca '].map(typedMentionOf)).toEqual(['lu', '', undefined, undefined]);
  const draft = withMention({ text: 'Hi @lu' }, { id: '1', displayName: 'Luca Rossi' });
  expect(piecesOf(draft.text, draft.mentions)[1]).toMatchObject({ text: '@Luca Rossi', mentionId: '1' });
  expect([mentionIdsIn(draft), mentionIdsIn({ ...draft, text: 'Hi' })]).toEqual([['1'], []]);
});
