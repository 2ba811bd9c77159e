import { lookahead, lookbehind } from '../parser/combinators.ts';
import type { Token } from '../tokens/token.ts';

const CLAUSE_BREAK = /^[,.:()-]$/;
const CONJUNCTION = /^(and|then|but)$/;

function isClauseBreak(neighbour: Token | undefined): boolean {
  return !neighbour || CLAUSE_BREAK.test(neighbour.key);
}

function precedesStep(previous: Token | undefined): boolean {
  return isClauseBreak(previous) || CONJUNCTION.test(previous?.key ?? '');
}

export const atClauseEnd = lookahead(isClauseBreak);

export const atClauseStart = lookbehind(isClauseBreak);

/** At the start of a clause, or after a conjunction: "... and then ...". */
export const atStepStart = lookbehind(precedesStep);

export const insideClause = lookbehind((previous) => !precedesStep(previous));
