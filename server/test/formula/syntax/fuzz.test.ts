import fc from 'fast-check';
import { expect, test } from 'vitest';
import signatures from '../../../src/formula/catalog/signatures.json' with { type: 'json' };
import { DIAGNOSTIC_CODES, type Diagnostic } from '../../../src/formula/diagnostic.ts';
import { TARGETS } from '../../../src/formula/dialect.ts';
import { formatFormula } from '../../../src/formula/display/formatFormula.ts';
import { DEFAULT_NOTATION } from '../../../src/formula/notation.ts';
import { checkFormula } from '../../../src/formula/rules/checkFormula.ts';
import { getRequirements } from '../../../src/formula/rules/requirements.ts';
import { parseFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { printFormula } from '../../../src/formula/syntax/printFormula.ts';
import { GERMAN } from './notations.ts';

// Exponential backtracking would exceed the test timeout on the 2,000-character inputs.

const FRAGMENTS = [
  ...'(){}[]"\'!:;,.$#@%^&*+-=<>\\| \n\0×é😀\ud800',
  ...['A1', 'B', 'x', '2', '1e', '::', 'SUM(', 'LET(', 'LAMBDA(', 'TRUE', '#N/A', '#All', 'Q1'],
  ...['Data!', 'Table 1', '"a"', "'a b'", 'A1:B2', '_xlfn.', 'T[a]'],
];
const ARGUMENTS = [
  '',
  'A1',
  'A:A',
  'A2:C9',
  'B1:D1',
  '0',
  '-1',
  '"x"',
  'total',
  '{1,2}',
  'A2:A9>1',
];

/** Runs everything that a conversion runs on a formula, and returns its diagnostics. */
function processFormula(text, target, notation = DEFAULT_NOTATION): Diagnostic[] {
  const result = parseFormula(text, target, notation);
  if ('diagnostic' in result) return [result.diagnostic];

  const storedFormula = printFormula(result.tree, target);
  const stored = parseFormula(storedFormula, target);
  if ('diagnostic' in stored) {
    // The printer can add parentheses and quotes, but never makes a formula unreadable.
    expect(['formula_too_long', 'nesting_too_deep'], text).toContain(stored.diagnostic.code);
    return [stored.diagnostic];
  }

  expect(formatFormula(storedFormula, target, DEFAULT_NOTATION).formula, text).toBe(storedFormula);
  const dialect = { target, excelVersion: '365' };
  getRequirements(result.tree, dialect);
  return checkFormula(result.tree, { dialect, origin: 'pasted', description: text });
}

function expectKnownCodes(diagnostics: Diagnostic[]) {
  expect(diagnostics.filter(({ code }) => !DIAGNOSTIC_CODES.includes(code))).toEqual([]);
}

test.each(TARGETS)('%s survives random fragments', (target) => {
  const text = fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 8 })
    .map((parts) => `=${parts.join('')}`);
  fc.assert(
    fc.property(text, fc.constantFrom(DEFAULT_NOTATION, GERMAN), (formula, notation) =>
      expectKnownCodes(processFormula(formula, target, notation)),
    ),
    { seed: 3, numRuns: 3000 },
  );
});

test.each(TARGETS)('%s survives every function with random arguments', (target) => {
  const argumentLists = fc.array(fc.constantFrom(...ARGUMENTS), { maxLength: 5 });
  for (const [index, name] of Object.keys(signatures).entries()) {
    for (const args of fc.sample(argumentLists, { seed: index, numRuns: 2 })) {
      expectKnownCodes(processFormula(`=${name}(${args.join(',')})`, target));
    }
  }
});

test.each([
  ['calls', 'ABS(', ')'],
  ['parentheses', '(', ')'],
  ['arrays', '{', '}'],
  ['signs', '-(', ')'],
])('accepts 64 levels of %s and refuses 65', (_name, open, close) => {
  const createFormula = (depth) => `=${open.repeat(depth)}1${close.repeat(depth)}`;
  expect(parseFormula(createFormula(64), 'sheets')).toHaveProperty('tree');
  expect(parseFormula(createFormula(65), 'sheets')).toHaveProperty(
    'diagnostic.code',
    'nesting_too_deep',
  );
});

test('refuses more than 2,000 characters', () => {
  expect(parseFormula(`=${'1+'.repeat(1000)}1`, 'excel')).toHaveProperty(
    'diagnostic.code',
    'formula_too_long',
  );
});

test.each([
  ...[
    '1+',
    '1^',
    '1=',
    'A1&',
    'a:',
    'A1 ',
    'a ',
    '-',
    '--------1+',
    '(',
    'F (',
    'A1 (',
    '{',
    'T[',
    "'",
    '"',
    'a.',
  ],
  ...['SUM(1),', 'IF(A:A>1,1,', 'a::', '1%', 'A:A*'],
])('survives 2,000 characters of %j', (unit) => {
  const text = `=${unit.repeat(Math.floor(1998 / unit.length))}1`;
  for (const target of TARGETS) expectKnownCodes(processFormula(text, target));
});

test('survives variables that each use the previous one twice', () => {
  const pairs = Array.from({ length: 80 }, (_, index) => `v_${index + 1},v_${index}&v_${index}`);
  const text = `=LET(v_0,A2:A9,${pairs.join(',')},QUERY(FILTER(v_80,v_80),v_80,1))`;
  for (const target of TARGETS) expectKnownCodes(processFormula(text, target));
});

test.each(['(', 'sum(', 'not ', 'A+', "'"])(
  'survives a query of 2,000 characters of %j',
  (unit) => {
    const text = `=QUERY(A:B,"where ${unit.repeat(Math.floor(1970 / unit.length))}",1)`;
    expectKnownCodes(processFormula(text, 'sheets'));
  },
);

test.each(['[[:a:]', '[', '\\Q', '[\\]'])(
  'survives a pattern of 2,000 characters of %j',
  (unit) => {
    const text = `=REGEXMATCH(A2,"${unit.repeat(Math.floor(1970 / unit.length))}")`;
    expectKnownCodes(processFormula(text, 'sheets'));
  },
);
