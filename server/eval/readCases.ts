import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { TARGETS } from '../src/formula/dialect.ts';
import { CELL_ADDRESS_PATTERN, formatAddress } from '../src/formula/evaluation/cellAddress.ts';
import { toCellValue } from '../src/formula/evaluation/cellValues.ts';
import type { CellValue, SheetData } from '../src/formula/evaluation/types.ts';

const cellSchema = z
  .union([z.string(), z.number(), z.boolean(), z.null(), z.object({ date: z.iso.date() })])
  .transform((value): CellValue | null =>
    typeof value === 'object' && value !== null
      ? { type: 'date', value: value.date }
      : toCellValue(value, 'number'),
  );
const rowsSchema = z.array(z.array(cellSchema));

const caseSchema = z.object({
  id: z.string(),
  category: z.string(),
  target: z.enum(TARGETS),
  description: z.string(),
  sheets: z.record(z.string(), rowsSchema).default({}),
  cell: z.string().regex(CELL_ADDRESS_PATTERN).default('Z2'),
  expected: rowsSchema.optional(),
  fillDown: z.boolean().default(false),
  reference: z.string().optional(),
  patterns: z.array(z.string()).default([]),
  forbiddenFunctions: z.array(z.string()).default([]),
});

export type EvaluationCase = z.infer<typeof caseSchema>;

export function parseCase(json: unknown): EvaluationCase {
  return caseSchema.parse(json);
}

export function readCases(filePath: string | URL): EvaluationCase[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() === '' ? [] : parseCase(JSON.parse(line));
      } catch (cause) {
        throw new Error(`Line ${index + 1} of ${filePath} is not a valid case`, { cause });
      }
    });
}

/** The first sheet holds the formula, which can also refer to it by name. */
export function buildSheets(evaluationCase: EvaluationCase): SheetData[] {
  const sheets = Object.entries(evaluationCase.sheets).map(([name, rows]) => {
    const entries = rows.flatMap((row, rowOffset) =>
      row.flatMap((cell, columnOffset) => {
        const address = formatAddress({ rowIndex: rowOffset + 1, columnIndex: columnOffset + 1 });
        return cell ? [[address, cell] as const] : [];
      }),
    );
    return { name, cells: Object.fromEntries(entries) };
  });
  return [{ name: null, cells: sheets[0]?.cells ?? {} }, ...sheets];
}
