import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../src/formula/notation.ts';
import diagnosticTexts from '../../src/i18n/diagnostics.generated.json' with { type: 'json' };

async function readJson(relativePath) {
  return JSON.parse(await readFile(new URL(relativePath, import.meta.url), 'utf8'));
}

/** Replaces each text with the sorted names of its parameters. */
function toParameterTree(resource) {
  if (typeof resource === 'string') return (resource.match(/\{\{\w+\}\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, toParameterTree(value)]),
  );
}

test.each(LANGUAGES.slice(1))('%s has the keys and parameters of English', async (language) => {
  const english = await readJson('../../src/i18n/locales/en.json');
  const translation = await readJson(`../../src/i18n/locales/${language}.json`);
  expect(toParameterTree(translation)).toEqual(toParameterTree(english));
});

test.each(LANGUAGES)("%s warnings match the app's: npm run diagnostics", async (language) => {
  const appTexts = await readJson(`../../../src/i18n/${language}/diagnostics.json`);
  expect(diagnosticTexts[language]).toEqual(appTexts);
});
