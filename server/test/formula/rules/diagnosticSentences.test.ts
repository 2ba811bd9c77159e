import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DIAGNOSTIC_PARAMETERS } from '../../../src/formula/diagnostic.ts';
import { LANGUAGES } from '../../../src/formula/notation.ts';

function sortParameters(entries) {
  return Object.fromEntries(entries.map(([code, names]) => [code, [...new Set(names)].sort()]));
}

test.each(LANGUAGES)('the app has a %s sentence with the parameters of each code', (language) => {
  const url = new URL(`../../../../src/i18n/${language}/diagnostics.json`, import.meta.url);
  const sentences: Record<string, string> = JSON.parse(readFileSync(url, 'utf8'));
  const usedParameters = Object.entries(sentences).map(([code, sentence]) => [
    code,
    sentence.match(/(?<={{)\w+/g) ?? [],
  ]);
  expect(sortParameters(usedParameters)).toEqual(
    sortParameters(Object.entries(DIAGNOSTIC_PARAMETERS)),
  );
});
