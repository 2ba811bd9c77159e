import { z } from 'zod';
import { PLACEMENT_KINDS } from '../types.ts';

// OpenAI's strict mode and Anthropic accept no optional key, record or bound. The prompts state
// the bounds, and readFormulaReply enforces them.

const cellTypeSchema = z.enum(['text', 'number', 'percent', 'boolean', 'date', 'time']);
const valueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);

const exampleSchema = z.object({
  sheets: z.array(
    z.object({
      name: z.string().nullable(),
      columns: z.array(z.object({ letter: z.string(), type: cellTypeSchema })),
      rows: z.array(z.object({ rowNumber: z.number(), values: z.array(valueSchema) })),
    }),
  ),
  hasHeaderRow: z.boolean(),
  resultTypes: z.array(cellTypeSchema),
  expectedRows: z.array(z.array(valueSchema)),
});

/** A model writes the keys in this order, so it states the expected result before the formula. */
export const formulaReplySchema = z.object({
  status: z.enum(['answered', 'unclear', 'refused']),
  question: z.string(),
  columns: z.array(z.object({ name: z.string(), letter: z.string() })),
  assumptions: z.array(z.string()),
  placement: z.enum(PLACEMENT_KINDS),
  cell: z.string(),
  example: exampleSchema.nullable(),
  formula: z.string(),
});

export const explanationReplySchema = z.object({
  steps: z.array(z.object({ partNumber: z.number(), text: z.string() })),
});

export type FormulaReply = z.infer<typeof formulaReplySchema>;
export type ReplyExample = z.infer<typeof exampleSchema>;
export type ReplyValue = z.infer<typeof valueSchema>;
