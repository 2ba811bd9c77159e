import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { isCell } from '../../semantics/areas.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, computeText, deferValue } from '../../semantics/templates.ts';
import { createTextLiteral, isField, type Step, type Value } from '../../semantics/values.ts';
import { freeLabel } from '../labels.ts';
import {
  cellField,
  defineNoun,
  defineOptions,
  forbidWord,
  mergeCategories,
  restrictStep,
  source,
} from '../operations.ts';
import { letterText, lowerCaseText } from '../texts.ts';
import { delimiter, fragment } from './rawTexts.ts';

// Counts and positions within the text of one cell.

const HOW_MANY = 'number of|how many|count [of|number of|how many]';

/** For a column, "how many words" and "how many dashes" could count its cells or their total. */
function createMeasure(build: (text: Value, scope: Scope) => Value): Step {
  return restrictStep(['text'], (text) =>
    deferValue('number', [text], (scope) => {
      const isPerRow =
        !isField(text) ||
        isCell(resolveField(text, scope).area) ||
        scope.reading.getFacts('fillDown').length + scope.reading.getFacts('spill').length > 0;
      assertValid(isPerRow, 'a measure of a whole column');
      return build(text, scope);
    }),
  );
}

function countOccurrences(text: Value, target: Value): Value {
  const removedLength = computeNumber`LEN(${text})-LEN(SUBSTITUTE(${text},${target},""))`;
  const length = target.kind === 'text' ? target.value.length : 1;
  return length === 1 ? removedLength : computeNumber`${removedLength}/${length}`;
}

const length = createMeasure((text, { reading }) => {
  if (reading.takeOption('withoutSpaces')) return computeNumber`LEN(SUBSTITUTE(${text}," ",""))`;
  reading.takeOption('withSpaces');
  return computeNumber`LEN(${text})`;
});

function countItems(text: Value, separator: Value): Value {
  return computeNumber`IF(${text}="",0,${countOccurrences(text, separator)}+1)`;
}

const wordCount = createMeasure((text) =>
  countItems(computeText`TRIM(${text})`, createTextLiteral(' ')),
);

function toOccurrenceCount(target: Value): Step {
  return createMeasure((text, { reading }) => {
    const hasLetters = target.kind === 'text' && /\p{L}/u.test(target.value);
    if (!hasLetters || reading.takeOption('caseSensitive')) return countOccurrences(text, target);
    return countOccurrences(computeText`LOWER(${text})`, {
      ...target,
      value: target.value.toLowerCase(),
    });
  });
}

function toPosition(target: Value): Step {
  const hasLetters =
    target.kind === 'text' && /\p{L}/u.test(target.value) && !/[*?~]/.test(target.value);
  return createMeasure((text, { reading }) =>
    hasLetters && !reading.takeOption('caseSensitive')
      ? computeNumber`SEARCH(${target},${text})`
      : computeNumber`FIND(${target},${text})`,
  );
}

const target = choice<Value>(
  delimiter,
  fragment,
  wrapped`word ${lowerCaseText}`,
  wrapped`letter ${letterText}`,
  phrase('letter a').map(() => createTextLiteral('a')),
);

const ARE_THERE = '[are [there]|there are|long]';

const separatedBy = choice<Value>(
  wrapped`(separated|split|divided) (by|with) ${delimiter}`,
  wrapped`${delimiter} separated`,
  phrase('comma-separated').map(() => createTextLiteral(',')),
);

const measure = choice<Step>(
  phrase(
    `(character|char|letter) count|(text|character) length|len|(${HOW_MANY}) (characters|chars|letters) ${ARE_THERE}`,
  ).map(() => length),
  phrase(`word count|(${HOW_MANY}) words ${ARE_THERE}`).map(() => wordCount),
  wrapped`(${HOW_MANY}) ${delimiter} ${ARE_THERE}`.map(toOccurrenceCount),
  wrapped`(${HOW_MANY}) times [does] ${target} (appear|appears|occur|occurs|(show|shows) up|is)`.map(
    toOccurrenceCount,
  ),
  wrapped`(position|location) of [first] ${target}`.map(toPosition),
  pattern`(${HOW_MANY}) ${separatedBy} ${freeLabel} ${ARE_THERE}`.map(([separator]) =>
    createMeasure((text) => countItems(text, separator)),
  ),
);

export const measures = mergeCategories(
  defineNoun(measure.withCost(-2), 'of|in|for|inside|within'),
  // "The length in A2", and a length beside a width, is a dimension that the cell holds.
  defineNoun(
    forbidWord(/^(width|height|depth|breadth)$/, phrase('length'))
      .map(() => length)
      .withCost(-2),
    'of',
  ),
  {
    decisions: [
      pattern`(${HOW_MANY}) ${freeLabel} ${ARE_THERE} in ${cellField} [,|.] [if] [they are] ${separatedBy}`.map(
        ([, text, separator]) => createMeasure((input) => countItems(input, separator))(text),
      ),
    ],
    requests: [
      wrapped`how many (characters|chars|letters) (does|is) ${source} [have|long]`.map(length),
      wrapped`how many words does ${source} have`.map(wordCount),
      pattern`[at] (what|which) [character] position is [first] ${target} in ${source}`.map(
        ([found, text]) => toPosition(found)(text),
      ),
    ],
  },
  defineOptions({
    withoutSpaces:
      '(not (counting|including)|excluding|ignoring|without [counting]|do not count) spaces',
    withSpaces: '(including|counting) spaces|spaces (included|count [too])',
  }),
);
