import { chain, choice } from '../parser/combinators.ts';
import { wrapped } from '../parser/pattern.ts';
import { aggregates } from './aggregates.ts';
import { arithmetic, expression } from './arithmetic.ts';
import { arrays } from './arrays/index.ts';
import { declarations } from './clauses/declarations.ts';
import { aside, clauses, description } from './clauses/description.ts';
import { modifiers } from './clauses/modifiers.ts';
import { toolChoices } from './clauses/toolChoices.ts';
import { cellState } from './complements.ts';
import { comparison } from './conditions/comparisons.ts';
import { compoundCondition } from './conditions/conditions.ts';
import { dateComplement } from './conditions/dateComplements.ts';
import { counts } from './counts.ts';
import { dateCalculations } from './dateCalculations/index.ts';
import { brackets } from './logic/brackets.ts';
import { conditionals } from './logic/conditionals.ts';
import { fallbacks } from './logic/fallbacks.ts';
import { questions } from './logic/questions.ts';
import { extremeLookups } from './lookups/extremeLookups.ts';
import { gridLookups } from './lookups/gridLookups.ts';
import { lookups } from './lookups/lookups.ts';
import { positions } from './lookups/positions.ts';
import { tierLookups } from './lookups/tierLookups.ts';
import { math } from './math/index.ts';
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
import { shares } from './shares.ts';
import { sheetsFunctions } from './sheetsFunctions/index.ts';
import { statistics } from './statistics.ts';
import { sums } from './sums.ts';
import { textOperations } from './textOperations/index.ts';

const CATEGORIES: Category[] = [
  declarations,
  modifiers,
  toolChoices,
  arithmetic,
  aggregates,
  sums,
  counts,
  shares,
  statistics,
  conditionals,
  questions,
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
complement.define(comparison, dateComplement, cellState);
condition.define(compoundCondition);
rowFilter.define(...rowFilterRules);

for (const category of CATEGORIES) {
  operand.define(...(category.operands ?? []));
  request.define(...(category.decisions ?? []));
  step.define(...(category.steps ?? []));
  complement.define(...(category.complements ?? []));
  remark.define(...(category.remarks ?? []));
}

/** The start rules. They work only once this module has defined the nonterminals. */
export const grammar = { description, clauses, aside };
