import { parse, unparse } from 'papaparse';

/** In order of priority: a name often contains a comma, and rarely one of the others. */
const DELIMITERS = ['\t', ';', '|', ','];

/** Turns what editors, chat apps and phone keyboards insert into plain delimited text. */
function normalizeText(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/\r\n?|[\v\u2028\u2029]/g, '\n')
      .replace(/[\u00A0\u2007\u202F\u3000]/g, ' ')
      .replace(/[\0\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
      .replace(/[“”„]/g, '"')
      .replace(/，/g, ',')
      // The delimiter declaration that some CSV exports start with.
      .replace(/^\s*"?sep=."?\n/i, '')
      // A Markdown code fence, and the outer bars of a Markdown table.
      .replace(/^```.*\n?/gm, '')
      .replace(/^ *\|(.*)\| *$/gm, '$1')
      // The parser recognizes a quote only directly after a delimiter.
      .replace(/(^|[\t;|,]) +"/gm, '$1"')
  );
}

function splitRows(text: string, delimiter: string): string[][] {
  const options = { delimiter, newline: '\n' } as const;
  const result = parse<string[]>(text, options);
  // Unbalanced quotes are part of the names, as in `"Best" seller`.
  const { data } =
    result.errors.length === 0 ? result : parse<string[]>(text, { ...options, fastMode: true });

  return data.map((row) => row.map((cell) => cell.replace(/\s+/g, ' ').trim()));
}

function countNames(row: string[]): number {
  return row.filter(Boolean).length;
}

/** Returns the header of a row or table, skipping title rows, or null if `text` is not one. */
function findHeaderRow(text: string, delimiter: string): string[] | null {
  const rows = splitRows(text, delimiter).filter((row) => countNames(row) > 0);
  const headerIndex = rows.length === 1 ? 0 : rows.findIndex((row) => countNames(row) > 1);
  const [header, firstDataRow] = headerIndex < 0 ? [] : rows.slice(headerIndex);
  if (!header || header.length === 1) return null;
  if (delimiter !== ',' || rows.length === 1) return header;

  // In a list with one name on each line, a comma belongs to the name: "Sales, net".
  const isTable = firstDataRow ? firstDataRow.length > 1 : countNames(header) > 2;
  return isTable ? header : null;
}

function splitLines(text: string): string[] {
  // A name may keep the bullet or the comma of the list that it was copied from.
  const listText = text.trim().replace(/^ *[-*•] +|[,;][,; ]*$/gm, '');
  return splitRows(listText, '\t').map((row) => row.join(' ').trim());
}

function detectDelimiter(text: string): string | undefined {
  const lines = text.replace(/(^|[\t;|,])(?:"[^"]*")+/gm, '$1""').split('\n');
  const countLines = (delimiter: string): number =>
    lines.filter((line) => line.includes(delimiter)).length;

  // A stray semicolon in a title or a data row does not outweigh a comma in every row.
  const maxLineCount = Math.max(...DELIMITERS.map(countLines));
  return DELIMITERS.find((delimiter) => countLines(delimiter) > maxLineCount / 2);
}

/** Reads a typed or pasted header row. An empty name keeps its position, except at the end. */
export function parseHeaderRow(input: string): string[] {
  const text = normalizeText(input);
  const delimiter = detectDelimiter(text);
  const names = (delimiter && findHeaderRow(text, delimiter)) || splitLines(text);

  return names.slice(0, names.findLastIndex(Boolean) + 1);
}

/** The inverse of `parseHeaderRow`. */
export function formatHeaderRow(columnNames: string[]): string {
  return unparse([columnNames], { delimiter: ', ', quotes: (name) => /[,;|]|^[-*•]/.test(name) });
}
