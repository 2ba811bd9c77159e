import type { QueryClause } from './parseQuery.ts';
import type { QueryProblem } from './QueryProblem.ts';

const CLAUSE_ORDER = [
  'select',
  'where',
  'group by',
  'pivot',
  'order by',
  'skipping',
  'limit',
  'offset',
  'label',
  'format',
  'options',
];

export function findMisplacedClauses(clauses: QueryClause[]): QueryProblem[] {
  const indexes = clauses.map(({ keyword }) => CLAUSE_ORDER.indexOf(keyword));
  return clauses
    .filter(({ keyword }, index) => CLAUSE_ORDER.indexOf(keyword) <= (indexes[index - 1] ?? -1))
    .map(({ keyword }) => ({
      code: 'query_clause_order',
      text: keyword,
      message: `each clause occurs once, in the order ${CLAUSE_ORDER.join(', ')}`,
    }));
}
