import { GRID_LIMITS } from '../../formula/dialect.ts';
import { toColumnLetter } from '../../formula/syntax/columnLetters.ts';
import type {
  Endpoint,
  Qualifier,
  ReferenceNode,
  TableReferenceNode,
  TableSpecifier,
} from '../../formula/syntax/nodes.ts';
import { joinPhrases } from './phrases.ts';

const SPECIFIER_PHRASES: Record<TableSpecifier, string> = {
  all: 'all rows',
  data: 'the data rows',
  headers: 'the header',
  totals: 'the totals row',
  thisRow: 'this row',
};

function formatCell({ column, row }: Endpoint): string {
  return `${column ? toColumnLetter(column.index) : ''}${row?.index ?? ''}`;
}

function describeSpan(noun: string, first: string, last: string): string {
  return first === last ? `${noun} ${first}` : `${noun}s ${first} to ${last}`;
}

/** True for `$B$2:B2`, which grows by a row with each row that the formula is filled down. */
function isExpandingRange({ start, end }: ReferenceNode): boolean {
  return !!start.column && !!start.row?.isAbsolute && end?.row?.isAbsolute === false;
}

function describeAddress(reference: ReferenceNode): string {
  const { start, end } = reference;
  if (!end) return formatCell(start);
  if (isExpandingRange(reference)) {
    return `${formatCell(start)}:${formatCell(end)} (a range that grows as you fill down)`;
  }
  if (!start.column) return describeSpan('row', formatCell(start), formatCell(end));
  if (!end.column) return `${formatCell(start)} and the cells to its right`;
  if (end.row && end.row.index !== GRID_LIMITS.excel.lastRow) {
    return `${formatCell(start)}:${formatCell(end)}`;
  }
  const [first, last] = [toColumnLetter(start.column.index), toColumnLetter(end.column.index)];
  const columns = describeSpan('column', first, last);
  return start.row ? `${columns} (from row ${start.row.index} down)` : columns;
}

/** Returns a phrase with a leading space, or nothing for a local reference. */
export function describeQualifier(qualifier: Qualifier | undefined): string {
  if (!qualifier) return '';
  const { delimiter, name, lastSheetName, containerName } = qualifier;
  if (delimiter === '::') {
    return ` of table ${name}${containerName ? ` on sheet ${containerName}` : ''}`;
  }
  const sheets = describeSpan('sheet', name, lastSheetName ?? name);
  return ` on ${sheets}${containerName ? ` of ${containerName}` : ''}`;
}

export function describeReference(reference: ReferenceNode): string {
  return describeAddress(reference) + describeQualifier(reference.qualifier);
}

export function describeTableReference(reference: TableReferenceNode): string {
  const { tableName, specifiers, columnNames } = reference;
  const [firstName, lastName] = columnNames;
  const parts = [
    joinPhrases(specifiers.map((specifier) => SPECIFIER_PHRASES[specifier])),
    firstName && describeSpan('column', firstName, lastName ?? firstName),
    tableName && `table ${tableName}`,
  ];
  return parts.filter(Boolean).join(' of ');
}
