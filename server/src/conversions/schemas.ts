import { z } from 'zod';
import { EXCEL_VERSIONS } from '../formula/dialect.ts';
import { TOKEN_KINDS } from '../formula/display/types.ts';
import { DECIMAL_MARKS, LANGUAGES, SEPARATORS } from '../formula/notation.ts';
import { explanationStepSchema, formulaDetailsSchema } from '../generation/verifiedFormula.ts';
import { createTextSchema, targetSchema } from '../http/schemas.ts';

const MAX_COLUMN_COUNT = 100;

const excelVersionSchema = z.enum(EXCEL_VERSIONS).meta({ id: 'ExcelVersion' });

export const notationSchema = z
  .object({
    separator: z.enum(SEPARATORS).default('comma'),
    decimalMark: z.enum(DECIMAL_MARKS).default('point'),
    functionLanguage: z.enum(LANGUAGES).default('en'),
  })
  .refine(({ separator, decimalMark }) => separator === 'semicolon' || decimalMark === 'point', {
    path: ['decimalMark'],
    message: 'decimalMark "comma" requires separator "semicolon"',
  });

export const conversionParamsSchema = z.object({ id: z.guid() });

export const convertBodySchema = z.object({
  description: createTextSchema(3, 500),
  target: targetSchema,
  requestId: createTextSchema(1, 100)
    .optional()
    .describe('A repeat with the same value returns the first result and is not counted.'),
  excelVersion: excelVersionSchema.optional().describe('Defaults to 365.'),
  columnNames: z
    .array(createTextSchema(0, 100))
    .max(MAX_COLUMN_COUNT)
    .optional()
    .describe('The header row from `startColumn` on; an empty name keeps its position.'),
  startColumn: z
    .string()
    .regex(/^[A-Z]{1,2}$/)
    .optional()
    .describe('The letter of the first of `columnNames`. Defaults to A.'),
});

export type ConvertBody = z.infer<typeof convertBodySchema>;

const tokenSchema = z
  .object({ text: z.string(), kind: z.enum(TOKEN_KINDS), colorIndex: z.int().optional() })
  .meta({ id: 'FormulaToken' });

export const displayedFormulaSchema = z.object({
  description: z.string(),
  target: targetSchema,
  formula: z.string().describe('One line in the requested notation: the text of all `tokens`.'),
  tokens: z.array(tokenSchema),
  ...formulaDetailsSchema.pick({ warnings: true, minimumVersion: true, needsArrayEntry: true })
    .shape,
});

export const conversionSchema = z
  .object({
    id: z.uuid(),
    ...displayedFormulaSchema.shape,
    ...formulaDetailsSchema.shape,
    excelVersion: excelVersionSchema,
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Conversion' });

export const stepSchema = explanationStepSchema
  .omit({ sourceRange: true })
  .extend({
    tokenRange: z
      .object({ start: z.int(), end: z.int() })
      .describe("The indexes of `part` in the conversion's `tokens`; `end` is exclusive."),
  })
  .meta({ id: 'Step' });
