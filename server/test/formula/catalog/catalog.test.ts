import { expect, test } from 'vitest';
import { getSignature, isFunctionAvailable } from '../../../src/formula/catalog/catalog.ts';
import functionNames from '../../../src/formula/catalog/excelFunctionNames.json' with { type: 'json' };
import { getEnglishName, getLocalizedName } from '../../../src/formula/catalog/localizedNames.ts';
import { LANGUAGES } from '../../../src/formula/notation.ts';

test.each([
  ['ABS', 'numbers', { minArgs: 1, maxArgs: 1, argStep: 1, since: null }],
  ['FILTER', 'excel', { minArgs: 2, maxArgs: 3, argStep: 1, since: '2021' }],
  ['FILTER', 'sheets', { minArgs: 2, maxArgs: null, argStep: 1, since: null }],
  ['MAXIFS', 'excel', { minArgs: 3, maxArgs: null, argStep: 2, since: '2019' }],
  ['TEXT', 'numbers', null],
  ['constructor', 'excel', null],
])('gives the signature of %s in %s', (name, target, signature) => {
  expect(getSignature(name, target)).toEqual(signature);
});

test.each([
  ['IFS', 'excel', '2016', false],
  ['IFS', 'excel', '2019', true],
  ['REGEXTEST', 'excel', '2024', false],
  ['XLOOKUP', 'sheets', '2016', true],
  ['LET', 'numbers', '2016', true],
  ['XOR', 'numbers', '365', false],
])('%s in %s with Excel version %s is available: %s', (name, target, excelVersion, expected) => {
  expect(isFunctionAvailable(name, { target, excelVersion })).toBe(expected);
});

test.each(LANGUAGES)('every %s function name reads back as its function', (language) => {
  const misreadNames = Object.keys(functionNames).filter((name) => {
    const localizedName = getLocalizedName(name, language);
    return localizedName !== null && getEnglishName(localizedName, language) !== name;
  });
  expect(misreadNames).toEqual([]);
});
