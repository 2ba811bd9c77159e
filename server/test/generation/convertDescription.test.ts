import { expect, test, vi } from 'vitest';
import { formatFormula } from '../../src/formula/display/formatFormula.ts';
import { DEFAULT_NOTATION } from '../../src/formula/notation.ts';
import { convertDescription } from '../../src/generation/convertDescription.ts';
import { formulaDetailsSchema } from '../../src/generation/verifiedFormula.ts';
import { createDate, createSheet } from '../support/cells.ts';
import { unavailableEvaluator } from '../support/fakeGenerator.ts';
import {
  createCandidate,
  createGenerationRequest,
  inProcessEvaluator,
} from '../support/generation.ts';

const SALES_SHEET = createSheet([
  ['Region', null, 'Sales'],
  ['North', null, 10],
  ['South', null, 20],
  ['North', null, 30],
]);
const REFUSAL = { status: 'refused', details: { unrecognizedText: 'pretty' } };

function createGenerator(answer) {
  return { maxRepairCount: 0, generateFormula: vi.fn(async () => answer) };
}

function convertAnswer(answer, requestOverrides = {}, evaluator = inProcessEvaluator) {
  const services = { generator: createGenerator(answer), evaluator };
  return convertDescription(createGenerationRequest(requestOverrides), services);
}

async function getResultValues(candidate, requestOverrides = {}) {
  const { details } = await convertAnswer(candidate, requestOverrides);
  return details.example.resultRows.map((row) => row.map((cell) => cell?.value ?? null));
}

test('a valid pasted formula does not reach the generator', async () => {
  const generator = createGenerator(REFUSAL);
  const request = createGenerationRequest({ description: '=sum( b:b )' });
  const result = await convertDescription(request, { generator, evaluator: inProcessEvaluator });
  expect(result).toMatchObject({ formula: '=SUM(B:B)', details: { example: null } });
  expect(generator.generateFormula).not.toHaveBeenCalled();
});

test('the refusal of a broken pasted formula carries its diagnostics', async () => {
  const { details } = await convertAnswer(REFUSAL, { description: '=SUMIF(A:A)' });
  expect(details.diagnostics).toMatchObject([{ code: 'too_few_arguments' }]);
});

test('without repairs, a candidate that fails a check is a refusal with its diagnostics', async () => {
  const result = await convertAnswer(createCandidate('=TEXT(A2,"0")'), { target: 'numbers' });
  expect(result).toMatchObject({
    status: 'refused',
    details: { diagnostics: [{ code: 'unsupported_function' }] },
  });
});

test('the formula is printer output', async () => {
  const { formula } = await convertAnswer(createCandidate('=sum( (b2) , 1.50 )'));
  expect(formula).toBe('=SUM(B2,1.5)');
});

test('the details name the version and the array entry that the formula needs', async () => {
  const candidate = createCandidate('=MAX(IF(A2:A9="x",B2:B9))');
  const modern = await convertAnswer(candidate);
  const older = await convertAnswer(candidate, { excelVersion: '2016' });
  expect(modern.details).toMatchObject({ minimumVersion: '2021', needsArrayEntry: false });
  expect(older.details).toMatchObject({ minimumVersion: null, needsArrayEntry: true });
});

test("the example has the used columns, in the colours of the formula's references", async () => {
  const { formula, details } = await convertAnswer(
    createCandidate('=SUMIFS(C:C,A:A,"North")', [SALES_SHEET]),
  );
  const { tokens } = formatFormula(formula, 'excel', DEFAULT_NOTATION);
  const getColorIndex = (text) => tokens.find((token) => token.text === text).colorIndex;

  expect(formulaDetailsSchema.parse(details)).toEqual(details);
  expect(details.example.sheets[0].columns).toEqual([
    { letter: 'A', colorIndex: getColorIndex('A:A') },
    { letter: 'C', colorIndex: getColorIndex('C:C') },
  ]);
});

test.each([
  ['excel', '=COUNTIF(A:A,"North")', [[2]]],
  ['sheets', '=ARRAYFORMULA(IF(A2:A="","",C2:C*2))', [[20], [40], [60]]],
  ['sheets', '=SORT(UNIQUE(A2:A))', [['North'], ['South']]],
  ['sheets', '=FILTER(A2:C,A2:A="North",C2:C>10)', [['North', null, 30]]],
  ['excel', '=FILTER(A2:C4,C2:C4>20)', [['North', 0, 30]]],
  ['numbers', '=COUNTIF(A,"<>North")', [[1]]],
])('%s evaluates %s with its own meaning', async (target, formula, expectedValues) => {
  expect(await getResultValues(createCandidate(formula, [SALES_SHEET]), { target })).toEqual(
    expectedValues,
  );
});

test('a filled-down formula has one result for each row, an empty row included', async () => {
  const candidate = createCandidate('=SUM($C$2:C2)', [SALES_SHEET], { filledRowCount: 4 });
  const { example } = (await convertAnswer(candidate)).details;
  expect(example.resultRows.map(([cell]) => cell.value)).toEqual([10, 30, 60, 60]);
  expect(example.sheets[0].rows.at(-1)).toEqual({ rowNumber: 5, cells: [null, null] });
});

test('a formula that reads its own results is evaluated in its cell', async () => {
  const formula = '=IFERROR(INDEX($A$2:$A$4,MATCH(0,COUNTIF($E$1:E1,$A$2:$A$4),0)),"")';
  const candidate = {
    ...createCandidate(formula, [SALES_SHEET], { filledRowCount: 3 }),
    cell: 'E2',
  };
  expect(await getResultValues(candidate, { excelVersion: '2016' })).toEqual([
    ['North'],
    ['South'],
    [''],
  ]);
});

test('a result with several values is a spill, whatever the generator says', async () => {
  const { details } = await convertAnswer(createCandidate('=UNIQUE(A2:A4)', [SALES_SHEET]));
  expect(details.placement.kind).toBe('spill');
});

test.each([
  ['date', '=A1+1', createDate('2024-03-01')],
  ['date', '=A1-A1', { type: 'number', value: 0 }],
  ['percent', '=1/4', { type: 'percent', value: 0.25 }],
  ['number', '=0.1*3', { type: 'number', value: 0.3 }],
  ['number', '="007"', { type: 'text', value: '007' }],
])('the result type %s displays %s', async (resultType, formula, expectedCell) => {
  const sheets = [createSheet([[createDate('2024-02-29')]])];
  const { details } = await convertAnswer(
    createCandidate(formula, sheets, { resultTypes: [resultType] }),
  );
  expect(details.example.resultRows).toEqual([[expectedCell]]);
});

test.each([
  ['an error', '=C2/B2'],
  ['an empty result', '=IF(C2>99,"High","")'],
  ['a result that counts empty rows', '=COUNTIF(A:A,"<>North")'],
  ['a spill too large to show', '=SEQUENCE(100)'],
  ['a random result', '=RANDBETWEEN(1,C2)'],
])('an example with %s is omitted', async (_, formula) => {
  const result = await convertAnswer(createCandidate(formula, [SALES_SHEET]));
  expect(result).toMatchObject({ formula, details: { example: null } });
});

test('an unavailable evaluator costs only the example', async () => {
  const result = await convertAnswer(
    createCandidate('=SUM(C:C)', [SALES_SHEET]),
    {},
    unavailableEvaluator,
  );
  expect(result).toMatchObject({ formula: '=SUM(C:C)', details: { example: null } });
});

test('the details hold no NUL or lone surrogate', async () => {
  const candidate = {
    ...createCandidate('=LEFT(A1,1)', [createSheet([['😀', 'a\0b']])]),
    notes: [{ code: 'assumption', parameters: { text: '\uD83D' } }],
  };
  const { details } = await convertAnswer(candidate);
  expect(details.example.sheets[0].rows[0].cells.map((cell) => cell.value)).toEqual([
    '😀',
    'a\uFFFDb',
  ]);
  expect(JSON.stringify(details)).not.toMatch(/\\u(0000|d[89a-f])/);
});
