import { expect, test } from 'vitest';
import { mentionIdsIn, typedMentionOf, withMention } from './mentions';

const luca = { id: 'luca', displayName: 'Luca Rossi' };

/** "|" stands for the cursor. */
const typed = (marked) => [marked.replace('|', ''), marked.indexOf('|')];

test.each([
  ['@|', '', '@Luca Rossi |'],
  ['Over to @lu|', 'lu', 'Over to @Luca Rossi |'],
  ['Hi @Luca R|', 'Luca R', 'Hi @Luca Rossi |'],
  ['Ask @lu| and @Marc', 'lu', 'Ask @Luca Rossi |and @Marc'],
  ['@ro|please come', 'ro', '@Luca Rossi |please come'],
  ['One\n@l|\nTwo', 'l', 'One\n@Luca Rossi |\nTwo'],
])('in %j the name at the cursor is completed', (before, name, after) => {
  const [text, cursor] = typed(before);
  expect(typedMentionOf(text, cursor)).toBe(name);
  const completed = withMention({ text }, cursor, luca);
  expect([completed.draft.text, completed.cursor]).toEqual(typed(after));
  expect(mentionIdsIn(completed.draft)).toEqual(['luca']);
});

test.each(['Hallo| @lu', 'luca@ex|ample.ch', '@Luca Rossi |', '|@lu', 'Meet @ no|on'])(
  'in %j no name is being typed',
  (marked) => {
    expect(typedMentionOf(...typed(marked))).toBeUndefined();
  },
);

test('a mention stops counting when its name leaves the text', () => {
  const { draft } = withMention({ text: '@lu' }, 3, luca);
  expect(mentionIdsIn({ ...draft, text: 'Hi' })).toEqual([]);
});
