import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { assertUnambiguous } from '../../semantics/Reading.ts';
import { computeText } from '../../semantics/templates.ts';
import { createTextLiteral, type Step, type Value } from '../../semantics/values.ts';
import { freeLabel } from '../labels.ts';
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
import {
  enclosedText,
  extractItem,
  extractSide,
  instance,
  type Occurrence,
  occurrence,
  type Side,
  side,
  textOnSide,
  toSideStep,
} from './delimitedParts.ts';
import { delimiter, symbol } from './rawTexts.ts';
import { CHARACTER, createTextStep } from './textSteps.ts';

// Parts of a text, by position or by delimiter.

export const PART =
  'everything|anything|all|text|part|bit|stuff|portion|piece|what is|whatever is|what comes|whatever comes|characters';

export const SPACE = createTextLiteral(' ');

export const end = phraseTable({
  LEFT: 'first|leftmost|left|leading',
  RIGHT: 'last|rightmost|right|final|trailing',
});

/** "3 letters", or "letter" for one. */
export const characterCount = choice(
  wrapped`${count} (${CHARACTER})`,
  phrase('character|char|letter|digit').map(() => 1),
);

/** What the counted characters must be for "the first 3 digits" to be the first 3 characters. */
function findCharacterClass(description: string): RegExp | undefined {
  if (/\b(first|last) (\w+ )?digits?\b/i.test(description)) return /^\d+$/;
  return /\b(first|last) (\w+ )?letters?\b/i.test(description) ? /^\p{L}+$/u : undefined;
}

function extractEnd(
  [name, length]: readonly ['LEFT' | 'RIGHT', Value | number],
  characterClass = /^/,
): Step {
  return createTextStep((text, scope) => {
    const samples = scope.reading.getFacts('sample');

    const sampleEnds =
      typeof length === 'number'
        ? samples.map((sample) =>
            name === 'LEFT' ? sample.text.slice(0, length) : sample.text.slice(-length),
          )
        : [];
    assertUnambiguous(
      sampleEnds.every((part) => characterClass.test(part)),
      'a sample that has other characters at that end',
    );
    return name === 'LEFT'
      ? computeText`LEFT(${text},${length})`
      : computeText`RIGHT(${text},${length})`;
  });
}

function extractSpan(first: number, length: Value | number): Step {
  return createTextStep((text) => computeText`MID(${text},${first},${length})`);
}

const POSITION = 'position|character|char|letter|digit';

const position = choice(
  wrapped`(${POSITION}) ${integer}`,
  wrapped`${ordinal} [${POSITION}|one]`,
).filter((found) => found > 0);

const positionSpan = choice(
  pattern`(${CHARACTER}|positions) ${integer} (to|through|-) ${integer}`,
  pattern`${ordinal} (to|through|-) ${ordinal} (${CHARACTER})`,
  pattern`${ordinal} and ${ordinal} (${CHARACTER})`.filter(([first, last]) => last === first + 1),
).filter(([first, last]) => first > 0 && last > first);

const positionalPart = choice<Step>(
  pattern`${end} ${characterCount}`.map(([name, length], { description }) =>
    extractEnd([name, length], findCharacterClass(description)),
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
);

/** "The city after the comma" is all that follows it, unlike "the word" or "the first item". */
const partName = freeLabel.filter(({ text }, { description }) => {
  // "The number after the dash" is text or a number, so another clause has to tell.
  if (/\bnumber$/i.test(text)) return /\bas (a |an )?(\w+ )?(number|text)\b/i.test(description);
  return !/\b(word|letter|first|last|second|day|month)s?\b(?! name)/i.test(text);
});

const symbolOccurrence = occurrence.filter(
  ({ marker }) => marker.kind === 'text' && !/\w/.test(marker.value),
);

/** "The year after the first dash" of "INV-2024-001" is one item instead of all the rest. */
function extractNamedItem(found: Side, boundary: Occurrence): Step {
  return createTextStep((text, { reading }) => {
    const marker = boundary.marker.kind === 'text' ? boundary.marker.value : '';
    const isOuterItem = reading.getFacts('sample').every((sample) => {
      const markerCount = sample.text.split(marker).length - 1;
      const position = boundary.instance === -1 ? markerCount : boundary.instance;
      return marker === ' ' || position === (found === 'after' ? markerCount : 1);
    });
    const part = toSideStep([found, boundary])(text);
    assertUnambiguous(part && isOuterItem, 'a named item with further items beside it');
    return part;
  });
}

const delimitedPart = choice<Step>(
  wrapped`(${PART}) ${textOnSide}`,
  wrapped`(${PART}|code|value) [that is] ${enclosedText}`,
  pattern`${partName} ${side} ${symbolOccurrence}`
    .map(([, found, boundary]) => extractNamedItem(found, boundary))
    .withCost(1),
  pattern`${characterCount} [right|straight] after ${occurrence}`.map(([length, boundary]) =>
    createTextStep((text) => computeText`LEFT(${extractSide(text, 'after', boundary)},${length})`),
  ),
  wrapped`[${PART}] from ${symbol} (on|onwards|onward|to end) [[,] including (it|@ [sign|symbol]) [itself]]`.map(
    (marker) =>
      createTextStep((text) => computeText`MID(${text},FIND(${marker},${text}),LEN(${text}))`),
  ),
);

const words = choice<Step>(
  wrapped`${instance} word`.map((found) =>
    createTextStep((text) => extractItem(computeText`TRIM(${text})`, SPACE, found)),
  ),
  wrapped`first ${integer.filter((found) => found > 1)} words`.map((wordCount) =>
    createTextStep(
      (text) => computeText`IFERROR(TEXTBEFORE(TRIM(${text})," ",${wordCount}),TRIM(${text}))`,
    ),
  ),
);

export const textPart = choice(positionalPart, delimitedPart, words);

/** "The last 4 of A2" counts characters, and "the first 1000 of A2" is an amount. */
const MAX_BARE_LENGTH = 16;
const ITEM = 'part|piece|item|section|segment|chunk|value|element|field|bit';
const SEPARATED = '[when|if] (split|separated|divided|delimited) (by|on|at|with)|between';

/** These name their text in the middle: "the part of A2 after the dash". */
const splitPart = choice<readonly [Step, Value]>(
  pattern`${end} ${integer.filter((length) => length <= MAX_BARE_LENGTH)} (of|from) ${cellField}`.map(
    ([name, length, text]) => [extractEnd([name, length]), text],
  ),
  pattern`(${PART}) (of|in|from) ${source} [that is] ${choice(textOnSide, enclosedText)}`.map(
    ([text, apply]) => [apply, text],
  ),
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

const definition = choice(textPart, enclosedText, textOnSide);
const resultName = choice<unknown>(freeLabel, phrase('numeric|letter|number'));

/** The noun only names the result: "the street part of H2, everything before the comma". */
const definedPart =
  pattern`[${EXTRACT}] ${resultName} [part|bit|portion] (of|from|out of) ${cellField} ${choice(
    wrapped`(,|:|-|=|.) [(it|that|which) is|its|so|ie] [always] ${definition}`,
    wrapped`\( ${definition} \)`,
  )}`.map(([, text, apply]) => apply(text));

const IF_ABSENT =
  '(if|when) (there is (no|not [a|any]) (space|dash|hyphen|comma|slash|dot|colon|underscore|one)|there is none|it has none)';
const WHOLE_TEXT =
  '[return|show|give|keep|use|leave] [me] (whole (thing|cell|text|name|value)|it as [it] is|original [text|value])';

export const textParts = mergeCategories(
  defineNoun(textPart),
  {
    operands: [splitPart],
    requests: [wrapped`${EXTRACT} ${splitPart}`],
    decisions: [definedPart.withCost(2)],
  },
  defineOptions({
    wholeIfAbsent: `${IF_ABSENT} [,] ${WHOLE_TEXT}|[or] ${WHOLE_TEXT} ${IF_ABSENT}`,
  }),
);
