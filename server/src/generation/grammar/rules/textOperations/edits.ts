import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { dependsOnRows } from '../../semantics/rangeScope.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { computeNumber, computeText } from '../../semantics/templates.ts';
import { hasTrait } from '../../semantics/traits.ts';
import {
  createNumberLiteral,
  createTextLiteral,
  EMPTY_TEXT,
  type Step,
  type TextLiteral,
  type Value,
} from '../../semantics/values.ts';
import { createList } from '../equalities.ts';
import { step } from '../nonterminals.ts';
import { ordinal } from '../numbers.ts';
import {
  applyStep,
  cellField,
  count,
  defineCommand,
  defineNoun,
  defineStep,
  IT,
  mergeCategories,
  requireWord,
  source,
} from '../operations.ts';
import { digitsText, letterText, lowerCaseText } from '../texts.ts';
import { brackets, occurrence, side, toSideStep } from './delimitedParts.ts';
import { characterCount, end, PART } from './parts.ts';
import { delimiter, fragment, symbol } from './rawTexts.ts';
import { CHARACTER, combineSteps, createTextStep } from './textSteps.ts';

// Removing and replacing parts of a text.

export const REMOVE =
  'remove|removing|strip [out|off]|delete|drop|get rid of|take (out|off|away)|cut (off|out)|chop [off]|trim [off]|lose|clean (out|up)|knock off|erase';
const FROM = 'from|in|off [of]|out of|of|on';

const EXTRA_SPACES = `(extra|excess|stray|unwanted|spare|double|unnecessary|additional) (spaces|whitespace|spacing)
  |(leading and trailing|trailing and leading|leading / trailing) (spaces|whitespace)
  |[extra] spaces (at|from|on) (start and end|beginning and end|both ends|either end|ends)|spaces before and after`;

const trim = createTextStep((text) => computeText`TRIM(${text})`);

function substitute(target: Value, replacement: Value, instance?: number): Step {
  return createTextStep((text, scope) => {
    // "Remove Bob from column A" can mean his rows.
    const removesWord =
      target.kind === 'text' && /^\p{L}+$/u.test(target.value) && replacement === EMPTY_TEXT;
    assertValid(!removesWord || !dependsOnRows(text, scope), 'a word removed from a column');
    return instance
      ? computeText`SUBSTITUTE(${text},${target},${replacement},${instance})`
      : computeText`SUBSTITUTE(${text},${target},${replacement})`;
  });
}

function cutEnd(text: Value, name: 'LEFT' | 'RIGHT', length: Value | number): Value {
  if (name === 'RIGHT') return computeText`LEFT(${text},LEN(${text})-${length})`;
  const start = typeof length === 'number' ? length + 1 : computeNumber`${length}+1`;
  return computeText`MID(${text},${start},LEN(${text}))`;
}

/** Leaves a text that lacks the affix unchanged. */
function removeAffix([affix, name]: readonly [TextLiteral, 'LEFT' | 'RIGHT']): Step {
  return createTextStep((text) => {
    const { length } = affix.value;
    const actual = callFunction('text', name, [text, createNumberLiteral(length)]);
    return computeText`IF(${actual}=${affix},${cutEnd(text, name, length)},${text})`;
  });
}

const target = choice<Value>(delimiter, fragment, wrapped`word ${lowerCaseText}`);
const ALL = '[all [of]|every [single]|any|each]';

const targets = createList(
  choice<Value[]>(
    wrapped`${ALL} ${target}`.map((found) => [found]),
    wrapped`${ALL} ${brackets.filter(([opening, closing]) => opening !== closing)}`.map((pair) =>
      [...pair].map((value) => ({ kind: 'text', value })),
    ),
  ),
  'and|or',
).map((found) => found.flat());

const affix = choice(symbol, fragment).filter(({ value }) => value !== ' ');

const atEnd = phraseTable({
  LEFT: '(from|off|at|on) (front|start|beginning|left)',
  RIGHT: '(from|off|at|on) (end|back|right)',
});

/** What a text can be without. */
const removable = choice<Step>(
  wrapped`${ALL} ${phrase(EXTRA_SPACES)}`.map(() => trim),
  targets.map((found) => combineSteps(found.map((text) => substitute(text, EMPTY_TEXT)))),
  pattern`${end} ${characterCount}`.map(([name, length]) =>
    createTextStep((text) => cutEnd(text, name, length)),
  ),
  pattern`${characterCount} ${atEnd}`.map(([length, name]) =>
    createTextStep((text) => cutEnd(text, name, length)),
  ),
  pattern`${affix} ${atEnd}`.map(removeAffix),
  pattern`${affix} ${phraseTable({ LEFT: 'prefix', RIGHT: 'suffix' })}`.map(removeAffix),
  pattern`${phraseTable({ LEFT: 'leading', RIGHT: 'trailing' })} ${affix}`.map(([name, text]) =>
    removeAffix([text, name]),
  ),
  pattern`(${PART}) ${side} ${occurrence} [[,] (and|including|plus) (it|that|itself)]`.map(
    ([found, marker]) => toSideStep([found === 'after' ? 'before' : 'after', marker]),
  ),
  phrase('first and last (character|char|letter|digit|characters|letters)').map(() =>
    createTextStep((text) => computeText`MID(${text},2,LEN(${text})-2)`),
  ),
  phrase('first word').map(() =>
    createTextStep((text) => computeText`TEXTAFTER(TRIM(${text})," ")`),
  ),
  phrase('last word').map(() =>
    createTextStep((text) => computeText`TEXTBEFORE(TRIM(${text})," ",-1)`),
  ),
  phrase('[dot and] [file] extension').map(() =>
    createTextStep((text) => computeText`TEXTBEFORE(${text},".",-1)`),
  ),
);

const replacement = choice<Value>(
  delimiter,
  fragment,
  lowerCaseText,
  digitsText,
  cellField,
  phrase('nothing').map(() => EMPTY_TEXT),
);
const replaced = choice<Value[]>(
  targets,
  choice<Value>(lowerCaseText, digitsText, cellField).map((found) => [found]),
);

const REPLACE = 'replace|replacing|swap [out]|substitute|change|switch|turn';
const WITH = 'with|for|to|into|by';

/** "Change Yes to 1" asks for a number, which SUBSTITUTE does not return. */
function replaceAll(found: Value[], text: Value): Step {
  const replacesWord = found.some((item) => item.kind === 'text' && /\p{L}/u.test(item.value));
  if (replacesWord && text.kind === 'text' && /^\d+$/.test(text.value)) return () => null;
  return combineSteps(found.map((item) => substitute(item, text)));
}

const replaceCommand = choice(
  pattern`(add|put|insert) ${symbol} ${phraseTable({ before: 'before', after: 'after' })} (every|each|all) ${symbol}`.map(
    ([added, position, found]) =>
      substitute(
        found,
        createTextLiteral(
          position === 'after' ? found.value + added.value : added.value + found.value,
        ),
      ),
  ),
  pattern`(${REPLACE}) ${replaced.filter(([first]) => first?.kind !== 'field')} (${WITH}) ${replacement}`.map(
    ([found, text]) => replaceAll(found, text),
  ),
  pattern`(${REPLACE}) [only] ${ordinal} ${target} [only] (${WITH}) ${replacement}`.map(
    ([instance, found, text]) => substitute(found, text, instance),
  ),
);

const cutToLength =
  wrapped`(to|at|after) [a (max|maximum) of|first] ${count} [${CHARACTER}] [max]`.map((length) =>
    createTextStep((text) => computeText`LEFT(${text},${length})`),
  );

const CUT = 'cut|truncate|shorten|limit|trim|chop';

export const edits = mergeCategories(
  defineCommand(wrapped`(${REMOVE}) ${removable}`, FROM),
  defineCommand(replaceCommand, 'in|for|on'),
  defineNoun(wrapped`(everything|all) (but|except [for]|apart from) ${removable}`),
  defineStep(phrase(`[+] (trim [${IT}|spaces]|trimmed)`).map(() => trim)),
  {
    requests: [
      requireWord(
        /^(off|out)$/,
        pattern`(take|cut|knock) ${removable} [off|out] (of|off|from) ${source}`,
      ).map(applyStep),
      pattern`(everything|all) (in|of|from) ${source} (but|except [for]|apart from) ${removable}`.map(
        ([text, apply]) => apply(text),
      ),
      pattern`(${REPLACE}) first ${characterCount} (of|in) ${source} (${WITH}) [a|an] ${choice<Value>(fragment, symbol, digitsText, letterText)}`.map(
        ([length, text, found]) => computeText`REPLACE(${text},1,${length},${found})`,
      ),
      wrapped`trim ${source}`.map(trim),
      pattern`trim (spaces|whitespace) (${FROM}|around) ${source}`
        .map(([text]) => trim(text))
        .withCost(-1),
      pattern`(${REPLACE}) ${replaced} in ${source} (${WITH}) ${replacement}`.map(
        ([found, input, text]) => replaceAll(found, text)(input),
      ),
      pattern`(${REPLACE}) [only] ${ordinal} ${target} in ${source} (${WITH}) ${replacement}`.map(
        ([instance, found, input, text]) => substitute(found, text, instance)(input),
      ),
      pattern`in ${source} [,|:] ${choice(replaceCommand, wrapped`(${REMOVE}) ${removable}`)}`.map(
        ([text, apply]) => apply(text),
      ),
      pattern`(${CUT}) ${source} [off|down] ${cutToLength}`.map(([text, apply]) => apply(text)),
    ],
    // The steps after the noun say what it means.
    decisions: [
      pattern`(make|turn|convert) ${source} [into|to] (a|an) [url] (slug|username|handle|file name|filename|key|id) (,|:|-) ${step}`.map(
        ([text, apply]) => apply(text),
      ),
    ],
    steps: [
      // After a join, "with no spaces" describes the separator.
      wrapped`(without|with no|no) [its] ${removable}`
        .map(
          (apply): Step =>
            (input) =>
              hasTrait(input, 'joined') ? null : apply(input),
        )
        .withCost(2),
      phrase(
        '(without|with no|no) [a] (leading space|space (in front|at (start|front))|spaces around it)',
      ).map(() => trim),
      wrapped`[with] ${removable} (removed|stripped [out]|taken (out|off)|deleted)`,
      pattern`minus ${end} ${characterCount}`.map(([name, length]) =>
        createTextStep((text) => cutEnd(text, name, length)),
      ),
      wrapped`with ${removable} (gone|dropped|trimmed)`,
      pattern`[with] ${targets} (replaced|swapped|changed|turned) (${WITH}) ${replacement}`.map(
        ([found, text]) => replaceAll(found, text),
      ),
      pattern`[with] ${delimiter} (instead of|in place of|for) ${targets}`.map(([text, found]) =>
        replaceAll(found, text),
      ),
      wrapped`(${CUT}) [${IT}] [off|down] ${cutToLength}`,
    ],
  },
);
