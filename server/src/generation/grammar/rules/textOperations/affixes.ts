import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { computeText } from '../../semantics/templates.ts';
import { createTextLiteral, type Step, type Value } from '../../semantics/values.ts';
import { field } from '../fields.ts';
import {
  applyStep,
  cellField,
  count,
  defineCommand,
  defineStep,
  IT,
  mergeCategories,
  wholeSource,
} from '../operations.ts';
import { digitsText, lowerCaseText } from '../texts.ts';
import { concatenate } from './concatenation.ts';
import { brackets } from './delimitedParts.ts';
import { delimiter, explicitText, fragment } from './rawTexts.ts';

// Text added before, after or around a value, and repeated text.

const ADD = 'add|put|stick|tack|insert';
const AT_START = '(in|at|to|on|onto) [very] (front|start|beginning)|before';
const AT_END = '(at|to|on|onto) [very] end|after';

/** "A comma after the city in A2" can stand inside the cell. */
function isInsertion(affix: Value, text: Value): boolean {
  return (
    affix.kind === 'text' &&
    /^[ ,.-]+$/.test(affix.value) &&
    (text.kind === 'implicit' || (text.kind === 'field' && text.label !== null))
  );
}

function prepend(prefix: Value): Step {
  return (text) => (isInsertion(prefix, text) ? null : concatenate([prefix, text]));
}

function append(suffix: Value): Step {
  return (text) => (isInsertion(suffix, text) ? null : concatenate([text, suffix]));
}

const literal = choice<Value>(
  wrapped`[a] ${digitsText}`.withCost(2),
  delimiter,
  explicitText,
  // A bare word such as Dear may or may not need a space.
  fragment.filter(({ value }) => !/^\p{Lu}\p{Ll}+$/u.test(value)),
  wrapped`${fragment} (and|plus|then) a space`.map(({ value }) => createTextLiteral(`${value} `)),
  wrapped`a space (and|plus|then) ${fragment}`.map(({ value }) => createTextLiteral(` ${value}`)),
);

const prefix = literal.map(prepend);
const suffix = literal.map(append);

const enclosure = brackets.map(
  ([opening = '', closing = '']): Step =>
    (text) =>
      concatenate([createTextLiteral(opening), text, createTextLiteral(closing)]),
);

/** "With a space" marks even a plain word as text: "put km after C2 with a space". */
const spacedAffix =
  pattern`(${ADD}) ${choice(fragment, lowerCaseText)} ${phraseTable({ start: AT_START, end: AT_END })} [of] ${wholeSource} [,] with a space [[in] between]`.map(
    ([{ value }, side, text]) =>
      concatenate(
        side === 'start'
          ? [createTextLiteral(`${value} `), text]
          : [text, createTextLiteral(` ${value}`)],
      ),
  );

/** "A2 with B2 in brackets" has a space before the bracket, as in prose. */
const bracketedSuffix =
  pattern`(with|then|followed by) ${cellField} [after it] in ${brackets} [after [it]]`.map(
    ([note, [opening = '', closing = '']]): Step =>
      (text) =>
        concatenate([text, createTextLiteral(` ${opening}`), note, createTextLiteral(closing)]),
  );

const repeated = choice<Value>(literal, field);
const repeatCount = choice(
  wrapped`once (for (each|every)|per) ${cellField}`,
  wrapped`${count} times`,
  wrapped`(as many times as|number of times in) ${count} [says]`,
);

const repetition = choice(
  pattern`repeat ${repeated} ${repeatCount}`,
  pattern`${repeated} repeated ${repeatCount}`,
).map(([text, times]) => computeText`REPT(${text},${times})`);

export const affixes = mergeCategories(
  defineCommand(
    choice(wrapped`(${ADD}) ${prefix} (${AT_START})`, wrapped`(${ADD}) ${suffix} (${AT_END})`),
    '[of]',
  ),
  defineStep(wrapped`(wrap|wrapped|enclose|surround|put) [${IT}] (in|with|inside) ${enclosure}`),
  {
    requests: [
      spacedAffix,
      repetition,
      pattern`(prepend|prefix) ${prefix} to ${wholeSource}`.map(applyStep),
      pattern`append ${suffix} (to|onto) [end of] ${wholeSource}`.map(applyStep),
      pattern`(put|add) ${enclosure} (around|round) ${wholeSource}`.map(applyStep),
      pattern`(prefix|prepend) ${wholeSource} with ${prefix}`.map(([text, apply]) => apply(text)),
      pattern`(wrap|enclose|surround|put) ${wholeSource} (in|with|inside) ${enclosure}`.map(
        ([text, apply]) => apply(text),
      ),
    ],
    steps: [
      wrapped`[with] ${prefix} [added] (in front|at (start|front|beginning)) [of (${IT})]`,
      wrapped`(prefixed (with|by)|prefix (${IT}) with|with prefix) ${prefix}`,
      wrapped`[with] ${suffix} [added] ((at|on) end|after [it])`,
      wrapped`(followed by|append) ${suffix}`.withCost(2),
      wrapped`add ${delimiter}`.map(append).withCost(2),
      bracketedSuffix.withCost(-1),
    ],
  },
);
