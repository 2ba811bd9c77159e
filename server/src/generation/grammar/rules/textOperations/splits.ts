import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { isCell } from '../../semantics/areas.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import { asSpill, computeText, deferValue } from '../../semantics/templates.ts';
import { createImplicitField, createTextLiteral, type Value } from '../../semantics/values.ts';
import type { Category } from '../nonterminals.ts';
import { source } from '../operations.ts';
import { delimiter } from './rawTexts.ts';
import { assertNoSerial } from './textSteps.ts';

const SPLIT = '(split|separate|break|spread) [up|out|apart]';

const separator = wrapped`[splitting] (at|on|by|using|wherever there is) [each|every] ${delimiter}`;

const direction = phraseTable({
  across:
    '(into|across|over|to) [two|2|three|3] [separate|different|their own|multiple|individual] (columns|cells)|into first [name] and last (name|names)|across [row]|one per (column|cell) [going across]',
  down: '(into|down|to) [separate|different|their own] rows|down (a|one) column|downwards|vertically|one per row',
});

function splitText(text: Value, marker: Value, way: 'across' | 'down' = 'across'): Value {
  return asSpill(
    deferValue('text', [text], (scope) => {
      assertValid(isCell(resolveField(text, scope).area), 'a split of several cells');
      assertNoSerial(text, scope);

      const parts =
        way === 'across'
          ? computeText`TEXTSPLIT(${text},${marker})`
          : computeText`TEXTSPLIT(${text},,${marker})`;
      const isComma = marker.kind === 'text' && /^[,;]$/.test(marker.value);
      // A list that people type usually has a space after each comma.
      return isComma ? computeText`TRIM(${parts})` : parts;
    }),
  );
}

const splitSource = choice(
  source,
  phrase('').map((): Value => createImplicitField('unknown')),
);

export const splits: Category = {
  decisions: [
    pattern`${SPLIT} ${splitSource} [up|apart] ${separator} [,] ${optional(direction)}`.map(
      ([text, marker, way]) => splitText(text, marker, way),
    ),
    pattern`${SPLIT} ${splitSource} [up|apart] ${direction} [,] ${separator}`.map(
      ([text, way, marker]) => splitText(text, marker, way),
    ),
    wrapped`${SPLIT} ${source} into first [name] and last (name|names) [columns]`.map((text) =>
      splitText(text, createTextLiteral(' ')),
    ),
    pattern`${SPLIT} ${source} into [separate] words [,] ${optional(direction)}`.map(
      ([text, way]) => splitText(text, createTextLiteral(' '), way),
    ),
  ],
};
