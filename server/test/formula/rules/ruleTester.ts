import { expect, test } from 'vitest';
import { TARGETS, type Dialect } from '../../../src/formula/dialect.ts';
import {
  createRuleContext,
  type CheckOptions,
  type Rule,
} from '../../../src/formula/rules/ruleContext.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';

/** `program` is a target, "all", or an Excel version such as "excel 2019". */
export function toDialects(program: string): Dialect[] {
  const [target, excelVersion = '365'] = program.split(' ');
  const targets = target === 'all' ? TARGETS : [target];
  return targets.map((name) => ({ target: name, excelVersion }) as Dialect);
}

/**
 * Declares one test for each formula. A row is `[program, formula]`, followed by the expected code
 * in `errors` and `warnings`. The formulas count as generated unless `options` says otherwise.
 */
export function testRule(
  rule: Rule,
  table: { valid?: string[][]; errors?: string[][]; warnings?: string[][] },
  options: Partial<CheckOptions> = {},
) {
  const context = Object.keys(options).length > 0 ? ` given ${JSON.stringify(options)}` : '';

  function expectFindings(program: string, formula: string, expected: string[]) {
    for (const dialect of toDialects(program)) {
      const tree = parseValidFormula(formula, dialect.target);
      const description = options.origin === 'pasted' ? formula : '';
      const diagnostics = rule(
        createRuleContext(tree, { dialect, origin: 'generated', description, ...options }),
      );
      const values = diagnostics.flatMap(({ parameters }) => Object.values(parameters));
      expect(values, 'parameters of the sentence').not.toContain('');
      const findings = diagnostics.map(({ severity, code }) => `${severity} ${code}`);
      expect([...new Set(findings)], dialect.target).toEqual(expected);
    }
  }

  for (const [program, formula] of table.valid ?? []) {
    test(`${program} accepts ${formula}${context}`, () => expectFindings(program, formula, []));
  }
  for (const [program, formula, code] of table.errors ?? []) {
    test(`${program} rejects ${formula}${context}`, () =>
      expectFindings(program, formula, [`error ${code}`]));
  }
  for (const [program, formula, code] of table.warnings ?? []) {
    test(`${program} warns about ${formula}${context}`, () =>
      expectFindings(program, formula, [`warning ${code}`]));
  }
}
