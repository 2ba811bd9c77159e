import {
  getClauseItems,
  listTerms,
  type QueryClause,
  type QueryExpression,
  type QueryTerm,
} from './parseQuery.ts';
import type { QueryProblem } from './QueryProblem.ts';

export const AGGREGATE_NAMES = ['avg', 'count', 'max', 'min', 'sum'];

export function findGroupingProblems(clauses: QueryClause[]): QueryProblem[] {
  const selected = getClauseItems(clauses, 'select');
  const grouped = getClauseItems(clauses, 'group by');
  const hasAggregate = listTerms(selected).some(isAggregate);

  const misplacedAggregates = listTerms(getClauseItems(clauses, 'where', 'group by', 'pivot'))
    .filter(isAggregate)
    .map(({ text }) =>
      createProblem(
        text,
        'is an aggregate, which belongs in select; to filter by it, nest two QUERY calls',
      ),
    );

  if (!hasAggregate) {
    const needlessGroups = getClauseItems(clauses, 'group by', 'pivot')
      .slice(0, 1)
      .map(({ text }) => createProblem(text, 'groups rows, so select needs an aggregate'));
    return [...misplacedAggregates, ...needlessGroups];
  }

  const groupKeys = new Set(grouped.map(({ text }) => normalizeText(text)));
  const ungroupedItems = selected
    .filter((item) => !isGrouped(item, groupKeys))
    .map(({ text }) => createProblem(text, 'must be aggregated or listed in group by'));
  return [...misplacedAggregates, ...ungroupedItems];
}

/** Only a selected item can have a label or a format, or order grouped rows. */
export function findUnselectedItems(clauses: QueryClause[]): QueryProblem[] {
  const selected = getClauseItems(clauses, 'select');
  if (selected.length === 0) return [];

  const selectedKeys = new Set(selected.map(({ text }) => normalizeText(text)));
  const orderKeywords = listTerms(selected).some(isAggregate) ? ['order by'] : [];
  return getClauseItems(clauses, 'label', 'format', ...orderKeywords)
    .filter(({ text }) => !selectedKeys.has(normalizeText(text)))
    .map(({ text }) => ({
      code: 'query_not_selected',
      text,
      severity: 'hazard',
      message: `${text} must also be listed in select`,
    }));
}

function createProblem(text: string, predicate: string): QueryProblem {
  return { code: 'query_grouping', text, message: `${text} ${predicate}` };
}

function isAggregate(term: QueryTerm): boolean {
  return term.type === 'function' && AGGREGATE_NAMES.includes(term.name);
}

function isGrouped(expression: QueryExpression, groupKeys: Set<string>): boolean {
  if (groupKeys.has(normalizeText(expression.text))) return true;
  return expression.terms.every((term) => {
    if (isAggregate(term) || groupKeys.has(normalizeText(term.text))) return true;
    if (term.type === 'function') return term.args.every((item) => isGrouped(item, groupKeys));
    return term.type !== 'column';
  });
}

function normalizeText(text: string): string {
  return text.replace(/[\s`()]/g, '').toLowerCase();
}
