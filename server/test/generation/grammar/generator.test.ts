import { describe, expect, test } from 'vitest';
import { generate, testFormulas } from './support.ts';

const DECIMAL_COMMA = { separator: 'semicolon', decimalMark: 'comma', functionLanguage: 'en' };

describe('Google Sheets', () => {
  testFormulas(
    [
      ['sum B where A is North', '=SUMIF(A:A,"North",B:B)'],
      ['count the names in column A', '=COUNTA(A2:A)'],
      ['look up E2 in A and return C', '=XLOOKUP(E2,A:A,C:C)'],
    ],
    { target: 'sheets' },
  );
});

describe('Numbers', () => {
  testFormulas(
    [
      ['sum B where A is North', '=SUMIF(A,"North",B)'],
      ['sum column C of my Expenses table', '=SUM(Expenses::C)'],
      ['count rows in Table 2 where B is Food', '=COUNTIF(Table 2::B,"Food")'],
      ['the due date in D2 minus the start date in C2', '=DUR2DAYS(D2-C2)'],
    ],
    { target: 'numbers' },
  );
});

describe('Excel 2016', () => {
  testFormulas([['look up E2 in A and return C', '=INDEX(C:C,MATCH(E2,A:A,0))']], {
    excelVersion: '2016',
  });
});

describe('columns', () => {
  const columns = [
    { name: 'Region', letter: 'C' },
    { name: 'Total Sales', letter: 'E' },
    { name: 'Order date', letter: 'F' },
  ];

  test('are assumed and reported when the description names none', async () => {
    expect(await generate('Sum sales where region is North')).toMatchObject({
      formula: '=SUMIF(A:A,"North",B:B)',
      columns: [
        { name: 'region', letter: 'A', isAssumed: true },
        { name: 'sales', letter: 'B', isAssumed: true },
      ],
    });
  });

  test('come from the header row', async () => {
    expect(await generate('Sum sales where region is North', { columns })).toMatchObject({
      formula: '=SUMIF(C:C,"North",E:E)',
      columns: [
        { name: 'Region', letter: 'C', isAssumed: false },
        { name: 'Total Sales', letter: 'E', isAssumed: false },
      ],
    });
  });

  test('a period tests the only date column of the header row', async () => {
    const { formula } = await generate('average total sales before 2026', { columns });
    expect(formula).toBe('=AVERAGEIF(F:F,"<"&DATE(2026,1,1),E:E)');
  });

  test('are not assumed for a noun that the header row lacks', async () => {
    const { status } = await generate('sum profit where region is North', { columns });
    expect(status).toBe('refused');
  });
});

describe('placement', () => {
  test.each([
    ['sum B where A is North', 'single'],
    ['look up I2 in A and return C', 'single'],
    ['if D2 is over 50 then Pass, otherwise Fail', 'fillDown'],
    ['B times C', 'fillDown'],
    ['is C2 over the average of C2:C12', 'fillDown'],
  ])('%s: %s', async (description, placementKind) => {
    expect(await generate(description)).toMatchObject({ placementKind });
  });
});

describe('notes', () => {
  test.each([
    ['count the names in column A', 'assumed_header_row'],
    ['count rows where F is not Paid', 'counts_filled_rows'],
    ['count B between 60 and 80', 'includes_both_ends'],
    ['sum B where A is Q1', 'read_as_text'],
    ['sum B where C is this week', 'week_starts_on_monday'],
    ['Late if B2 is over 5', 'blank_otherwise'],
    ['B times the rate in F2', 'fixed_cell'],
  ])('%s: %s', async (description, code) => {
    const { notes } = await generate(description);
    expect(notes.map((note) => note.code)).toContain(code);
  });
});

describe('refusals', () => {
  test('quote the words that were not understood', async () => {
    const { details } = await generate('sum B where A is North, adjusted for inflation');
    expect(details.unrecognizedText).toContain('adjusted');
  });

  test('name a date that has two readings', async () => {
    const { details } = await generate('sum B where C is after 3/4/2026');
    expect(details.ambiguousText).toBe('3/4/2026');
  });

  test('name a number that has two readings under a decimal comma', async () => {
    const { details } = await generate('count B over 1,000', { notation: DECIMAL_COMMA });
    expect(details.ambiguousText).toBe('1,000');
  });
});

test('a decimal comma is read as such where the notation has one', async () => {
  const { formula } = await generate('count B over 1,5', { notation: DECIMAL_COMMA });
  expect(formula).toBe('=COUNTIF(B:B,">"&1.5)');
});
