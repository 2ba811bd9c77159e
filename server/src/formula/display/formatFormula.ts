import type { Target } from '../dialect.ts';
import { DEFAULT_NOTATION, type Notation } from '../notation.ts';
import type { FormulaNode, SourceRange } from '../syntax/nodes.ts';
import { parseValidFormula } from '../syntax/parseFormula.ts';
import { printTokens, type PrintedToken } from '../syntax/printTokens.ts';
import { findNotationWarnings } from './notationWarnings.ts';
import { assignColorIndexes } from './referenceColors.ts';
import type { DisplayFormula, DisplayToken } from './types.ts';

/** `storedFormula` is printer output in the default notation. */
export function formatFormula(
  storedFormula: string,
  target: Target,
  notation: Notation,
): DisplayFormula {
  const tree = parseValidFormula(storedFormula, target);
  const isDefault = notation.separator === 'comma' && notation.functionLanguage === 'en';
  const storedTokens = printTokens(tree, target, DEFAULT_NOTATION);
  const printedTokens = isDefault ? storedTokens : printTokens(tree, target, notation);
  const colorIndexes = assignColorIndexes(tree);

  return {
    formula: printedTokens.map((token) => token.text).join(''),
    tokens: printedTokens.map((token) => toDisplayToken(token, colorIndexes)),
    storedRanges: measureTokens(storedTokens),
    warnings: isDefault ? [] : findNotationWarnings(tree, target, notation),
  };
}

function toDisplayToken(
  { text, kind, node }: PrintedToken,
  colorIndexes: Map<FormulaNode, number>,
): DisplayToken {
  const colorIndex = node && colorIndexes.get(node);
  return colorIndex === undefined ? { text, kind } : { text, kind: 'reference', colorIndex };
}

function measureTokens(tokens: PrintedToken[]): SourceRange[] {
  let end = 0;
  return tokens.map(({ text }) => {
    const start = end;
    end += text.length;
    return { start, end };
  });
}
