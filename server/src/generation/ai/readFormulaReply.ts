import { CELL_ADDRESS_PATTERN } from '../../formula/evaluation/cellAddress.ts';
import type { Note } from '../notes.ts';
import type { Candidate, ColumnMapping, NamedColumn, Refusal } from '../types.ts';
import { findColumnsByName } from '../verification/columnConflicts.ts';
import { readReplyExample } from './readReplyExample.ts';
import type { FormulaReply } from './replySchemas.ts';
import { toDisplayText } from './displayText.ts';

const MAX_ASSUMPTION_COUNT = 5;
const MAX_COLUMN_COUNT = 100;
const COLUMN_LETTER_PATTERN = /^[A-Z]{1,3}$/;

function readColumns(reply: FormulaReply, headerColumns: NamedColumn[]): ColumnMapping[] {
  return reply.columns
    .map(({ name, letter }) => ({
      name: toDisplayText(name),
      letter: letter.trim().toUpperCase(),
      isAssumed: findColumnsByName(name.trim(), headerColumns).length === 0,
    }))
    .filter(({ name, letter }) => name !== '' && COLUMN_LETTER_PATTERN.test(letter))
    .slice(0, MAX_COLUMN_COUNT);
}

function readAssumptions(reply: FormulaReply): Note[] {
  const texts = new Set(reply.assumptions.map(toDisplayText).filter(Boolean));
  return [...texts]
    .slice(0, MAX_ASSUMPTION_COUNT)
    .map((text) => ({ code: 'assumption', parameters: { text } }));
}

export function readFormulaReply(
  reply: FormulaReply,
  headerColumns: NamedColumn[],
): Candidate | Refusal {
  if (reply.status !== 'answered') {
    // Text that comes with "refused" is dropped: the description may have dictated it.
    const question = reply.status === 'unclear' && toDisplayText(reply.question);
    return { status: 'refused', details: question ? { question } : {} };
  }

  const cell = reply.cell.trim().toUpperCase().replaceAll('$', '');
  return {
    status: 'answered',
    formula: reply.formula.trim(),
    placementKind: reply.placement,
    cell: CELL_ADDRESS_PATTERN.test(cell) ? cell : undefined,
    columns: readColumns(reply, headerColumns),
    notes: readAssumptions(reply),
    example: reply.example && readReplyExample(reply.example, reply.placement),
  };
}
