import { expect, test } from 'vitest';
import { findSuggestion, SUGGESTIONS } from '../../../src/generation/grammar/suggestions.ts';
import { generate } from './support.ts';

const suggestionsByTarget = SUGGESTIONS.flatMap(({ text, target }) =>
  (target ? [target] : ['excel', 'sheets', 'numbers']).map((name) => [name, text]),
);

test.each(suggestionsByTarget)('answers its own suggestion for %s: %s', async (target, text) => {
  expect((await generate(text, { target })).status).toBe('answered');
});

test.each([
  [
    'how many days did the nice ones take, between order and delivery',
    'working days between A2 and B2',
  ],
  ['combine the names somehow', 'join A2 and B2 with a space'],
  ['asdf jkl', 'sum B where A is North'],
])('suggests a request of the same kind for: %s', (description, expectedSuggestion) => {
  expect(findSuggestion(description, 'excel')).toBe(expectedSuggestion);
});

test('suggests a query only for Sheets', () => {
  expect(findSuggestion('query the good ones', 'sheets')).toContain('query');
  expect(findSuggestion('query the good ones', 'excel')).not.toContain('query');
});
