import { expect, test } from 'vitest';
import { readCases } from '../../eval/readCases.ts';
import { formatScore } from '../../eval/report.ts';
import { scoreCases } from '../../eval/scoreCases.ts';
import { createGenerator } from '../../src/generation/createGenerator.ts';
import { inProcessEvaluator } from '../support/generation.ts';

function scoreFile(fileName) {
  const cases = readCases(new URL(`../../eval/cases/${fileName}`, import.meta.url));
  const generator = createGenerator({ provider: 'none' });
  return scoreCases(cases, { generator, evaluator: inProcessEvaluator });
}

const typedScores = await scoreFile('typed.jsonl');

test('the grammar gives no wrong answer to a typed request', () => {
  expect(typedScores.filter((score) => score.outcome === 'wrong').map(formatScore)).toEqual([]);
});

test('the grammar answers at least 60% of the typed requests correctly', () => {
  const correctScores = typedScores.filter((score) => score.outcome === 'correct');
  expect(correctScores.length / typedScores.length).toBeGreaterThanOrEqual(0.6);
});

test('the grammar answers no refusal case', async () => {
  const scores = await scoreFile('refusal.jsonl');
  expect(scores.map((score) => score.outcome)).toEqual(Array(30).fill('refused'));
});
