import { chain, choice } from '../parser/combinators.ts';
import { wrapped } from '../parser/pattern.ts';
import { brackets } from './brackets.ts';
import { conditionals } from './conditionals.ts';
import { fallbacks } from './fallbacks.ts';
import { extremeLookups } from './extremeLookups.ts';
import { gridLookups } from './gridLookups.ts';
import { positions } from './positions.ts';
import { tierLookups } from './tierLookups.ts';
import { statistics } from './statistics.ts';
import { lookups } from './lookups.ts';
import { aggregates } from './aggregates.ts';
import { arithmetic, expression } from './arithmetic.ts';
import { arrays } from './arrays/index.ts';
import { coreComplements } from './complements.ts';
import { conditionRules } from './conditions.ts';
import { counts } from './counts.ts';
import { dateCalculations } from './dateCalculations/index.ts';
import { declarations } from './declarations.ts';
import { math } from './math/index.ts';
import { modifiers } from './modifiers.ts';
import {
  calculation,
  type Category,
  complement,
  condition,
  operand,
  remark,
  request,
  rowFilter,
  step,
  value,
} from './nonterminals.ts';
import { rowFilterRules } from './rowFilters.ts';
import { sheetsFunctions } from './sheetsFunctions/index.ts';
import { textOperations } from './textOperations/index.ts';

export { aside, description } from './description.ts';

const CATEGORIES: Category[] = [
  declarations,
  modifiers,
  arithmetic,
  aggregates,
  counts,
  statistics,
  conditionals,
  brackets,
  fallbacks,
  lookups,
  extremeLookups,
  tierLookups,
  gridLookups,
  positions,
  textOperations,
  dateCalculations,
  math,
  arrays,
  sheetsFunctions,
];

value.define(expression);
const command = choice(value, ...CATEGORIES.flatMap((category) => category.requests ?? []));
calculation.define(
  chain(command, wrapped`[and [then]] ${step}`.withCost(1), (input, apply) => apply(input)),
);
request.define(command);
complement.define(...coreComplements);
condition.define(...conditionRules);
rowFilter.define(...rowFilterRules);

for (const category of CATEGORIES) {
  operand.define(...(category.operands ?? []));
  request.define(...(category.decisions ?? []));
  step.define(...(category.steps ?? []));
  complement.define(...(category.complements ?? []));
  remark.define(...(category.remarks ?? []));
}
