import { expect, test } from 'vitest';
import { formatSummary } from '../../eval/report.ts';

test('the summary counts the outcomes of each category and target', () => {
  const scores = [
    ['lookup', 'excel', 'correct'],
    ['lookup', 'sheets', 'wrong'],
    ['text', 'excel', 'refused'],
  ].map(([category, target, outcome]) => ({ evaluationCase: { category, target }, outcome }));
  const lines = formatSummary(scores).replace(/ +/g, ' ').split('\n');
  expect(lines).toEqual(
    expect.arrayContaining(['lookup 2 1 1 0 50.0', 'excel 2 1 0 1 50.0', 'total 3 1 1 1 33.3']),
  );
});
