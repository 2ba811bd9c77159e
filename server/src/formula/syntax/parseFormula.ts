import { readFileSync } from 'node:fs';
import peggy from 'peggy';
import type { Diagnostic } from '../diagnostic.ts';
import { MAX_FORMULA_LENGTH, type Target } from '../dialect.ts';
import { DEFAULT_NOTATION, type Notation } from '../notation.ts';
import type { FormulaNode } from './nodes.ts';
import { ParseError } from './ParseError.ts';
import { getPunctuation } from './punctuation.ts';
import { resolveNames } from './resolveNames.ts';
import { TreeBuilder } from './TreeBuilder.ts';

export type ParseResult = { tree: FormulaNode } | { diagnostic: Diagnostic };

const parser = peggy.generate(readFileSync(new URL('formula.peggy', import.meta.url), 'utf8'));

/**
 * Reads the union of the three dialects, so that a rule can name a foreign construct; `target`
 * decides only what is ambiguous, such as a bare `B`. The leading "=" is optional.
 */
export function parseFormula(
  text: string,
  target: Target,
  notation: Notation = DEFAULT_NOTATION,
): ParseResult {
  if (text.length > MAX_FORMULA_LENGTH) return { diagnostic: createLengthDiagnostic(text.length) };

  const punctuation = getPunctuation(target, notation);
  try {
    const tree = parser.parse(text, { builder: new TreeBuilder(text, target, punctuation) });
    return { tree: resolveNames(tree, { target, language: punctuation.language }) };
  } catch (error) {
    if (error instanceof ParseError) return { diagnostic: error.diagnostic };
    throw error;
  }
}

/** For a stored or constant formula. The error omits the formula, since errors are logged. */
export function parseValidFormula(text: string, target: Target): FormulaNode {
  const result = parseFormula(text, target);
  if ('tree' in result) return result.tree;
  throw new Error(`Formula for target "${target}" is invalid: ${result.diagnostic.code}`);
}

function createLengthDiagnostic(length: number): Diagnostic {
  return {
    code: 'formula_too_long',
    severity: 'error',
    message: `The formula has ${length} characters; the maximum is ${MAX_FORMULA_LENGTH}`,
    parameters: { maxLength: String(MAX_FORMULA_LENGTH) },
  };
}
