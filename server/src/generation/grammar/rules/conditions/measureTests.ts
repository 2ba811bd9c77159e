import type { ComparisonOperator } from '../../../../formula/syntax/nodes.ts';
import { choice } from '../../parser/combinators.ts';
import { pattern } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { compare } from '../../semantics/conditions.ts';
import type { Field } from '../../semantics/values.ts';
import { field, impliedField } from '../fields.ts';
import { content } from './predicates.ts';

const measureVerb = impliedField({
  salary: 'earn|earns|earning',
  age: 'aged',
  rating: 'rated',
  price: 'priced [at]',
  cost: 'cost|costs|costing',
  score: 'scored|scoring',
  weight: 'weigh|weighs|weighing',
  quantity: 'bought|ordered',
});

/** "earning under 60k" tests the column that a declaration or header calls "salary". */
export const measureVerbTest =
  pattern`[they|is|are] ${measureVerb} ${content.filter(({ type }) => type === 'number')}`
    .map(([column, found]) => found.apply(column))
    .withCost(4);

const namedField = field.filter(({ label }) => label !== null);

/** "more goals (D) than games (E)". */
export const columnComparison = choice<[ComparisonOperator, Field, Field]>(
  pattern`[has|have|had] ${phraseTable({ '>': 'more|[a] higher', '<': 'fewer|less|[a] lower' })} ${namedField} than ${namedField}`,
  pattern`[has|have|had] ${phraseTable({ '>=': 'at least as (many|much)' })} ${namedField} as ${namedField}`,
).map(([operator, left, right]) => compare(left, operator, right));
