import { readFileSync } from 'node:fs';
import peggy from 'peggy';

/** A private-use character that stands for a computed part of a query. */
export const PLACEHOLDER = '\uE000';

/** Bounds the recursion of the parser. */
const MAX_PARENTHESIS_COUNT = 256;

export type QueryTerm = { text: string } & (
  | { type: 'constant' }
  | { type: 'column'; name: string }
  | { type: 'string'; value: string }
  | { type: 'typedLiteral'; keyword: string; value: string }
  | { type: 'function'; name: string; args: QueryExpression[] }
);

export interface QueryExpression {
  text: string;
  terms: QueryTerm[];
}

export interface QueryClause {
  /** In lower case, such as "group by". */
  keyword: string;
  /** Empty for `select *`. */
  items: QueryExpression[];
}

const parser = peggy.generate(readFileSync(new URL('query.peggy', import.meta.url), 'utf8'));

export function parseQuery(query: string): { clauses: QueryClause[] } | { errorOffset: number } {
  if (query.split('(').length > MAX_PARENTHESIS_COUNT) return { errorOffset: 0 };
  try {
    return { clauses: parser.parse(query) };
  } catch (error) {
    if (error instanceof parser.SyntaxError) return { errorOffset: error.location.start.offset };
    throw error;
  }
}

/** Returns the terms of `expressions`, with those inside function calls. */
export function listTerms(expressions: QueryExpression[]): QueryTerm[] {
  return expressions
    .flatMap((expression) => expression.terms)
    .flatMap((term) => (term.type === 'function' ? [term, ...listTerms(term.args)] : [term]));
}

export function getClauseItems(clauses: QueryClause[], ...keywords: string[]): QueryExpression[] {
  return clauses.filter(({ keyword }) => keywords.includes(keyword)).flatMap(({ items }) => items);
}
