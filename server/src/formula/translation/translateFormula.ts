import type { Diagnostic } from '../diagnostic.ts';
import {
  CANONICAL_DIALECT,
  MAX_FORMULA_LENGTH,
  TARGET_NAMES,
  type Dialect,
  type Target,
} from '../dialect.ts';
import { isSpilling } from '../rules/arrayEvaluation.ts';
import { checkFormula } from '../rules/checkFormula.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { printExpression, printFormula } from '../syntax/printFormula.ts';
import { mapTree } from '../syntax/traverse.ts';
import { joinChain } from './engine/operands.ts';
import { TranslationError } from './engine/TranslationError.ts';
import { translateToNumbers } from './numbers/fromCanonical.ts';
import { translateFromNumbers } from './numbers/toCanonical.ts';
import { translateToExcel } from './olderExcel/fromCanonical.ts';
import { findGridSizeDependentCall } from './common/gridSize.ts';
import { translateToSheets } from './sheets/fromCanonical.ts';
import { translateFromSheets } from './sheets/toCanonical.ts';

export type TranslationResult =
  | {
      tree: FormulaNode;
      /** True if a formula to fill down replaces one that spills. */
      isFillDown?: boolean;
    }
  | { diagnostic: Diagnostic };

const TRANSLATORS_FROM_CANONICAL = {
  excel: translateToExcel,
  sheets: translateToSheets,
  numbers: translateToNumbers,
};

const TRANSLATORS_TO_CANONICAL = { sheets: translateFromSheets, numbers: translateFromNumbers };

function describeFailure(
  { reason, node }: Pick<TranslationError, 'reason' | 'node'>,
  target: Target,
): Diagnostic {
  const program = TARGET_NAMES[target];
  if (reason === 'too_long') {
    return {
      code: 'formula_too_long',
      severity: 'error',
      message: `The translation for ${program} exceeds ${MAX_FORMULA_LENGTH} characters`,
      parameters: { maxLength: String(MAX_FORMULA_LENGTH) },
    };
  }
  const text = printExpression(node, 'excel');
  return {
    code: node.type === 'call' ? 'untranslatable_function' : 'untranslatable_syntax',
    severity: 'error',
    message: `${text} has no form with equal meaning in ${program}`,
    parameters: node.type === 'call' ? { functionName: node.name, program } : { text, program },
    sourceRange: node.sourceRange,
  };
}

/** A rewrite that yields a concatenation inside another would be printed in parentheses. */
function flattenConcatenation(node: FormulaNode): FormulaNode {
  return node.type === 'binary' && node.operator === '&' ? joinChain([node], '&') : node;
}

/** What no rewrite covers stays in the tree, and the rules of `dialect` name it. */
function runTranslation(translate: () => FormulaNode, dialect: Dialect): TranslationResult {
  try {
    const tree = mapTree(translate(), flattenConcatenation);
    const description = printFormula(tree, dialect.target);
    if (description.length > MAX_FORMULA_LENGTH) throw new TranslationError('too_long', tree);

    const diagnostics = checkFormula(tree, { dialect, origin: 'pasted', description });
    const diagnostic = diagnostics.find(({ severity }) => severity === 'error');
    return diagnostic ? { diagnostic } : { tree };
  } catch (error) {
    if (!(error instanceof TranslationError)) throw error;
    return { diagnostic: describeFailure(error, dialect.target) };
  }
}

/** Rewrites an Excel 365 formula for `dialect`. Functions that only `dialect` has pass through. */
export function translateFromCanonical(tree: FormulaNode, dialect: Dialect): TranslationResult {
  const translate = TRANSLATORS_FROM_CANONICAL[dialect.target];
  const result = runTranslation(() => translate(tree, dialect), dialect);
  if ('diagnostic' in result) return result;

  const losesSpill = isSpilling(tree, 'excel') && !isSpilling(result.tree, dialect.target);
  return losesSpill && dialect.target !== 'sheets' ? { ...result, isFillDown: true } : result;
}

/** Rewrites a formula of `target` so that Excel 365 computes the same values. */
export function translateToCanonical(tree: FormulaNode, target: Target): TranslationResult {
  if (target === 'excel') return { tree };
  return runTranslation(() => TRANSLATORS_TO_CANONICAL[target](tree), CANONICAL_DIALECT);
}

/** Rewrites a formula that was written in `source`. A diagnostic names `destination` as its program. */
export function translateFormula(
  tree: FormulaNode,
  source: Target,
  destination: Dialect,
): TranslationResult {
  const canonical = translateToCanonical(tree, source);
  if ('diagnostic' in canonical) {
    const parameters = {
      ...canonical.diagnostic.parameters,
      program: TARGET_NAMES[destination.target],
    };
    return { diagnostic: { ...canonical.diagnostic, parameters } };
  }

  const dependentCall = source !== destination.target && findGridSizeDependentCall(canonical.tree);
  if (!dependentCall) return translateFromCanonical(canonical.tree, destination);
  return {
    diagnostic: describeFailure(
      { reason: 'untranslatable', node: dependentCall },
      destination.target,
    ),
  };
}
