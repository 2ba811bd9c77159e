import { isVersionAvailable } from '../catalog/catalog.ts';
import type { Diagnostic } from '../diagnostic.ts';
import type { Target } from '../dialect.ts';
import type { FormulaNode, Qualifier } from '../syntax/nodes.ts';
import { getSyntaxVersion } from './requirements.ts';
import type { RuleContext } from './ruleContext.ts';

interface Construct {
  targets: Target[];
  message: string;
  isUsedBy(node: FormulaNode): boolean;
}

const CONSTRUCTS: Construct[] = [
  {
    targets: ['excel', 'sheets'],
    message: 'Numbers has no "!"; write Table::A1 or Sheet::Table::A1',
    isUsedBy: (node) => getQualifier(node)?.delimiter === '!',
  },
  {
    targets: ['numbers'],
    message: 'only Numbers has "::"; write Sheet!A1',
    isUsedBy: (node) => getQualifier(node)?.delimiter === '::',
  },
  {
    targets: ['excel'],
    message: 'only Excel has references that span sheets or name another workbook',
    isUsedBy: (node) => {
      const qualifier = getQualifier(node);
      return qualifier?.delimiter === '!' && !!(qualifier.lastSheetName ?? qualifier.containerName);
    },
  },
  {
    targets: ['numbers'],
    message: 'only Numbers has header names',
    isUsedBy: (node) => node.type === 'name' && node.isAbsolute === true,
  },
  {
    targets: ['excel', 'sheets'],
    message: 'Numbers has no structured references; write Table::Header',
    isUsedBy: (node) => node.type === 'tableReference',
  },
  {
    targets: ['excel'],
    message: 'only Excel has "this row" references and brackets without a table name',
    isUsedBy: (node) =>
      node.type === 'tableReference' && (!node.tableName || node.specifiers.includes('thisRow')),
  },
  {
    targets: ['excel'],
    message: 'only Excel has trimmed ranges',
    isUsedBy: (node) => node.type === 'reference' && node.trim !== undefined,
  },
  {
    targets: ['excel'],
    message: 'only Excel has the "@" and the space operator',
    isUsedBy: (node) => hasOperator(node, '@') || hasOperator(node, ' '),
  },
  {
    targets: ['excel', 'numbers'],
    message: 'Sheets has no "#" operator and no union in parentheses',
    isUsedBy: (node) => hasOperator(node, '#') || hasOperator(node, ','),
  },
  {
    targets: ['excel', 'sheets'],
    message: 'Numbers has no error literals',
    isUsedBy: (node) => node.type === 'error',
  },
  {
    targets: ['sheets'],
    message: 'only Sheets has this error literal',
    isUsedBy: (node) => node.type === 'error' && node.value === '#ERROR!',
  },
  {
    targets: ['excel'],
    message: 'only Excel has this error literal',
    isUsedBy: (node) => node.type === 'error' && ['#SPILL!', '#CALC!'].includes(node.value),
  },
  {
    targets: ['excel', 'sheets'],
    message: 'Numbers calls a LAMBDA with LAMBDA.APPLY(function, arguments)',
    isUsedBy: (node) => node.type === 'invocation' && node.callee.type !== 'name',
  },
];

export function checkForeignSyntax(context: RuleContext): Diagnostic[] {
  return context.nodes.flatMap((node) => checkNode(node, context) ?? []);
}

function checkNode(node: FormulaNode, context: RuleContext): Diagnostic | null {
  const { target, dialect } = context;
  const construct = CONSTRUCTS.find(
    ({ targets, isUsedBy }) => !targets.includes(target) && isUsedBy(node),
  );
  if (construct) {
    return context.createDiagnostic(node, {
      code: 'unsupported_syntax',
      message: construct.message,
    });
  }

  const version = getSyntaxVersion(node, target);
  if (version === null || isVersionAvailable(version, dialect)) return null;
  return context.createDiagnostic(node, {
    code: 'syntax_too_new',
    message: `this operator needs Excel ${version}, and the user has ${dialect.excelVersion}`,
    parameters: { version },
  });
}

function getQualifier(node: FormulaNode): Qualifier | undefined {
  return 'qualifier' in node ? node.qualifier : undefined;
}

function hasOperator(node: FormulaNode, operator: string): boolean {
  return 'operator' in node && node.operator === operator;
}
