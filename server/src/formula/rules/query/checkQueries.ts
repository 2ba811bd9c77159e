import { DATE_FUNCTIONS } from '../../catalog/parameters.ts';
import type { Diagnostic } from '../../diagnostic.ts';
import { listOperands } from '../../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../../syntax/nodes.ts';
import type { RuleContext } from '../ruleContext.ts';
import { findMisplacedClauses } from './clauseOrder.ts';
import { findUnknownColumns } from './columns.ts';
import { findGroupingProblems, findUnselectedItems } from './grouping.ts';
import { listTerms, parseQuery, PLACEHOLDER } from './parseQuery.ts';
import type { QueryProblem } from './QueryProblem.ts';
import { findInvalidDates, findInvalidFunctions } from './terms.ts';

const EXCERPT_LENGTH = 30;

export function checkQueries(context: RuleContext): Diagnostic[] {
  if (context.target !== 'sheets') return [];
  return context
    .findCalls('QUERY')
    .flatMap((call) => [...checkQueryText(call, context), ...checkHeaderCount(call, context)]);
}

function checkHeaderCount(call: CallNode, context: RuleContext): Diagnostic[] {
  if (context.origin !== 'generated' || call.args.length !== 2) return [];
  const message = 'Sheets guesses the number of header rows; pass it as the third argument';
  return [context.createDiagnostic(call, { code: 'query_headers_missing', message })];
}

function checkQueryText(call: CallNode, context: RuleContext): Diagnostic[] {
  const [data, query] = call.args.map(context.resolveValue);
  if (!data || !query) return [];

  const parts = listOperands(query, '&');
  const text = parts.map((part) => (part.type === 'string' ? part.value : PLACEHOLDER)).join('');
  const problems = [...findProblems(text, data, context), ...findUnformattedDates(parts, context)];
  return problems.map(({ text: problemText, message, ...finding }) =>
    context.createDiagnostic(query, {
      ...finding,
      message: message.replaceAll(PLACEHOLDER, '…'),
      parameters: { text: problemText.replaceAll(PLACEHOLDER, '…') },
    }),
  );
}

function findProblems(query: string, data: FormulaNode, context: RuleContext): QueryProblem[] {
  // Outside quotes, a computed part can be any number of clauses, so the text proves nothing.
  const hasComputedSyntax = query.replace(/'[^']*'|"[^"]*"/g, '').includes(PLACEHOLDER);
  const result = parseQuery(query);
  if ('errorOffset' in result) {
    return hasComputedSyntax ? [] : [describeSyntaxError(query, result.errorOffset)];
  }

  const { clauses } = result;
  const terms = listTerms(clauses.flatMap((clause) => clause.items));
  const hasComputedItem = clauses.some(
    ({ keyword, items }) =>
      keyword !== 'where' && items.some(({ text }) => text.includes(PLACEHOLDER)),
  );
  return [
    ...findMisplacedClauses(clauses),
    ...findInvalidFunctions(terms),
    ...findUnknownColumns(terms, data, context.getShape(data)),
    ...(hasComputedItem ? [] : [...findGroupingProblems(clauses), ...findUnselectedItems(clauses)]),
    ...findInvalidDates(clauses),
  ];
}

function describeSyntaxError(query: string, offset: number): QueryProblem {
  const remainder = offset < query.length ? query.slice(offset) : query;
  const text = [...remainder].slice(0, EXCERPT_LENGTH).join('');
  return {
    code: 'query_syntax',
    text,
    message: `the query is invalid at "${text}"; it has no from, join, having, distinct, in, between, as or count(*)`,
  };
}

/** `"date '"&B2&"'"` inserts a serial number, not the date that the cell displays. */
function findUnformattedDates(parts: FormulaNode[], context: RuleContext): QueryProblem[] {
  return parts
    .filter((part, index) => {
      const previous = parts[index - 1];
      const followsKeyword = previous?.type === 'string' && /\bdate\s*'$/i.test(previous.value);
      const isDate =
        part.type === 'reference' || (part.type === 'call' && DATE_FUNCTIONS.includes(part.name));
      const next = parts[index + 1];
      return followsKeyword && isDate && next?.type === 'string' && next.value.startsWith("'");
    })
    .map((part) => ({
      code: 'query_date_literal',
      text: context.printExcerpt(part),
      severity: 'hazard',
      message: 'format a date for a query with TEXT(date,"yyyy-mm-dd")',
    }));
}
