import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { assertValid, type Reading } from '../../semantics/Reading.ts';
import { computeText } from '../../semantics/templates.ts';
import {
  createNumberLiteral,
  createTextLiteral,
  type Step,
  type Value,
} from '../../semantics/values.ts';
import { ordinal } from '../numbers.ts';
import { delimiter, fragment } from './rawTexts.ts';
import { createTextStep } from './textSteps.ts';

// The text before, after or between delimiters.

export type Side = 'before' | 'after';

export interface Occurrence {
  marker: Value;
  /** One-based; -1 is the last. */
  instance: number;
}

export const instance = choice(
  ordinal,
  phrase('last|final').map(() => -1),
);

export const occurrence = pattern`[any] ${optional(instance)} ${choice(delimiter, fragment)}`.map(
  ([found = 1, marker]): Occurrence => ({ marker, instance: found }),
);

export const side = phraseTable<Side>({
  before: '[that] [comes|is] (before|in front of|[to] left of)|up (to|until)',
  after: '[that] [comes|is] (after|following|[to] right of)',
});

/** Each key is an opening and a closing character. */
export const brackets = phraseTable({
  '()': '([round] brackets|parentheses|parenthesis|parens) [\\( \\)]|\\( [and] \\)',
  '[]': 'square brackets [\\[ \\]]',
  '{}': 'curly (brackets|braces)|braces',
  '<>': 'angle brackets',
  '""': '[straight] [double] quotes|(quote|quotation) marks',
  "''": 'single quotes',
});

export function extractSide(
  text: Value,
  found: Side,
  { marker, instance: position }: Occurrence,
): Value {
  const args = position === 1 ? [text, marker] : [text, marker, createNumberLiteral(position)];
  return callFunction('text', found === 'before' ? 'TEXTBEFORE' : 'TEXTAFTER', args);
}

/** The `position`th of the items that `marker` separates. A text without `marker` is one item. */
export function extractItem(text: Value, marker: Value, position: number): Value {
  if (position === -1) return computeText`TEXTAFTER(${marker}&${text},${marker},-1)`;

  const rest =
    position === 1 ? text : extractSide(text, 'after', { marker, instance: position - 1 });
  return computeText`TEXTBEFORE(${rest}&${marker},${marker})`;
}

/** True if every sample has a space after `marker`, as "Lopez, Maria" has. */
function isFollowedBySpace(marker: Value, reading: Reading): boolean {
  const samples = reading.getFacts('sample');
  if (marker.kind !== 'text' || marker.value.trim() === '' || samples.length === 0) return false;
  return samples.every(({ text }) => text.includes(`${marker.value} `));
}

export function toSideStep([found, boundary]: readonly [Side, Occurrence]): Step {
  return createTextStep((text, { reading }) => {
    const part = extractSide(text, found, boundary);
    const result =
      found === 'after' && isFollowedBySpace(boundary.marker, reading)
        ? computeText`TRIM(${part})`
        : part;
    return reading.takeOption('wholeIfAbsent') ? computeText`IFERROR(${result},${text})` : result;
  });
}

/** "After the second dash". */
export const textOnSide = pattern`${side} ${occurrence}`.map(toSideStep);

function toEnclosedStep([opening, closing]: readonly [Occurrence, Occurrence]): Step {
  return createTextStep((text) => {
    const isSameMarker = JSON.stringify(opening.marker) === JSON.stringify(closing.marker);
    assertValid(
      isSameMarker ? opening.instance > 0 : Math.abs(closing.instance) === 1,
      'an occurrence that may count from either position',
    );

    const skippedCount = isSameMarker && closing.instance > opening.instance ? opening.instance : 0;
    return extractSide(extractSide(text, 'after', opening), 'before', {
      ...closing,
      instance: closing.instance - skippedCount,
    });
  });
}

function createOccurrence(marker: Value | string, position = 1): Occurrence {
  return {
    marker: typeof marker === 'string' ? createTextLiteral(marker) : marker,
    instance: position,
  };
}

/** "Between the dash and the dot", "in brackets". */
export const enclosedText = choice<readonly [Occurrence, Occurrence]>(
  pattern`between ${occurrence} and [next|following] ${occurrence} [after (it|that)]`,
  pattern`after ${occurrence} [and|but] (before|up to) [next] ${occurrence}`,
  pattern`between ${ordinal} and ${ordinal} ${delimiter}`.map(([first, second, marker]) =>
    first < second ? [createOccurrence(marker, first), createOccurrence(marker, second)] : null,
  ),
  wrapped`between (two|2) ${delimiter}`.map((marker) => [
    createOccurrence(marker),
    createOccurrence(marker),
  ]),
  wrapped`(in|inside [of]|within|between) ${brackets}`.map((pair) => [
    createOccurrence(pair.charAt(0)),
    createOccurrence(pair.charAt(1)),
  ]),
).map(toEnclosedStep);
