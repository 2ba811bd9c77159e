import { abbreviatePart } from '../../src/components/explanation/abbreviatePart';
import { tokenize } from '../support/fixtures';

function createStep(order: number, start: number, end: number) {
  return { order, part: '', text: '', exampleValue: null, tokenRange: { start, end } };
}

test('a repeated call is abbreviated at each occurrence', () => {
  const tokens = tokenize('=IF(SUM(A:A)>9,SUM(A:A),SUM(B:B))');
  const outerStep = createStep(2, 1, tokens.length);

  const text = abbreviatePart(outerStep, [createStep(1, 3, 7), outerStep], tokens);

  expect(text).toBe('IF(…>9, …, SUM(B:B))');
});

test('an operation is not abbreviated where its tokens repeat with another meaning', () => {
  const tokens = tokenize('=MAX(A2+B2,A2+B2*2)');
  const outerStep = createStep(2, 1, tokens.length);

  const text = abbreviatePart(outerStep, [createStep(1, 3, 6), outerStep], tokens);

  expect(text).toBe('MAX(…, A2+B2*2)');
});
