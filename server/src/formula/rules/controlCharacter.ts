import type { Diagnostic } from '../diagnostic.ts';
import { printExpression } from '../syntax/printFormula.ts';
import type { RuleContext } from './ruleContext.ts';

/** Control characters, line separators, and the overrides that reorder displayed text. */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\u2028\u2029\u202A-\u202E\u2066-\u2069]/u;

/** Pasting a tab or a line break starts another cell, which could hold an unchecked formula. */
export function checkControlCharacters(context: RuleContext): Diagnostic[] {
  if (!CONTROL_CHARACTER_PATTERN.test(printExpression(context.tree, context.target))) return [];
  return [
    {
      code: 'control_character',
      severity: 'error',
      message: 'A string or name contains a control character; write CHAR(10) or CHAR(9) instead',
      parameters: {},
    },
  ];
}
