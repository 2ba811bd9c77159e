import type { Diagnostic } from '../../formula/diagnostic.ts';
import { parseFormula } from '../../formula/syntax/parseFormula.ts';
import type { GenerationRequest } from '../types.ts';
import { listNotations, listReadings } from './readings.ts';

/** An "=" that starts a word and is followed by a call or by a cell and an operator. */
const EMBEDDED_FORMULA_PATTERN =
  /(?<=^|[\s:`"'(])=\s?(?=[-(]*(?:[\p{L}.\d]{2,}\(|\$?[a-z]{1,3}\$?\d+\s?[-+*/^&<>=]))/iu;
/** A leading "=" that is not followed by a word on its own, as it is in "=sum of column B". */
const LEADING_FORMULA_PATTERN = /^=(?!\s*\p{L}+( |$))/u;
const TOKEN_PATTERN = /"(?:[^"]|"")*"|'[^']*'|[^]/gu;

function findFewestErrors(text: string, request: GenerationRequest): Diagnostic[] | null {
  const errorLists = listReadings([text], request.dialect, request).map(({ errors }) => errors);
  return errorLists.toSorted((first, second) => first.length - second.length)[0] ?? null;
}

/** The notation in which the parser gets furthest is the one that the text is written in. */
function findSyntaxErrors(text: string, request: GenerationRequest): Diagnostic[] {
  const results = listNotations(text, request).map((notation) =>
    parseFormula(text, request.dialect.target, notation),
  );
  const getOffset = ({ sourceRange }: Diagnostic): number => sourceRange?.start ?? text.length;
  return results
    .flatMap((result) => ('diagnostic' in result ? result.diagnostic : []))
    .sort((first, second) => getOffset(second) - getOffset(first))
    .slice(0, 1);
}

/** Cuts `text` where a word or a sentence mark follows a complete expression. */
function removeTrailingRequest(text: string): string {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    if (token === '(') depth += 1;
    if (token === ')') depth -= 1;

    const endsOperand = /[\p{L}\d)"%\]]/u.test(text.charAt(index - 1));
    const startsRequest = /^(?:[`?]|[,.;:]? +(?:- )?[\p{L}\d])/u.test(text.slice(index));
    if (depth === 0 && endsOperand && startsRequest) return text.slice(0, index);
  }
  return text;
}

/** Returns the errors of the formula in `text`, or null if `text` contains no formula. */
export function diagnoseFormula(text: string, request: GenerationRequest): Diagnostic[] | null {
  const wholeTextErrors = text.startsWith('=') ? findFewestErrors(text, request) : null;
  if (wholeTextErrors) return wholeTextErrors;

  const start = LEADING_FORMULA_PATTERN.test(text) ? 0 : text.search(EMBEDDED_FORMULA_PATTERN);
  if (start < 0) return null;

  const formula = removeTrailingRequest(text.slice(start));
  const errors = findFewestErrors(formula, request);
  if (errors) return errors;
  const isParsable = 'tree' in parseFormula(formula, request.dialect.target, request.notation);
  return isParsable ? [] : findSyntaxErrors(formula, request);
}
