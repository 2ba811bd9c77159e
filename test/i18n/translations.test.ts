import openApi from '../../server/openapi.json';
import { i18n } from '../../src/i18n/i18n';
import { LANGUAGES } from '../../src/i18n/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language: string) {
  return new Map(flattenTexts(i18n.getResourceBundle(language, 'translation')));
}

/** `count` is left out, because a singular form may spell its number as a word. */
function listParameters(text = '') {
  const parameters = new Set(text.match(/{{\w+/g));
  return [...parameters].filter((parameter) => parameter !== '{{count').sort();
}

const englishTexts = getTexts('en');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);

  test('has exactly the English keys, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has no empty text, and the English parameters in each', () => {
    const faultyTexts = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return !text.trim() || String(listParameters(text)) !== String(listParameters(englishText));
    });

    expect(faultyTexts).toEqual([]);
  });
});

test.each([
  ['errors', 'ApiError'],
  ['diagnostics', 'Diagnostic'],
  ['notes', 'Note'],
] as const)('%s.json has a text for every %s code of the API', (fileName, schemaName) => {
  const codes = openApi.components.schemas[schemaName].properties.code.enum;

  expect(codes.filter((code) => !englishTexts.has(`${fileName}.${code}`))).toEqual([]);
});

test('the tests run on the polyfill, not on a built-in Intl.PluralRules', () => {
  expect(String(Intl.PluralRules)).not.toContain('[native code]');
});

test.each([
  [1, 'Została dziś 1 konwersja'],
  [2, 'Zostały dziś 2 konwersje'],
  [5, 'Zostało dziś 5 konwersji'],
  [22, 'Zostały dziś 22 konwersje'],
])('the Polish counter for %d reads "%s"', (count, expectedText) => {
  expect(i18n.t('convert.remaining', { lng: 'pl', count })).toBe(expectedText);
});
