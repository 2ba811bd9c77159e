import { describe, expect, test } from 'vitest';
import { readPastedFormula } from '../../../src/generation/pasted/readPastedFormula.ts';
import { createGenerationRequest } from '../../support/generation.ts';

const GERMAN = { separator: 'semicolon', decimalMark: 'comma', functionLanguage: 'de' };
const FRENCH = { ...GERMAN, functionLanguage: 'fr' };

function readDescription(description, options = {}) {
  return readPastedFormula(createGenerationRequest({ description, ...options }));
}

function listNotes(description, options) {
  const { notes } = readDescription(description, options);
  return notes.map(({ code, parameters }) => [code, ...Object.values(parameters)]);
}

function listDiagnosticCodes(description, options) {
  return readDescription(description, options).diagnostics.map(({ code }) => code);
}

describe('text as people paste it', () => {
  test.each([
    '=IF(A2="yes",1,0)',
    '=if(a2=“yes”,1,0)',
    '=IF(A2="yes”,1,0)',
    '=IF(\r\n  A2 = "yes",\u00A01,\u202F0\u200B\n)',
    '{=IF(A2="yes",1,0)}',
    '`=IF(A2="yes",1,0)`',
    '```excel\n=IF(A2="yes",1,0)\n```',
    '\'=IF(A2="yes",1,0)',
    '=IF(A2="yes",1,0).',
    'IF(A2="yes",1,0)',
    '＝IF（A2＝"yes"，1，0）',
    '=IF(A2="yes";1;0)',
    '=wenn(A2=„yes“;1;0)',
    '=SI(A2=« yes »;1;0)',
    'JEŻELI(A2="yes";1;0)',
  ])('reads %j', (description) => {
    expect(readDescription(description).formula).toBe('=IF(A2="yes",1,0)');
  });

  test.each(['=SUBSTITUTE(A2,"“","’")', '="a\u00A0–b;1,5"&A2'])(
    'keeps the content of the strings in %s',
    (description) => {
      expect(readDescription(description).formula).toBe(description);
    },
  );
});

describe('programs', () => {
  test('returns a formula that is valid for the target unchanged and without notes', () => {
    expect(readDescription('=VLOOKUP(A2,D:E,2,FALSE)')).toEqual({
      status: 'answered',
      formula: '=VLOOKUP(A2,D:E,2,FALSE)',
      placementKind: 'fillDown',
      columns: [],
      notes: [],
      example: null,
    });
  });

  test.each([
    ['=SUM(A2:A)', { target: 'excel' }, '=SUM(A2:A1048576)', 'Sheets'],
    ['=SUM(B)', { target: 'excel' }, '=SUM(B:B)', 'Numbers'],
    ['=SORT(A2:B9,2,-1)', { target: 'sheets' }, '=SORT(A2:B9,2,FALSE)', 'Excel'],
    ['=SUM(Costs::C)', { target: 'sheets' }, '=SUM(Costs!C:C)', 'Numbers'],
    ['=JOIN("-",A2:A)', { target: 'numbers' }, '=TEXTJOIN("-",FALSE,A)', 'Sheets'],
    ['=(TODAY()-A2)/7', { target: 'numbers' }, '=DUR2DAYS(TODAY()-A2)/7', 'Excel'],
    ['=XMATCH(A2,D:D)', { excelVersion: '2016' }, '=MATCH(A2,D:D,0)', 'Excel 365'],
  ])('translates %s for %j', (description, options, expectedFormula, expectedProgram) => {
    expect(readDescription(description, options).formula).toBe(expectedFormula);
    expect(listNotes(description, options)).toEqual([['translated_from', expectedProgram]]);
  });

  test.each([
    ['=REGEXEXTRACT(A2,"@(.+)")', 'excel', 'Excel'],
    ['=REGEXEXTRACT(A2,"@(.+)")', 'sheets', 'Sheets'],
    ['=COUNTA(B:B)', 'numbers', 'Numbers'],
  ])('names the reading of %s for %s, since programs differ', (description, target, program) => {
    expect(listNotes(description, { target })).toEqual([['read_as_program', program]]);
  });

  test('names the function and the target if there is no translation', () => {
    const { diagnostics } = readDescription('=QUERY(A:B,"select A",1)', { target: 'numbers' });
    expect(diagnostics[0].parameters).toMatchObject({ functionName: 'QUERY', program: 'Numbers' });
  });

  test.each(['=COUNTIF(A2:A,"<>x")', '=COUNTBLANK(Costs::B)'])(
    'does not translate %s, which counts the empty rows of its own program',
    (description) => {
      expect(listDiagnosticCodes(description)).toEqual(['untranslatable_function']);
    },
  );

  test('does not turn a defined name into a Numbers header', () => {
    expect(readDescription('=Data!A2*TaxRate', { target: 'numbers' }).status).toBe('broken');
  });
});

describe('notations', () => {
  test.each([
    ['=MAX(1,5)', {}, '=MAX(1,5)', []],
    ['=MAX(1,5)', { notation: GERMAN }, '=MAX(1.5)', [['read_with_decimal_comma', '1,5']]],
    ['=A2*1,5', {}, '=A2*1.5', [['read_with_decimal_comma', '1,5']]],
    ['=RUNDEN(A2*1,5;2)', { notation: GERMAN }, '=ROUND(A2*1.5,2)', []],
    [
      '=ROUND(A2*1.5,2)',
      { notation: GERMAN },
      '=ROUND(A2*1.5,2)',
      [['read_with_decimal_point', '1.5']],
    ],
    ['=SUMME(A2:A9)', { target: 'sheets' }, '=SUM(A2:A9)', [['read_function_language', 'de']]],
    ['=SUMA(A2:A9)', { language: 'pl' }, '=SUM(A2:A9)', [['read_function_language', 'pl']]],
    ['=TRIM(A2)', { notation: FRENCH }, '=TRIM(A2)', []],
  ])('reads %s with %j as %s', (description, options, expectedFormula, expectedNotes) => {
    expect(readDescription(description, options).formula).toBe(expectedFormula);
    expect(listNotes(description, options)).toEqual(expectedNotes);
  });

  test.each([
    ['=A2*1,000', {}],
    ['=A2*1.000', { notation: GERMAN }],
  ])('does not read the digit grouping in %s as a decimal mark', (description, options) => {
    expect(readDescription(description, options).status).toBe('broken');
  });
});

describe('broken formulas', () => {
  test.each([
    ['=IF(A2>5,"a","b"', ['unclosed_parenthesis']],
    ['=WENN(A2>5;"a";"b"', ['unclosed_parenthesis']],
    ['=SUMM(A2:A9)', ['unknown_function']],
    ['fix this: =IF(A2>5,"a","b"', ['unclosed_parenthesis']],
    ['why does =VLOOKUP(A2,B:C,3,FALSE) give #REF?', ['index_out_of_range']],
    ['=C2/B2 shows an error when B2 is empty', []],
  ])('%s has the diagnostics %j', (description, expectedCodes) => {
    expect(listDiagnosticCodes(description)).toEqual(expectedCodes);
  });
});

describe.each(['excel', 'sheets', 'numbers'])('English for %s', (target) => {
  test.each([
    'F2=0 Sold out',
    'sum (B)',
    'sum(sales)',
    'sum(B) where A is North',
    'left(A2) 3 characters',
    'if C2>=60 say pass',
    '=sum of column B',
    '=total sales',
  ])('%s contains no formula', (description) => {
    expect(readDescription(description, { target })).toEqual({ status: 'absent' });
  });

  test.each(['=B2 times C2', '=SUM(column B)', '=B2 C2', '=MAX(sales for North)'])(
    '%s is not answered as a formula',
    (description) => {
      expect(readDescription(description, { target }).status).not.toBe('answered');
    },
  );
});

describe('names', () => {
  const columns = [
    { name: 'unit price', letter: 'B' },
    { name: 'Sales', letter: 'C' },
  ];

  test.each(['=SUM(Unit Cost)', '=SUM(unit price)'])('%s has a Numbers header', (description) => {
    expect(readDescription(description, { target: 'numbers', columns }).formula).toBe(description);
  });

  test('a column name of the user is not taken for a defined name', () => {
    expect(readDescription('=SUM(Sales)', { columns }).status).toBe('broken');
  });

  test('a single letter is not taken for a Numbers column', () => {
    expect(readDescription('=A2*x').status).toBe('broken');
  });
});

test.each([
  ['=SUM(B:B)', {}, 'single'],
  ['=B2/SUM(B2:B9)', {}, 'single'],
  ['=B2/SUM($B$2:$B$9)', {}, 'fillDown'],
  ['=B*C', { target: 'numbers' }, 'fillDown'],
  ['=UNIQUE(A2:A9)', {}, 'spill'],
  ['=UNIQUE(A2:A9)', { excelVersion: '2019' }, 'fillDown'],
])('%s with %j has the placement %s', (description, options, expectedKind) => {
  expect(readDescription(description, options).placementKind).toBe(expectedKind);
});
