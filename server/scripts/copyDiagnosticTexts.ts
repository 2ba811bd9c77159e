import { readFile, writeFile } from 'node:fs/promises';
import { LANGUAGES } from '../src/formula/notation.ts';

// The shared-formula page shows warnings in the app's words, and the server builds without the app.
const textsByLanguage: Record<string, unknown> = {};
for (const language of LANGUAGES) {
  const sourceUrl = new URL(`../../src/i18n/${language}/diagnostics.json`, import.meta.url);
  textsByLanguage[language] = JSON.parse(await readFile(sourceUrl, 'utf8'));
}
const outputUrl = new URL('../src/i18n/diagnostics.generated.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(textsByLanguage, null, 2)}\n`);
