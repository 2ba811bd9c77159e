import type { Diagnostic } from '../diagnostic.ts';
import { getNumberValue } from '../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import { isCondition, isPredicate } from './conditions.ts';
import type { RuleContext } from './ruleContext.ts';
import { isMultiValue } from './shape.ts';

/** In an array, TRUE is not 1: a total ignores it, and a lookup of one never finds the other. */
export function checkBooleanArrays(context: RuleContext): Diagnostic[] {
  // SUMPRODUCT converts booleans in Sheets. Numbers' behaviour is unconfirmed.
  const totals = context.target === 'excel' ? ['SUM', 'SUMPRODUCT'] : ['SUM'];
  const summedConditions = (context.target === 'numbers' ? [] : context.findCalls(...totals))
    .flatMap((call) => call.args)
    .filter(
      (node) => isMultiValue(context.getShape(node)) && isPredicate(context.resolveValue(node)),
    )
    .map((condition) =>
      context.createDiagnostic(condition, {
        code: 'boolean_as_number',
        severity: 'hazard',
        message: 'TRUE and FALSE in an array count as 0 here; convert them with --( )',
      }),
    );

  const lookups = context.findCalls('MATCH', 'XLOOKUP', 'XMATCH');
  return [...summedConditions, ...lookups.flatMap((call) => checkLookup(call, context) ?? [])];
}

function checkLookup(call: CallNode, context: RuleContext): Diagnostic | null {
  const [key, keys] = call.args.map(context.resolveValue);
  if (!key || !keys) return null;

  const expectedKey = getExpectedKey(key, keys);
  if (expectedKey === null) return null;
  return context.createDiagnostic(call, {
    code: 'lookup_key_type',
    severity: 'hazard',
    message: `one condition gives TRUE and a product of conditions gives 1; look for ${expectedKey}`,
    parameters: { expectedKey },
  });
}

/** Returns the key that `keys` can hold if `key` has the other type; otherwise null. */
function getExpectedKey(key: FormulaNode, keys: FormulaNode): string | null {
  if (isPredicate(keys)) return getNumberValue(key) === 1 ? 'TRUE' : null;
  return key.type === 'boolean' && key.value && isCondition(keys) ? '1' : null;
}
