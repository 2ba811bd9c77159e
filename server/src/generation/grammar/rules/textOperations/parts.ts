import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { computeText } from '../../semantics/templates.ts';
import type { Step, Value } from '../../semantics/values.ts';
import { integer, ordinal } from '../numbers.ts';
import {
  applyStep,
  cellField,
  count,
  defineNoun,
  defineOptions,
  EXTRACT,
  mergeCategories,
  source,
} from '../operations.ts';
import { delimiter, fragment, symbol } from './rawTexts.ts';
import { CHARACTER, createTextStep } from './textSteps.ts';
import { freeLabel } from '../labels.ts';

// Parts of a text, by position or by delimiter.

export type Side = 'before' | 'after';

/** A delimiter and which of its occurrences is meant; -1 is the last. */
export interface Occurrence {
  marker: Value;
  instance: number;
}

export const PART =
  'everything|anything|all|text|part|bit|stuff|portion|piece|what is|whatever is|what comes|whatever comes|characters|number';

export const end = phraseTable({
  LEFT: 'first|leftmost|left|leading',
  RIGHT: 'last|rightmost|right|final|trailing',
});

/** "3 letters", or "letter" for one. */
export const characterCount = choice(
  wrapped`${count} (${CHARACTER})`,
  phrase('character|char|letter|digit').map(() => 1),
);

const instance = choice(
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

export function extractSide(
  text: Value,
  found: Side,
  { marker, instance: number }: Occurrence,
): Value {
  if (found === 'before') {
    return number === 1
      ? computeText`TEXTBEFORE(${text},${marker})`
      : computeText`TEXTBEFORE(${text},${marker},${number})`;
  }
  return number === 1
    ? computeText`TEXTAFTER(${text},${marker})`
    : computeText`TEXTAFTER(${text},${marker},${number})`;
}

/** The `position`th of the parts that `marker` separates; -1 is the last. One part is enough. */
export function extractItem(text: Value, marker: Value | string, position: number): Value {
  if (position === -1) return computeText`TEXTAFTER(${marker}&${text},${marker},-1)`;
  if (position === 1) return computeText`TEXTBEFORE(${text}&${marker},${marker})`;

  const rest =
    position === 2
      ? computeText`TEXTAFTER(${text},${marker})`
      : computeText`TEXTAFTER(${text},${marker},${position - 1})`;
  return computeText`TEXTBEFORE(${rest}&${marker},${marker})`;
}

/** With the option, a text that lacks the delimiter is returned whole. */
export function toSideStep([found, marker]: readonly [Side, Occurrence]): Step {
  return createTextStep((text, { reading }) => {
    const part = extractSide(text, found, marker);
    const samples = reading.getFacts('sample');
    const separator = marker.marker.kind === 'text' ? `${marker.marker.value} ` : '';
    const isPadded =
      found === 'after' &&
      samples.length > 0 &&
      samples.every(({ text: sample }) => sample.includes(separator));
    const result = isPadded && separator.trim() !== '' ? computeText`TRIM(${part})` : part;
    return reading.takeOption('wholeIfAbsent') ? computeText`IFERROR(${result},${text})` : result;
  });
}

function extractBetween([opening, closing]: readonly [Occurrence, Occurrence]): Step {
  return createTextStep((text) => {
    const isSameMarker = JSON.stringify(opening.marker) === JSON.stringify(closing.marker);
    const instanceAfter =
      isSameMarker && closing.instance > opening.instance
        ? closing.instance - opening.instance
        : closing.instance;
    assertValid(
      isSameMarker || Math.abs(closing.instance) === 1,
      'an occurrence that may count from either position',
    );
    return extractSide(extractSide(text, 'after', opening), 'before', {
      ...closing,
      instance: instanceAfter,
    });
  });
}

export const brackets = phraseTable({
  '()': '([round] brackets|parentheses|parenthesis|parens) [\\( \\)]|\\( [and] \\)',
  '[]': 'square brackets [\\[ \\]]',
  '{}': 'curly (brackets|braces)|braces',
  '<>': 'angle brackets',
  '""': '[straight] [double] quotes|(quote|quotation) marks',
  "''": 'single quotes',
});

function toOccurrence(value: string, number = 1): Occurrence {
  return { marker: { kind: 'text', value }, instance: number };
}

const enclosure = choice<readonly [Occurrence, Occurrence]>(
  pattern`between ${occurrence} and [next|following] ${occurrence} [after (it|that)]`,
  pattern`after ${occurrence} [and|but] (before|up to) [next] ${occurrence}`,
  pattern`between ${ordinal} and ${ordinal} ${delimiter}`.map(([first, second, marker]) =>
    first < second
      ? [
          { marker, instance: first },
          { marker, instance: second },
        ]
      : null,
  ),
  wrapped`between (two|2) ${delimiter}`.map((marker) => [
    { marker, instance: 1 },
    { marker, instance: 1 },
  ]),
  wrapped`(in|inside [of]|within|between) ${brackets}`.map((pair) => [
    toOccurrence(pair.charAt(0)),
    toOccurrence(pair.charAt(1)),
  ]),
);

const POSITION = 'position|character|char|letter|digit';
const position = choice(
  wrapped`(${POSITION}) ${integer}`,
  wrapped`${ordinal} [${POSITION}|one]`,
).filter((found) => found > 0);

function extractSpan(first: number, length: Value | number): Step {
  return createTextStep((text) => computeText`MID(${text},${first},${length})`);
}

const positionSpan = choice(
  pattern`(${CHARACTER}|positions) ${integer} (to|through|-) ${integer}`,
  pattern`${ordinal} (to|through|-) ${ordinal} (${CHARACTER})`,
  pattern`${ordinal} and ${ordinal} (${CHARACTER})`.filter(([first, last]) => last === first + 1),
).filter(([first, last]) => first > 0 && last > first);

/** "The city after the comma" is all that follows it, unlike "the word" or "the first item". */
const partName = freeLabel.filter(
  ({ text }) => !/\b(word|letter|first|last|second)s?\b(?! name)/i.test(text),
);

export const textPart = choice<Step>(
  wrapped`[${PART}] from ${symbol} (on|onwards|onward|to end) [[,] including (it|@ [sign|symbol]) [itself]]`.map(
    (marker) =>
      createTextStep((text) => computeText`MID(${text},FIND(${marker},${text}),LEN(${text}))`),
  ),
  pattern`${partName} ${side} ${occurrence.filter(({ marker }) => marker.kind === 'text' && !/\w/.test(marker.value))}`
    .map(([, found, marker]) => toSideStep([found, marker]))
    .withCost(1),
  pattern`${end} ${choice(characterCount, count.withCost(3))}`.map(([name, length]) =>
    createTextStep((text) =>
      name === 'LEFT'
        ? computeText`LEFT(${text},${length})`
        : computeText`RIGHT(${text},${length})`,
    ),
  ),
  wrapped`${ordinal.filter((found) => found > 1)} (character|char|letter|digit)`.map((first) =>
    extractSpan(first, 1),
  ),
  positionSpan.map(([first, last]) => extractSpan(first, last - first + 1)),
  pattern`${characterCount} [,] [starting|beginning] (at|from) ${position}`.map(([length, first]) =>
    extractSpan(first, length),
  ),
  wrapped`[${PART}] from ${position} (on|onwards|onward|to end)`.map((first) =>
    createTextStep((text) => computeText`MID(${text},${first},LEN(${text}))`),
  ),
  pattern`(${PART}) ${side} ${occurrence}`.map(toSideStep),
  pattern`${characterCount} [right|straight] after ${occurrence}`.map(([length, marker]) =>
    createTextStep((text) => computeText`LEFT(${extractSide(text, 'after', marker)},${length})`),
  ),
  wrapped`(${PART}|code|value) [that is] ${enclosure}`.map(extractBetween),
  wrapped`${instance} word`.map((found) =>
    createTextStep((text) => extractItem(computeText`TRIM(${text})`, ' ', found)),
  ),
  wrapped`first ${integer.filter((found) => found > 1)} words`.map((wordCount) =>
    createTextStep(
      (text) => computeText`IFERROR(TEXTBEFORE(TRIM(${text})," ",${wordCount}),TRIM(${text}))`,
    ),
  ),
);

const restatedPart = choice(
  textPart,
  enclosure.map(extractBetween),
  pattern`${side} ${occurrence}`.map(toSideStep),
);

const ITEM = 'part|piece|item|section|segment|chunk|value|element|field|bit';
const SEPARATED = '[when|if] (split|separated|divided|delimited) (by|on|at|with)|between';

/** These name their text in the middle: "the part of A2 after the dash". */
const splitPart = choice<readonly [Step, Value]>(
  pattern`(${PART}) (of|in|from) ${source} ${pattern`${side} ${occurrence}`.map(toSideStep)}`.map(
    ([text, apply]) => [apply, text],
  ),
  pattern`(${PART}) (of|in|from) ${source} [that is] ${enclosure}`.map(([text, pair]) => [
    extractBetween(pair),
    text,
  ]),
  pattern`${characterCount} (of|in|from|out of) ${source} [,] (starting|beginning) (at|from) ${position}`.map(
    ([length, text, first]) => [extractSpan(first, length), text],
  ),
  pattern`${instance} (${ITEM}) (of|in|from) ${source} [,] (${SEPARATED}) ${delimiter}`.map(
    ([found, text, marker]) => [
      createTextStep((input) => computeText`TRIM(${extractItem(input, marker, found)})`),
      text,
    ],
  ),
).map(applyStep);

const NOT_THERE = `(if|when) (there is (no|not [a|any]) (space|dash|hyphen|comma|slash|dot|colon|underscore|one)|there is none|it has none)`;
const WHOLE =
  '[return|show|give|keep|use|leave] [me] (whole (thing|cell|text|name|value)|it as [it] is|original [text|value])';

export const textParts = mergeCategories(
  defineNoun(textPart),
  {
    operands: [splitPart],
    requests: [wrapped`${EXTRACT} ${splitPart}`],
    // The noun only names the result: "the street part of H2, everything before the comma".
    decisions: [
      pattern`[${EXTRACT}] ${choice<unknown>(freeLabel, phrase('numeric|letter|number'))} [part|bit|portion] (of|from|out of) ${cellField} ${choice(wrapped`(,|:|-|=|.) [(it|that|which) is|its|so|ie] [always] ${restatedPart}`, wrapped`\( ${restatedPart} \)`)}`
        .map(([, text, apply]) => apply(text))
        .withCost(2),
    ],
  },
  defineOptions({ wholeIfAbsent: `${NOT_THERE} [,] ${WHOLE}|[or] ${WHOLE} ${NOT_THERE}` }),
);
