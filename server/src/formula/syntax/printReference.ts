import { getLocalizedName, TABLE_SPECIFIER_NAMES } from '../catalog/localizedNames.ts';
import type { Target } from '../dialect.ts';
import { toColumnLetter } from './columnLetters.ts';
import { canStartHeaderName, isCellAddress, isNumbersColumn } from './names.ts';
import type { Endpoint, NameNode, ReferenceNode, TableReferenceNode } from './nodes.ts';
import type { Punctuation } from './punctuation.ts';
import { printQualifier, quoteNumbersName } from './qualifierText.ts';

const RANGE_OPERATORS = { none: ':', start: '.:', end: ':.', both: '.:.' };
const IDENTIFIER_PATTERN = /^[\p{L}_][\p{L}\p{M}\d_.]*$/u;
const WORDS_PATTERN = /^[\p{L}\p{M}\d_]+( [\p{L}\p{M}\d_]+)+$/u;

/** `variableNames` are the upper-case names that would hide a bare Numbers column. */
export function printReference(
  node: ReferenceNode,
  target: Target,
  variableNames: ReadonlySet<string>,
): string {
  const start = printEndpoint(node.start);
  const prefix = printQualifier(node.qualifier);
  if (!node.end) return prefix + start;

  const end = printEndpoint(node.end);
  const isBareColumn =
    target === 'numbers' &&
    start === end &&
    !node.trim &&
    isNumbersColumn(start.replace('$', '')) &&
    !variableNames.has(start);
  return prefix + (isBareColumn ? start : start + RANGE_OPERATORS[node.trim ?? 'none'] + end);
}

function printEndpoint({ column, row }: Endpoint): string {
  const columnText = column ? printAnchor(column.isAbsolute) + toColumnLetter(column.index) : '';
  return columnText + (row ? printAnchor(row.isAbsolute) + String(row.index) : '');
}

function printAnchor(isAbsolute: boolean | undefined): string {
  return isAbsolute ? '$' : '';
}

export function printName(
  node: NameNode,
  target: Target,
  variableNames: ReadonlySet<string>,
): string {
  const { name, qualifier, isAbsolute, isQuoted } = node;
  const isVariable = !qualifier && !isAbsolute && variableNames.has(name.toUpperCase());
  const isNumbersSyntax = target === 'numbers' || qualifier?.delimiter === '::';
  const readsAsColumn = isNumbersSyntax && !isVariable && isNumbersColumn(name);
  const text =
    isQuoted || readsAsColumn || needsQuotes(name, target) ? quoteNumbersName(name) : name;
  return printQualifier(qualifier) + printAnchor(isAbsolute) + text;
}

/** True if the parser would not read the unquoted `name` as one name. */
export function needsQuotes(name: string, target: Target): boolean {
  if (IDENTIFIER_PATTERN.test(name)) return isCellAddress(name) || /^(TRUE|FALSE)$/i.test(name);
  const [firstWord = ''] = name.split(' ');
  return !(target === 'numbers' && WORDS_PATTERN.test(name) && canStartHeaderName(firstWord));
}

export function printTableReference(node: TableReferenceNode, punctuation: Punctuation): string {
  return `${node.tableName ?? ''}[${printSelection(node, punctuation)}]`;
}

function printSelection(node: TableReferenceNode, punctuation: Punctuation): string {
  const columnNames = node.columnNames.map((name) => name.replace(/[[\]#'@]/g, "'$&"));
  const columnRange = columnNames.map((name) => `[${name}]`).join(':');
  const [onlyName] = columnNames.length === 1 ? columnNames : [];

  if (node.specifiers.length === 0) {
    return onlyName && /^\S(.*\S)?$/.test(onlyName) ? onlyName : columnRange;
  }
  if (node.specifiers.length === 1 && node.specifiers[0] === 'thisRow') {
    return `@${onlyName && /^[\p{L}\d]+$/u.test(onlyName) ? onlyName : columnRange}`;
  }

  const specifiers = node.specifiers.map((specifier) => {
    const englishName = TABLE_SPECIFIER_NAMES[specifier];
    return getLocalizedName(englishName, punctuation.language) ?? englishName;
  });
  if (specifiers.length === 1 && columnRange === '') return specifiers.join('');
  const items = [...specifiers.map((specifier) => `[${specifier}]`), columnRange];
  return items.filter((item) => item !== '').join(punctuation.argumentSeparator);
}
