import type { Diagnostic } from '../diagnostic.ts';
import { isKnownFunction } from '../catalog/catalog.ts';
import { getFunctionArgument } from '../syntax/functionValues.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import { getDeclarations } from '../syntax/scopes.ts';
import type { RuleContext } from './ruleContext.ts';

/** A position that needs a function, and the number of values that the function receives. */
interface FunctionUse {
  node: FormulaNode;
  argumentCount: number | null;
}

const FUNCTION_RETURNING_CALLS = ['CHOOSE', 'HSTACK', 'IF', 'IFS', 'LET', 'SWITCH', 'VSTACK'];
const CALLBACK_ARGUMENT_COUNTS = new Map([
  ['BYCOL', 1],
  ['BYROW', 1],
  ['MAKEARRAY', 2],
  ['REDUCE', 2],
  ['SCAN', 2],
]);

export function checkLambdaUses(context: RuleContext): Diagnostic[] {
  const { tree } = context;
  if (isLambda(tree)) {
    const message = 'a LAMBDA that is never called is an error in a cell';
    return [context.createDiagnostic(tree, { code: 'lambda_not_called', message })];
  }
  return context.nodes.flatMap(getFunctionUses).flatMap((use) => checkUse(use, context) ?? []);
}

function getFunctionUses(node: FormulaNode): FunctionUse[] {
  if (node.type === 'invocation') return [{ node: node.callee, argumentCount: node.args.length }];
  if (node.type !== 'call') return [];

  const callback = node.name === 'LAMBDA.APPLY' ? node.args[0] : getFunctionArgument(node);
  const receivesOtherArguments = node.name === 'MAP' || node.name === 'LAMBDA.APPLY';
  const argumentCount = receivesOtherArguments
    ? node.args.length - 1
    : (CALLBACK_ARGUMENT_COUNTS.get(node.name) ?? null);
  return callback ? [{ node: callback, argumentCount }] : [];
}

function checkUse({ node, argumentCount }: FunctionUse, context: RuleContext): Diagnostic | null {
  const value = context.resolveValue(node);
  if (!isLambda(value)) {
    if (mayBeFunction(value, context)) return null;
    const message = 'a LAMBDA is expected here, such as LAMBDA(values,SUM(values))';
    return context.createDiagnostic(node, { code: 'lambda_expected', message });
  }

  const parameters = getDeclarations(value);
  const requiredCount = parameters.filter(
    (parameter) => parameter.type !== 'tableReference',
  ).length;
  if (argumentCount === null) return null;
  if (requiredCount <= argumentCount && argumentCount <= parameters.length) return null;
  return context.createDiagnostic(node, {
    code: 'lambda_parameter_count',
    message: `this LAMBDA has ${parameters.length} parameters and receives ${argumentCount} values`,
  });
}

function isLambda(node: FormulaNode): node is CallNode & { name: 'LAMBDA' } {
  return node.type === 'call' && node.name === 'LAMBDA';
}

function mayBeFunction(node: FormulaNode, context: RuleContext): boolean {
  if (node.type === 'call') return FUNCTION_RETURNING_CALLS.includes(node.name);
  if (node.type !== 'name') return node.type === 'invocation';

  // Passing a built-in function by name is confirmed only for Excel.
  const isBuiltIn = isKnownFunction(node.name) && !context.variables.has(node);
  if (!isBuiltIn || context.target === 'excel') return true;
  return context.target === 'numbers' && context.origin === 'pasted';
}
