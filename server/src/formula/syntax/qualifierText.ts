import { isCellAddress, isR1C1Address } from './names.ts';
import type { Qualifier } from './nodes.ts';

const WORKBOOK_PATTERN = /^([^[\]]*)\[([^[\]]+)\](.*)$/s;
/** A colon before a space or a slash belongs to a Sheets tab name, a path or a URL. */
const SHEET_RANGE_PATTERN = /^([^:]+):([^:\s/\\][^:]*)$/;
const PLAIN_SHEET_NAME_PATTERN = /^[A-Za-z_]\w*$/;
const PLAIN_TABLE_NAME_PATTERN = /^[\p{L}_][\p{L}\d_]*( [\p{L}\d_]+){0,15}$/u;

/** `text` is the unquoted part before "!", such as `C:\data\[Book.xlsx]Jan:Dec`. */
export function readSheetQualifier(text: string): Qualifier {
  const [, path = '', workbookName, sheetNames = text] = WORKBOOK_PATTERN.exec(text) ?? [];
  const [, name = sheetNames, lastSheetName] = SHEET_RANGE_PATTERN.exec(sheetNames) ?? [];

  // A bracket in the middle of a Sheets tab name, as in "Sales [old]", is not a workbook.
  if (path !== '' && !/[\\/:]$/.test(path)) return { delimiter: '!', name: text };

  const qualifier: Qualifier = { delimiter: '!', name };
  if (lastSheetName) qualifier.lastSheetName = lastSheetName;
  if (workbookName) qualifier.containerName = path + workbookName;
  return qualifier;
}

/** Returns the prefix with its delimiter, or "" without a `qualifier`. */
export function printQualifier(qualifier: Qualifier | undefined): string {
  if (!qualifier) return '';
  if (qualifier.delimiter === '!') return `${printSheetNames(qualifier)}!`;
  const { containerName, name } = qualifier;
  const names = containerName === undefined ? [name] : [containerName, name];
  return names.map((part) => `${printTableName(part)}::`).join('');
}

export function quoteNumbersName(name: string): string {
  return `'${name.replaceAll("'", "'''")}'`;
}

function printTableName(name: string): string {
  return PLAIN_TABLE_NAME_PATTERN.test(name) ? name : quoteNumbersName(name);
}

function printSheetNames({ name, lastSheetName, containerName }: Qualifier): string {
  const sheetNames = lastSheetName === undefined ? [name] : [name, lastSheetName];
  const workbook = containerName?.replace(/[^\\/:]*$/, '[$&]') ?? '';
  const text = workbook + sheetNames.join(':');
  const isPlain = sheetNames.every(isPlainSheetName) && /^(\[[\w.]+\])?$/.test(workbook);
  return isPlain ? text : `'${text.replaceAll("'", "''")}'`;
}

function isPlainSheetName(name: string): boolean {
  const isReserved = isCellAddress(name) || isR1C1Address(name) || /^(TRUE|FALSE)$/i.test(name);
  return PLAIN_SHEET_NAME_PATTERN.test(name) && !isReserved;
}
