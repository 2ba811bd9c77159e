import type { Finding } from '../ruleContext.ts';

/** A finding about `text`, a part of a query string. */
export interface QueryProblem extends Omit<Finding, 'parameters'> {
  text: string;
}
