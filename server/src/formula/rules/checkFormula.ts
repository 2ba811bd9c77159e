import { removeDuplicates, type Diagnostic } from '../diagnostic.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { checkArgumentCounts } from './argumentCount.ts';
import { checkCommandExecution } from './commandExecution.ts';
import { checkExternalAccess } from './externalAccess.ts';
import { checkForeignSyntax } from './foreignSyntax.ts';
import { checkLookupModes } from './lookupMode.ts';
import { checkReferenceBounds } from './referenceBounds.ts';
import { createRuleContext, type CheckOptions, type Rule } from './ruleContext.ts';
import { checkUnsupportedFunctions } from './unsupportedFunction.ts';

/** In the order in which the user should read their findings. */
const RULES: Rule[] = [
  checkCommandExecution,
  checkExternalAccess,
  checkUnsupportedFunctions,
  checkForeignSyntax,
  checkReferenceBounds,
  checkArgumentCounts,
  checkLookupModes,
];

/** Returns the errors and warnings of `tree` in `options.dialect`, without repetitions. */
export function checkFormula(tree: FormulaNode, options: CheckOptions): Diagnostic[] {
  const context = createRuleContext(tree, options);
  return removeDuplicates(RULES.flatMap((rule) => rule(context)));
}
