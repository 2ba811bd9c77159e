import { getSignature, isFunctionAvailable, isKnownFunction } from '../catalog/catalog.ts';
import type { Diagnostic } from '../diagnostic.ts';
import { TARGET_NAMES } from '../dialect.ts';
import { getFunctionValues } from '../syntax/functionValues.ts';
import type { CallNode, NameNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

export function checkUnsupportedFunctions(context: RuleContext): Diagnostic[] {
  const functionValues = context.calls
    .flatMap(getFunctionValues)
    .filter((value) => isKnownFunction(value.name) && !context.variables.has(value));

  return [...context.calls, ...functionValues]
    .filter((node) => !isFunctionAvailable(node.name, context.dialect))
    .map((node) => describeFunction(node, context));
}

function describeFunction(node: CallNode | NameNode, context: RuleContext): Diagnostic {
  const { name: functionName } = node;
  const program = TARGET_NAMES[context.target];
  const version = getSignature(functionName, context.target)?.since;

  if (version) {
    return context.createDiagnostic(node, {
      code: 'function_too_new',
      message: `${functionName} needs ${program} ${version}, which the user may not have`,
      parameters: { version },
    });
  }
  return context.createDiagnostic(node, {
    code: isKnownFunction(functionName) ? 'unsupported_function' : 'unknown_function',
    message: `${program} has no function ${functionName}`,
  });
}
