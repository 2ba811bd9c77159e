import { describe, expect, test } from 'vitest';
import { convertDescription } from '../../../../src/generation/convertDescription.ts';
import { createGrammarGenerator } from '../../../../src/generation/grammar/createGrammarGenerator.ts';
import { createGenerationRequest, inProcessEvaluator } from '../../../support/generation.ts';

const dependencies = { generator: createGrammarGenerator(), evaluator: inProcessEvaluator };

async function getExample(description, options = {}) {
  const request = createGenerationRequest({ description, ...options });
  const { status, details } = await convertDescription(request, dependencies);
  expect(status).toBe('verified');
  return details.example;
}

/** The cells of a column, from its header down. */
function getColumn({ sheets }, letter, sheetName = null) {
  const { columns, rows } = sheets.find(({ name }) => name === sheetName);
  const index = columns.findIndex((column) => column.letter === letter);
  return rows.map(({ cells }) => cells[index]?.value ?? null);
}

function getResults({ resultRows }) {
  return resultRows.map(([cell]) => cell?.value ?? null);
}

describe('conditions', () => {
  test('a criterion matches some rows and not others', async () => {
    const example = await getExample('sum B where A is North');
    expect(getColumn(example, 'A')).toEqual([
      'Region',
      'North',
      'South',
      'North',
      'North',
      'Central',
    ]);
    expect(getResults(example)).toEqual([480 + 150 + 1200]);
  });

  test.each([
    'count rows where A is North and B is over 100',
    'count rows where B is between 60 and 80',
    'count the dates in C in March 2026',
    'count the dates in C in the last 30 days',
    'count the notes in D that contain refund',
    'count rows where A equals H1',
  ])('counts some rows but not all: %s', async (description) => {
    const [count] = getResults(await getExample(description));
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThan(5);
  });

  test.each([
    ['if C2 is 60 or more say Pass, otherwise Fail', ['Pass', 'Fail']],
    ['if B2 is empty say Open, otherwise Closed', ['Open', 'Closed']],
    ['if B2 is over C2 say Over, otherwise Under', ['Over', 'Under']],
    [
      'if B2 is 90 or more say Gold, 80 or more Silver, 70 or more Bronze, otherwise None',
      ['Gold', 'Silver', 'Bronze', 'None'],
    ],
  ])('shows every outcome: %s', async (description, outcomes) => {
    expect(new Set(getResults(await getExample(description)))).toEqual(new Set(outcomes));
  });
});

describe('lookups', () => {
  test('the key is one of the values that are searched', async () => {
    const example = await getExample('look up E2 in column A and return column C');
    const rowIndex = getColumn(example, 'A').indexOf(getColumn(example, 'E')[1]);
    expect(getResults(example)).toEqual([getColumn(example, 'C')[rowIndex]]);
  });

  test('another sheet gets its own data, and a fallback gets a key that is missing', async () => {
    const example = await getExample(
      'look up B2 in column A of the Prices sheet and return column C, or "Unknown" if not found',
    );
    expect(getColumn(example, 'A', 'Prices')).toHaveLength(6);
    expect(getResults(example).filter((result) => result === 'Unknown')).toHaveLength(1);
  });
});

describe('values and headers', () => {
  test('a header is the noun of the description', async () => {
    expect(getColumn(await getExample('median of the salaries in D'), 'D')[0]).toBe('Salaries');
  });

  test("a header is the name from the user's header row", async () => {
    const columns = [{ name: 'Net revenue', letter: 'B' }];
    expect(getColumn(await getExample('sum column B', { columns }), 'B')[0]).toBe('Net revenue');
  });

  test.each([
    ['latest date in column C', 'date'],
    ['add 3 months to A2', 'date'],
    ['percent change from B2 to C2', 'percent'],
    ['days from A2 to B2', 'number'],
  ])('the result of "%s" has the type %s', async (description, type) => {
    expect((await getExample(description)).resultRows[0][0].type).toBe(type);
  });

  test.each([
    'trim A2',
    'text after the @ in A2',
    'remove the pipes from A2',
    'round A2 to 1 decimal',
  ])('the first row shows the effect of: %s', async (description) => {
    const example = await getExample(description);
    expect(getResults(example)[0]).not.toBe(getColumn(example, 'A')[1]);
  });

  test('a text that the description quotes is the data', async () => {
    const example = await getExample('A2 looks like INV-77. text after the dash');
    expect(getResults(example)).toEqual(['77']);
  });
});

describe('lists', () => {
  test('a list of distinct values is shorter than its column', async () => {
    expect(getResults(await getExample('unique values in B2:B6'))).toHaveLength(3);
  });

  test('a list ends at the last row of the example', async () => {
    expect(getResults(await getExample('sort B2:B12 high to low'))).toEqual([
      1200, 900, 480, 320, 150,
    ]);
  });
});

test.each([
  ['the engine cannot run it', 'query A1:F20 where B is over 5', { target: 'sheets' }],
  ['rows that it cannot show would be counted', 'count the empty cells in B2:B12', {}],
])('omits the example if %s', async (_, description, options) => {
  expect(await getExample(description, options)).toBeNull();
});
