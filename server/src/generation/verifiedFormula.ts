import { z } from 'zod';
import { DIAGNOSTIC_CODES } from '../formula/diagnostic.ts';
import { NOTE_CODES } from './notes.ts';
import { PLACEMENT_KINDS } from './types.ts';

// These shapes are stored as JSON with each conversion and returned by the API.
// A change that is not an added optional key needs a migration.

export const cellValueSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('text'), value: z.string() }),
    z.object({ type: z.literal('number'), value: z.number() }),
    z.object({ type: z.literal('percent'), value: z.number() }),
    z.object({ type: z.literal('boolean'), value: z.boolean() }),
    z.object({ type: z.literal('date'), value: z.iso.date() }),
    z.object({ type: z.literal('time'), value: z.number() }),
  ])
  .meta({ id: 'CellValue' });

const cellRowSchema = z.array(z.union([cellValueSchema, z.null()]));

const exampleSheetSchema = z
  .object({
    /** Null for the sheet that holds the formula. */
    name: z.string().nullable(),
    /** Only columns and rows that hold data, so neither has to be consecutive. */
    columns: z.array(z.object({ letter: z.string(), colorIndex: z.int().nullable() })),
    rows: z.array(z.object({ rowNumber: z.int(), cells: cellRowSchema })),
  })
  .meta({ id: 'ExampleSheet' });

const exampleSchema = z
  .object({
    sheets: z.array(exampleSheetSchema),
    hasHeaderRow: z.boolean(),
    /** Values that the engine computed. For "fillDown", one row each from `placement.firstRow`. */
    resultRows: z.array(cellRowSchema),
  })
  .meta({ id: 'Example' });

const placementSchema = z
  .object({
    kind: z.enum(PLACEMENT_KINDS),
    /** The row to paste into, if the formula depends on it. */
    firstRow: z.int().nullable(),
    /** The column to paste into, if the formula reads its own results in the rows above. */
    column: z.string().optional(),
    /** The span of columns in which the formula would refer to itself. */
    excludedColumns: z.object({ first: z.string(), last: z.string() }).nullable(),
  })
  .meta({ id: 'Placement' });

const parametersSchema = z.record(z.string(), z.string());

export const diagnosticSummarySchema = z
  .object({ code: z.enum(DIAGNOSTIC_CODES), parameters: parametersSchema })
  .meta({ id: 'Diagnostic' });

export const formulaDetailsSchema = z.object({
  placement: placementSchema,
  columns: z.array(z.object({ name: z.string(), letter: z.string(), isAssumed: z.boolean() })),
  notes: z.array(
    z.object({ code: z.enum(NOTE_CODES), parameters: parametersSchema }).meta({ id: 'Note' }),
  ),
  warnings: z.array(diagnosticSummarySchema),
  /** "2021", "2024" or "365" for Excel, "14.4" for Numbers; null if no such version is needed. */
  minimumVersion: z.string().nullable(),
  /** True if the user's Excel version needs Ctrl+Shift+Enter. */
  needsArrayEntry: z.boolean(),
  /** Present only if the engine ran the formula on it. */
  example: z.union([exampleSchema, z.null()]),
});

export const explanationStepSchema = z.object({
  order: z.int(),
  part: z.string(),
  text: z.string(),
  /** The range of `part` in the stored formula. */
  sourceRange: z.object({ start: z.int(), end: z.int() }),
  /** The value of `part` in the example, if it is a single value. */
  exampleValue: z.union([cellValueSchema, z.null()]),
});

export type Example = z.infer<typeof exampleSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type FormulaDetails = z.infer<typeof formulaDetailsSchema>;
export type ExplanationStep = z.infer<typeof explanationStepSchema>;

/** A formula that passed every check. */
export interface VerifiedFormula {
  status: 'verified';
  /** Printer output in the default notation. */
  formula: string;
  details: FormulaDetails;
}
