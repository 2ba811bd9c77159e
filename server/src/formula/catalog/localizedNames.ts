import { LANGUAGES, type Language } from '../notation.ts';
import type { TableSpecifier } from '../syntax/nodes.ts';
import functionNameTable from './excelFunctionNames.json' with { type: 'json' };

/** A row holds the German, Spanish, French and Polish name, in this order; null is unknown. */
type NameTable = Record<string, (string | null)[]>;

const ERROR_NAMES: NameTable = {
  '#N/A': ['#NV', '#N/D', '#N/A', '#N/D'],
  '#REF!': ['#BEZUG!', '#¡REF!', '#REF!', '#ADR!'],
  '#DIV/0!': ['#DIV/0!', '#¡DIV/0!', '#DIV/0!', '#DZIEL/0!'],
  '#VALUE!': ['#WERT!', '#¡VALOR!', '#VALEUR!', '#ARG!'],
  '#NAME?': ['#NAME?', '#¿NOMBRE?', '#NOM?', '#NAZWA?'],
  '#NUM!': ['#ZAHL!', '#¡NUM!', '#NOMBRE!', '#LICZBA!'],
  '#NULL!': ['#NULL!', '#¡NULO!', '#NUL!', '#ZERO!'],
  '#SPILL!': [null, null, null, null],
  '#CALC!': [null, null, null, null],
  '#ERROR!': [null, null, null, null],
};

export const TABLE_SPECIFIER_NAMES: Record<TableSpecifier, string> = {
  all: '#All',
  data: '#Data',
  headers: '#Headers',
  totals: '#Totals',
  thisRow: '#This Row',
};

const SPECIFIER_NAMES: NameTable = {
  '#All': ['#Alle', '#Todo', '#Tout', '#Wszystko'],
  '#Data': ['#Daten', '#Datos', '#Données', '#Dane'],
  '#Headers': ['#Kopfzeilen', '#Encabezados', '#En-têtes', '#Nagłówki'],
  '#Totals': ['#Ergebnisse', '#Totales', '#Totaux', '#Sumy'],
  '#This Row': ['#Diese Zeile', '#Esta fila', '#Cette ligne', '#Ten wiersz'],
};

const NAME_ROWS = new Map(
  Object.entries<(string | null)[]>({ ...functionNameTable, ...ERROR_NAMES, ...SPECIFIER_NAMES }),
);

const ENGLISH_NAMES = new Map(LANGUAGES.map((language) => [language, indexNames(language)]));

function indexNames(language: Language): Map<string, string> {
  const englishNames = new Map<string, string>();
  for (const name of NAME_ROWS.keys()) englishNames.set(name.toUpperCase(), name);
  // A localized name replaces an equal English one: the French TRIM is MIRR.
  for (const name of NAME_ROWS.keys()) {
    const localizedName = getLocalizedName(name, language);
    if (localizedName) englishNames.set(localizedName.toUpperCase(), name);
  }
  return englishNames;
}

/** Localizes a function, boolean, error literal or table specifier; null if the name is unknown. */
export function getLocalizedName(englishName: string, language: Language): string | null {
  if (language === 'en') return englishName;
  return NAME_ROWS.get(englishName)?.[LANGUAGES.indexOf(language) - 1] ?? null;
}

/** The inverse of `getLocalizedName`, in any case. It also accepts an English `name`. */
export function getEnglishName(name: string, language: Language): string | null {
  return ENGLISH_NAMES.get(language)?.get(name.toUpperCase()) ?? null;
}
