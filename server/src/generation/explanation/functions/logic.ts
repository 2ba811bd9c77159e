import { isMultiValue } from '../../../formula/rules/shape.ts';
import { isOmitted } from '../../../formula/syntax/literals.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { getDeclarations } from '../../../formula/syntax/scopes.ts';
import { readFlag, splitPairs } from '../../../formula/translation/engine/operands.ts';
import { describeCondition } from '../describeCondition.ts';
import { describeValue } from '../describeValue.ts';
import {
  joinPhrases,
  type CallExplainer,
  type ExplanationTable,
  type StepContext,
} from '../phrases.ts';

function describeBranch(result: FormulaNode | undefined, context: StepContext): string {
  if (!result) return 'FALSE';
  if (!isOmitted(result)) return describeValue(result, context);
  return context.target === 'sheets' ? 'an empty cell' : '0';
}

const explainIf: CallExplainer = ({ args: [condition, whenTrue, whenFalse] }, context) => {
  const isElementwise = condition && isMultiValue(context.getShape(condition));
  const opening = `${isElementwise ? 'Wherever' : 'If'} ${describeCondition(condition, context)}`;
  return `${opening}, gives ${describeBranch(whenTrue, context)}; otherwise gives ${describeBranch(whenFalse, context)}.`;
};

const explainIfs: CallExplainer = ({ args }, context) => {
  const branches = splitPairs(args) ?? [];
  const isDefault = (condition: FormulaNode): boolean => readFlag(condition, false) === true;
  const clauses = branches.map(([condition, result]) =>
    isDefault(condition)
      ? `otherwise ${describeValue(result, context)}`
      : `${describeValue(result, context)} if ${describeCondition(condition, context)}`,
  );
  const hasDefault = branches.some(([condition]) => isDefault(condition));
  const ending = hasDefault ? '' : ' If none applies, it gives an error.';
  return `Gives the first result that applies: ${clauses.join('; ')}.${ending}`;
};

const explainSwitch: CallExplainer = ({ args: [value, ...cases] }, context) => {
  const defaultResult = cases.length % 2 === 1 ? cases.at(-1) : undefined;
  const clauses = (splitPairs(cases.slice(0, defaultResult && -1)) ?? []).map(
    ([key, result]) => `${describeValue(result, context)} for ${describeValue(key, context)}`,
  );
  const otherwise = defaultResult ? describeValue(defaultResult, context) : 'an error';
  return `Looks at ${describeValue(value, context)} and gives ${clauses.join(', ')}, and ${otherwise} for anything else.`;
};

function explainConditions(question: string): CallExplainer {
  return ({ args }, context) =>
    `Checks whether ${question}: ${args.map((condition) => describeCondition(condition, context)).join('; ')}.`;
}

const explainLet: CallExplainer = ({ args }, context) => {
  const definitions = (splitPairs(args.slice(0, -1)) ?? []).map(
    ([name, value]) =>
      `${name.type === 'name' ? name.name : ''} for ${describeValue(value, context)}`,
  );
  const noun = definitions.length === 1 ? 'name' : 'names';
  return `Uses the ${noun} ${joinPhrases(definitions)}, and gives ${describeValue(args.at(-1), context)}.`;
};

const explainLambda: CallExplainer = (call, context) => {
  const names = getDeclarations(call).flatMap((node) => (node.type === 'name' ? node.name : []));
  const inputs = names.length > 0 ? ` of ${joinPhrases(names)}` : '';
  return `Defines a custom function${inputs} that gives ${describeValue(call.args.at(-1), context)}.`;
};

export const LOGIC_EXPLANATIONS: ExplanationTable = {
  IF: explainIf,
  IFS: explainIfs,
  SWITCH: explainSwitch,
  CHOOSE: 'Uses {1} as a position to pick one of {2..}.',
  AND: explainConditions('all of these hold'),
  OR: explainConditions('at least one of these holds'),
  XOR: explainConditions('an odd number of these hold'),
  NOT: ({ args }, context) =>
    `Gives FALSE if ${describeCondition(args[0], context)}, and TRUE otherwise.`,
  IFERROR: 'Gives {1}, or {2|an empty cell} if that is an error.',
  IFNA: 'Gives {1}, or {2|an empty cell} if that is #N/A (not found). Other errors still show.',
  LET: explainLet,
  LAMBDA: explainLambda,
  'LAMBDA.APPLY': 'Runs a custom function[ with {2..}].',
  NA: 'Gives the #N/A error, which marks a missing value.',
  ISBLANK: 'Checks whether {1} has nothing in it.',
  ISNUMBER: 'Checks whether {1} is a number.',
  ISNUMBERORDATE: 'Checks whether {1} is a number or a date.',
  ISTEXT: 'Checks whether {1} is text.',
  ISNONTEXT: 'Checks whether {1} is anything other than text.',
  ISLOGICAL: 'Checks whether {1} is TRUE or FALSE.',
  ISDATE: 'Checks whether {1} is a date.',
  ISEMAIL: 'Checks whether {1} looks like an email address.',
  ISURL: 'Checks whether {1} looks like a web address.',
  ISFORMULA: 'Checks whether {1} contains a formula.',
  ISERROR: 'Checks whether {1} is an error.',
  ISERR: 'Checks whether {1} is an error other than #N/A.',
  ISNA: 'Checks whether {1} is #N/A (not found).',
  ISEVEN: 'Checks whether {1} is even.',
  ISODD: 'Checks whether {1} is odd.',
  ISBETWEEN: 'Checks whether {1} is between {2} and {3}.',
};
