import { z } from 'zod';
import { CELL_ADDRESS_PATTERN } from '../../formula/evaluation/cellAddress.ts';
import type { CellType, CellValue, SheetData } from '../../formula/evaluation/types.ts';
import type { ExampleInput, PlacementKind } from '../types.ts';
import type { ReplyExample, ReplyValue } from './replySchemas.ts';

// Above what the prompt asks for, so that a slightly larger example still verifies its formula.
const MAX_SHEET_COUNT = 4;
const MAX_COLUMN_COUNT = 16;
const MAX_ROW_COUNT = 13;
const MAX_TEXT_LENGTH = 200;

const SECONDS_PER_DAY = 86_400;
const TIME_PATTERN = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const isoDateSchema = z.iso.date();

type ReplySheet = ReplyExample['sheets'][number];

/** A string that is not in the format of `type`, such as a header, is text. */
function readValue(value: ReplyValue, type: CellType | undefined): CellValue | null {
  if (value === null || value === '') return null;
  if (typeof value === 'boolean') return { type: 'boolean', value };
  if (typeof value === 'number') {
    return { type: type === 'percent' || type === 'time' ? type : 'number', value };
  }
  if (type === 'date' && isoDateSchema.safeParse(value).success) return { type, value };

  const [, hours, minutes, seconds = 0] = TIME_PATTERN.exec(value) ?? [];
  if (type !== 'time' || hours === undefined) return { type: 'text', value };
  const secondCount = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return { type, value: secondCount / SECONDS_PER_DAY };
}

function readSheet({ name, columns, rows }: ReplySheet): SheetData {
  const cells: SheetData['cells'] = {};
  for (const { rowNumber, values } of rows) {
    for (const [index, { letter, type }] of columns.entries()) {
      const cell = readValue(values[index] ?? null, type);
      if (cell) cells[`${letter.toUpperCase()}${rowNumber}`] = cell;
    }
  }
  return { name: name || null, cells };
}

function isWithinLimits({ name, columns, rows }: ReplySheet): boolean {
  const texts = [name, ...rows.flatMap((row) => row.values)].map(String);
  return (
    columns.length <= MAX_COLUMN_COUNT &&
    rows.length <= MAX_ROW_COUNT &&
    texts.every((text) => text.length <= MAX_TEXT_LENGTH)
  );
}

/** Returns null for an example that is oversized or malformed. */
export function readReplyExample(
  example: ReplyExample,
  placementKind: PlacementKind,
): ExampleInput | null {
  const { hasHeaderRow, resultTypes } = example;
  const filledRowCount = placementKind === 'fillDown' ? example.expectedRows.length : 1;
  if (filledRowCount < 1 || filledRowCount > MAX_ROW_COUNT) return null;
  if (example.sheets.length > MAX_SHEET_COUNT || !example.sheets.every(isWithinLimits)) return null;

  const sheets = example.sheets.map(readSheet);
  const addresses = sheets.flatMap((sheet) => Object.keys(sheet.cells));
  if (!addresses.every((address) => CELL_ADDRESS_PATTERN.test(address))) return null;
  if (new Set(sheets.map(({ name }) => name?.toLowerCase())).size < sheets.length) return null;

  const expectedRows = example.expectedRows.map((row) =>
    row.map((value, index) => readValue(value, resultTypes[index] ?? resultTypes.at(-1))),
  );
  return { sheets, hasHeaderRow, resultTypes, filledRowCount, expectedRows };
}
