import { tokenRuns } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { createTextLiteral, type Field, type Value } from '../../semantics/values.ts';
import { getLabelType } from '../../vocabulary/nouns.ts';
import { createList } from '../equalities.ts';
import { freeLabel } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { cellField } from '../operations.ts';
import { concatenate } from './concatenation.ts';
import { LIKE } from './rawTexts.ts';

// "A label like 3 x Soap from the quantity in E2 and the item in D2".

const MAX_TOKEN_COUNT = 6;

const NUMBER_SLOT = /^\d+(\.\d+)?$/;
const NAME_SLOT = /^\p{Lu}\p{Ll}+$/u;

/** Any words, because the slots that they must contain are the evidence. */
const sampleText = tokenRuns(({ tokens, description }, index) =>
  tokens.slice(index, index + MAX_TOKEN_COUNT).map((last, offset) => ({
    result:
      last.kind === 'quoted' && offset === 0
        ? last.content
        : description.slice(tokens[index]?.start, last.end),
    tokenCount: offset + 1,
  })),
);

function hasType({ label }: Field, type: 'number' | 'text'): boolean {
  return label !== null && getLabelType(label) === type;
}

/** One name and one number are certain to stand for one text field and one numeric field. */
function fillTemplate(sample: string, fields: Field[]): Value | null {
  const parts = sample.split(/(\d+(?:\.\d+)?|\p{L}+)/u).filter((part) => part !== '');
  const [nameField, numberField] = [
    fields.find((found) => hasType(found, 'text')),
    fields.find((found) => hasType(found, 'number')),
  ];
  const hasOneOfEach = [NAME_SLOT, NUMBER_SLOT].every(
    (slot) => parts.filter((part) => slot.test(part)).length === 1,
  );
  const endsInSlot = [NAME_SLOT, NUMBER_SLOT].some((slot) => slot.test(parts.at(-1) ?? ''));
  // A decimal in the sample would also prescribe a number format.
  if (
    !nameField ||
    !numberField ||
    fields.length !== 2 ||
    !hasOneOfEach ||
    !endsInSlot ||
    /\d\.\d/.test(sample)
  )
    return null;

  return concatenate(
    parts.map((part) => {
      if (NUMBER_SLOT.test(part)) return numberField;
      return NAME_SLOT.test(part) ? nameField : createTextLiteral(part);
    }),
  );
}

const fields = wrapped`([,] (from|using|with)|,|.|-) ${createList(cellField, 'and')}`;

export const textTemplates: Category = {
  decisions: [
    pattern`[make|build|create|write] [a|an] ${freeLabel} (${LIKE}) ${sampleText} ${fields}`.map(
      ([, sample, found]) => fillTemplate(sample, found),
    ),
  ],
};
