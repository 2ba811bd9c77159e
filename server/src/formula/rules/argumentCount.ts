import { getSignature } from '../catalog/catalog.ts';
import type { Diagnostic } from '../diagnostic.ts';
import type { CallNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

const EXCEL_MAX_ARGUMENT_COUNT = 255;

export function checkArgumentCounts(context: RuleContext): Diagnostic[] {
  return context.calls.flatMap((call) => checkCall(call, context) ?? []);
}

function checkCall(call: CallNode, context: RuleContext): Diagnostic | null {
  const signature = getSignature(call.name, context.target);
  if (!signature) return null;

  const { minArgs, argStep } = signature;
  const variadicLimit = context.target === 'excel' ? EXCEL_MAX_ARGUMENT_COUNT : Infinity;
  const maxArgs = signature.maxArgs ?? variadicLimit;
  const argumentCount = call.args.length;

  if (argumentCount < minArgs) {
    return context.createDiagnostic(call, {
      code: 'too_few_arguments',
      message: `${call.name} takes at least ${minArgs} arguments, not ${argumentCount}`,
      parameters: { minCount: String(minArgs) },
    });
  }
  if (argumentCount > maxArgs) {
    return context.createDiagnostic(call, {
      code: 'too_many_arguments',
      message: `${call.name} takes at most ${maxArgs} arguments, not ${argumentCount}`,
      parameters: { maxCount: String(maxArgs) },
    });
  }
  if ((argumentCount - minArgs) % argStep !== 0) {
    return context.createDiagnostic(call, {
      code: 'unpaired_argument',
      message: `${call.name} takes ${minArgs} arguments and then pairs, not ${argumentCount}`,
    });
  }
  return null;
}
