import type { Diagnostic } from '../../formula/diagnostic.ts';
import type { Dialect } from '../../formula/dialect.ts';
import { DEFAULT_NOTATION, LANGUAGES, type Notation } from '../../formula/notation.ts';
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
}

const PUNCTUATIONS = [
  { separator: 'semicolon', decimalMark: 'comma' },
  { separator: 'semicolon', decimalMark: 'point' },
  { separator: 'comma', decimalMark: 'point' },
] as const;

const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The user's own notation comes first, then English, then the user's language. */
export function listNotations({ notation, language }: GenerationRequest): Notation[] {
  const languages = new Set([notation.functionLanguage, 'en' as const, language, ...LANGUAGES]);
  const otherNotations = [...languages].flatMap((functionLanguage) =>
    PUNCTUATIONS.map((punctuation) => ({ ...punctuation, functionLanguage })),
  );
  return [notation, DEFAULT_NOTATION, ...otherNotations];
}

/** Returns the numbers that are written with a decimal mark, as the user typed them. */
export function listDecimalNumbers({ text, tree }: Pick<Reading, 'text' | 'tree'>): string[] {
  return findNodes(tree, 'number')
    .map(({ sourceRange }) => text.slice(sourceRange?.start, sourceRange?.end))
    .filter((numberText) => /[.,]/.test(numberText));
}

/** `=A2*1,000` is a thousand to a user of decimal points, unless a separator says otherwise. */
function mayBeDigitGrouping(reading: Omit<Reading, 'errors'>, userNotation: Notation): boolean {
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
  const notations = listNotations(request);

  return spellings.flatMap((text) =>
    notations.flatMap((notation) => {
      // The parser knows Excel's localized names only, which the other programs largely share.
      const grammarTarget = notation.functionLanguage === 'en' ? dialect.target : 'excel';
      const result = parseFormula(text, grammarTarget, notation);
      if ('diagnostic' in result || isProse(result.tree, grammarTarget, columns)) return [];

      const reading = { text, dialect, notation, tree: result.tree };
      if (mayBeDigitGrouping(reading, request.notation)) return [];
      const diagnostics = checkFormula(result.tree, { dialect, origin: 'pasted', description });
      return [{ ...reading, errors: diagnostics.filter(({ severity }) => severity === 'error') }];
    }),
  );
}

export function isValidReading({ errors }: Reading): boolean {
  return errors.length === 0;
}
