import { isDeepStrictEqual } from 'node:util';
import { getEnglishName } from '../../formula/catalog/localizedNames.ts';
import type { Diagnostic } from '../../formula/diagnostic.ts';
import type { Dialect } from '../../formula/dialect.ts';
import {
  DEFAULT_NOTATION,
  LANGUAGES,
  type Language,
  type Notation,
} from '../../formula/notation.ts';
import { checkFormula } from '../../formula/rules/checkFormula.ts';
import type { FormulaNode } from '../../formula/syntax/nodes.ts';
import { parseFormula } from '../../formula/syntax/parseFormula.ts';
import { findNodes } from '../../formula/syntax/traverse.ts';
import type { GenerationRequest } from '../types.ts';
import { isProse } from './prose.ts';

/** One way to parse the pasted text. */
export interface Reading {
  text: string;
  dialect: Dialect;
  notation: Notation;
  tree: FormulaNode;
  errors: Diagnostic[];
  warnings: Diagnostic[];
}

const PUNCTUATIONS = [
  { separator: 'semicolon', decimalMark: 'comma' },
  { separator: 'semicolon', decimalMark: 'point' },
  { separator: 'comma', decimalMark: 'point' },
] as const;

const WORD_PATTERN = /#?[\p{L}¡¿][\p{L}\d._/]*[!?]?/gu;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function hasLocalizedName(text: string, language: Language): boolean {
  const words = text.match(WORD_PATTERN) ?? [];
  return words.some((word) => getEnglishName(word, language) !== getEnglishName(word, 'en'));
}

/** Returns the notations that `text` can be in: the user's own first, then the default one. */
export function listNotations(text: string, { notation, language }: GenerationRequest): Notation[] {
  const localizedLanguages = [notation.functionLanguage, language, ...LANGUAGES].filter(
    (candidate) => hasLocalizedName(text, candidate),
  );
  const otherNotations = ['en' as const, ...localizedLanguages].flatMap((functionLanguage) =>
    PUNCTUATIONS.map((punctuation) => ({ ...punctuation, functionLanguage })),
  );
  const isLocalized = localizedLanguages.includes(notation.functionLanguage);
  const userNotation = isLocalized ? notation : { ...notation, functionLanguage: 'en' as const };

  return [userNotation, DEFAULT_NOTATION, ...otherNotations].filter(
    (candidate, index, all) =>
      all.findIndex((other) => isDeepStrictEqual(other, candidate)) === index,
  );
}

/** Returns the numbers that are written with a decimal mark, as the user typed them. */
export function listDecimalNumbers({ text, tree }: Pick<Reading, 'text' | 'tree'>): string[] {
  return findNodes(tree, 'number')
    .map(({ sourceRange }) => text.slice(sourceRange?.start, sourceRange?.end))
    .filter((numberText) => /[.,]/.test(numberText));
}

/** `=A2*1,000` is a thousand to a user of decimal points, unless a separator says otherwise. */
function mayBeDigitGrouping(
  reading: Omit<Reading, 'errors' | 'warnings'>,
  userNotation: Notation,
): boolean {
  const { notation, tree } = reading;
  if (notation.decimalMark === userNotation.decimalMark) return false;

  const hasSeparator = findNodes(tree, 'call').some((call) => call.args.length > 1);
  if (hasSeparator && notation.separator !== userNotation.separator) return false;
  return listDecimalNumbers(reading).some((numberText) => GROUPED_NUMBER_PATTERN.test(numberText));
}

/** Returns the readings of `spellings` as a formula of `dialect`, most likely first. */
export function listReadings(
  spellings: string[],
  dialect: Dialect,
  request: GenerationRequest,
): Reading[] {
  const { description, columns } = request;

  return spellings.flatMap((text) =>
    listNotations(text, request).flatMap((notation) => {
      // The parser knows Excel's localized names only, which the other programs largely share.
      const grammarTarget = notation.functionLanguage === 'en' ? dialect.target : 'excel';
      const result = parseFormula(text, grammarTarget, notation);
      if ('diagnostic' in result || isProse(result.tree, grammarTarget, columns)) return [];

      const reading = { text, dialect, notation, tree: result.tree };
      if (mayBeDigitGrouping(reading, request.notation)) return [];
      const diagnostics = checkFormula(result.tree, { dialect, origin: 'pasted', description });
      const errors = diagnostics.filter(({ severity }) => severity === 'error');
      const warnings = diagnostics.filter(({ severity }) => severity === 'warning');
      return [{ ...reading, errors, warnings }];
    }),
  );
}

export function isValidReading({ errors }: Reading): boolean {
  return errors.length === 0;
}
