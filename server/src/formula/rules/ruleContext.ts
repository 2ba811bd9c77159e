import { DIAGNOSTIC_PARAMETERS, type Diagnostic, type DiagnosticCode } from '../diagnostic.ts';
import { TARGET_NAMES, type Dialect, type Target } from '../dialect.ts';
import type { Notation } from '../notation.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import { printExpression } from '../syntax/printFormula.ts';
import { resolveVariables } from '../syntax/scopes.ts';
import { listNodes } from '../syntax/traverse.ts';
import { inferShapes, type ShapeGetter } from './shape.ts';

const MAX_EXCERPT_LENGTH = 60;

export interface CheckOptions {
  dialect: Dialect;
  origin: 'generated' | 'pasted';
  /** The user's text, which is the only trusted source of URLs and defined names. */
  description: string;
  notation?: Notation;
}

export interface Finding {
  code: DiagnosticCode;
  message: string;
  /** `text`, `program` and `functionName` default to those of the node and the dialect. */
  parameters?: Record<string, string>;
  /** "error" by default. A "hazard" is valid but rarely meant: an error only if generated. */
  severity?: Diagnostic['severity'] | 'hazard';
}

export interface RuleContext extends CheckOptions {
  tree: FormulaNode;
  target: Target;
  nodes: FormulaNode[];
  calls: CallNode[];
  variables: ReadonlyMap<FormulaNode, FormulaNode | null>;
  getShape: ShapeGetter;
  findCalls(...functionNames: string[]): CallNode[];
  /** Follows LET variables to their value; returns any other node unchanged. */
  resolveValue(node: FormulaNode): FormulaNode;
  /** True if a generated formula repeats `text`, which the description has in quotes. */
  isQuotedByUser(text: string): boolean;
  /** Returns the text of `node`, shortened for a message. */
  printExcerpt(node: FormulaNode): string;
  createDiagnostic(node: FormulaNode, finding: Finding): Diagnostic;
}

export type Rule = (context: RuleContext) => Diagnostic[];

export function createRuleContext(tree: FormulaNode, options: CheckOptions): RuleContext {
  const { target } = options.dialect;
  const nodes = listNodes(tree);
  const calls = nodes.filter((node) => node.type === 'call');
  const variables = resolveVariables(tree);

  function resolveValue(node: FormulaNode): FormulaNode {
    const value = variables.get(node);
    return value ? resolveValue(value) : node;
  }

  function isQuotedByUser(text: string): boolean {
    const description = options.description.replace(/['“”„‘’]/g, '"');
    return options.origin === 'generated' && description.includes(`"${text}"`);
  }

  function printExcerpt(node: FormulaNode): string {
    const characters = [...printExpression(node, target)];
    const suffix = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
    return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + suffix;
  }

  function createDiagnostic(node: FormulaNode, finding: Finding): Diagnostic {
    const { code, message, parameters, severity = 'error' } = finding;
    const hazardSeverity = options.origin === 'generated' ? 'error' : 'warning';
    const text = printExcerpt(node);
    const values: Record<string, string | undefined> = {
      text,
      program: TARGET_NAMES[target],
      functionName: 'name' in node ? node.name.toUpperCase() : undefined,
      ...parameters,
    };
    return {
      code,
      severity: severity === 'hazard' ? hazardSeverity : severity,
      message: `${text}: ${message}`,
      parameters: Object.fromEntries(
        DIAGNOSTIC_PARAMETERS[code].map((name) => [name, values[name] ?? '']),
      ),
      sourceRange: node.sourceRange,
    };
  }

  return {
    ...options,
    tree,
    target,
    nodes,
    calls,
    variables,
    getShape: inferShapes(tree, target),
    findCalls: (...functionNames) => calls.filter((call) => functionNames.includes(call.name)),
    resolveValue,
    isQuotedByUser,
    printExcerpt,
    createDiagnostic,
  };
}
