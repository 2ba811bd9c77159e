import { isDateText } from '../regionalText.ts';
import { AGGREGATE_NAMES } from './grouping.ts';
import { getClauseItems, PLACEHOLDER, type QueryClause, type QueryTerm } from './parseQuery.ts';
import type { QueryProblem } from './QueryProblem.ts';

const SCALAR_FUNCTION_NAMES = `datediff day dayofweek hour lower millisecond minute month now
  quarter second todate upper year`.split(/\s+/);

/** Finds unknown functions, and aggregates of anything but one column, such as `sum(B*C)`. */
export function findInvalidFunctions(terms: QueryTerm[]): QueryProblem[] {
  return terms
    .filter((term) => term.type === 'function')
    .filter(({ name, args }) => {
      if (!AGGREGATE_NAMES.includes(name)) return !SCALAR_FUNCTION_NAMES.includes(name);
      const operands = args.flatMap((argument) => argument.terms);
      const isColumn = operands[0]?.type === 'column' || operands[0]?.text === PLACEHOLDER;
      return operands.length !== 1 || !isColumn;
    })
    .map(({ text }) => ({
      code: 'query_syntax',
      text,
      message: `${text} is invalid: the functions are ${AGGREGATE_NAMES.join(', ')} of one column, and ${SCALAR_FUNCTION_NAMES.join(', ')}`,
    }));
}

export function findInvalidDates(clauses: QueryClause[]): QueryProblem[] {
  return getClauseItems(clauses, 'where')
    .flatMap((condition) => condition.terms)
    .flatMap((term): QueryProblem[] => {
      const isBareDate = term.type === 'string' && isDateText(term.value);
      const isMalformed =
        term.type === 'typedLiteral' &&
        term.keyword === 'date' &&
        !term.value.includes(PLACEHOLDER) &&
        !/^\d{4}-\d\d?-\d\d?$/.test(term.value);
      if (!isBareDate && !isMalformed) return [];

      // A column can hold dates as text, so a bare string is not always wrong.
      const severity = isBareDate ? 'hazard' : 'error';
      const message = `write ${term.text} as a date literal, such as date '2027-01-31'`;
      return [{ code: 'query_date_literal', text: term.text, severity, message }];
    });
}
