import { choice, tokenRuns } from '../../parser/combinators.ts';
import { after, pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { computeNumber, computeText } from '../../semantics/templates.ts';
import { hasTrait } from '../../semantics/traits.ts';
import {
  createNumberLiteral,
  EMPTY_TEXT,
  type Step,
  type TextLiteral,
  type Value,
} from '../../semantics/values.ts';
import { step } from '../nonterminals.ts';
import {
  applyStep,
  count,
  defineCommand,
  defineNoun,
  defineStep,
  IT,
  mergeCategories,
  requireWord,
  source,
} from '../operations.ts';
import { occurrence, side, toSideStep } from './delimitedParts.ts';
import { characterCount, end, PART } from './parts.ts';
import { fragment, symbol } from './rawTexts.ts';
import { ALL, replaceAll, replaceCommand, targets } from './replacements.ts';
import { CHARACTER, createTextStep } from './textSteps.ts';

type End = 'LEFT' | 'RIGHT';

export const REMOVE =
  'remove|removing|strip [out|off]|delete|drop|get rid of|take (out|off|away)|cut (off|out)|chop [off]|trim [off]|lose|clean (out|up)|knock off|erase';

const FROM = 'from|in|off [of]|out of|of|on';
const EXCEPT = 'but|except [for]|apart from';
const CUT = 'cut|truncate|shorten|limit|trim|chop';

const EXTRA_SPACES = `(extra|excess|stray|unwanted|spare|double|unnecessary|additional) (spaces|whitespace|spacing)
  |(leading and trailing|trailing and leading|leading / trailing) (spaces|whitespace)
  |[extra] spaces (at|from|on) (start and end|beginning and end|both ends|either end|ends)|spaces before and after`;

const trim = createTextStep((text) => computeText`TRIM(${text})`);

function cutEnd(text: Value, name: End, length: Value | number): Value {
  if (name === 'RIGHT') return computeText`LEFT(${text},LEN(${text})-${length})`;

  const start = typeof length === 'number' ? length + 1 : computeNumber`${length}+1`;
  return computeText`MID(${text},${start},LEN(${text}))`;
}

function removeEnd([name, length]: readonly [End, Value | number]): Step {
  return createTextStep((text) => cutEnd(text, name, length));
}

/** Leaves a text that lacks the affix unchanged. */
function removeAffix([found, name]: readonly [TextLiteral, End]): Step {
  return createTextStep((text) => {
    const { length } = found.value;
    const actual = callFunction('text', name, [text, createNumberLiteral(length)]);
    return computeText`IF(${actual}=${found},${cutEnd(text, name, length)},${text})`;
  });
}

function removeRepeatedAffix([{ value }, name]: readonly [TextLiteral, End]): Step | null {
  if (value.length > 1) return null;

  const run = `${value.replace(/[\\.|*+$?()]/, '\\$&')}+`;
  const expression = name === 'LEFT' ? `^${run}` : `${run}$`;
  return createTextStep((text) => computeText`REGEXREPLACE(${text},${expression},"")`);
}

/** Consumes no token. True before "commas" or "full stops". */
const isPluralAhead = tokenRuns(({ tokens }, index) => {
  const [first = '', second = ''] = tokens.slice(index, index + 2).map(({ key }) => key);
  const isPlural =
    /^(?!plus|equals|ellipsis)[a-z]+s$/.test(first) ||
    /^(signs|marks|stops|bars|quotes|slashes|colons)$/.test(second);
  return [{ result: isPlural, tokenCount: 0 }];
});

const affix = choice(
  after(
    isPluralAhead.filter((isPlural) => !isPlural),
    symbol,
  ),
  fragment,
).filter(({ value }) => value !== ' ');
const repeatedAffix = after(isPluralAhead.filter(Boolean), symbol).filter(
  ({ value }) => value !== ' ',
);

const outerEnd = phraseTable({ LEFT: 'leading', RIGHT: 'trailing' });

const atEnd = phraseTable({
  LEFT: '(from|off|at|on) (front|start|beginning|left)',
  RIGHT: '(from|off|at|on) (end|back|right)',
});

const endCharacters = pattern`${end} ${characterCount}`.map(removeEnd);

const REMAINDERS: Record<string, (text: Value) => Value> = {
  'first and last (character|char|letter|digit|characters|letters)': (text) =>
    computeText`MID(${text},2,LEN(${text})-2)`,
  'first word': (text) => computeText`TEXTAFTER(TRIM(${text})," ")`,
  'last word': (text) => computeText`TEXTBEFORE(TRIM(${text})," ",-1)`,
  '[dot and] [file] extension': (text) => computeText`TEXTBEFORE(${text},".",-1)`,
};

/** What a text can be without. Its step returns the rest. */
const removable = choice<Step>(
  phrase(`${ALL} (${EXTRA_SPACES})`).map(() => trim),
  targets.map((found) => replaceAll([found, EMPTY_TEXT])),
  endCharacters,
  pattern`${characterCount} ${atEnd}`.map(([length, name]) => removeEnd([name, length])),
  pattern`${affix} ${choice(atEnd, phraseTable({ LEFT: 'prefix', RIGHT: 'suffix' }))}`.map(
    removeAffix,
  ),
  pattern`${outerEnd} ${affix}`.map(([name, text]) => removeAffix([text, name])),
  pattern`${ALL} ${repeatedAffix} ${atEnd}`.map(removeRepeatedAffix),
  pattern`${ALL} ${outerEnd} ${repeatedAffix}`.map(([name, text]) =>
    removeRepeatedAffix([text, name]),
  ),
  choice(
    // A delimiter is removed with the text beside it, but a word may be meant to stay.
    pattern`(${PART}) ${side} ${occurrence.filter(({ marker }) => marker.kind !== 'text' || !/\p{L}/u.test(marker.value))}`,
    pattern`(${PART}) ${side} ${occurrence} [,] (and|including|plus) (it|that|itself)`,
  ).map(([found, boundary]) => toSideStep([found === 'after' ? 'before' : 'after', boundary])),
  ...Object.entries(REMAINDERS).map(([words, build]) =>
    phrase(words).map(() => createTextStep(build)),
  ),
);

const removeCommand = wrapped`(${REMOVE}) ${removable}`;

/** Without a mention of characters, "limit A2 to 100" is about a number. */
const cutToLength = requireWord(
  /^(characters?|chars?|letters?)$/,
  wrapped`(to|at|after) [a (max|maximum) of|first] ${count} [${CHARACTER}] [max]`,
).map((length) => createTextStep((text) => computeText`LEFT(${text},${length})`));

/** After a join, "with no spaces" describes the separator. */
function unlessJoined(apply: Step): Step {
  return (input) => (hasTrait(input, 'joined') ? null : apply(input));
}

const textThenStep = choice(
  pattern`(everything|all) (in|of|from) ${source} (${EXCEPT}) ${removable}`,
  pattern`in ${source} [,|:] ${choice(replaceCommand, removeCommand)}`,
  pattern`(${CUT}) ${source} [off|down] ${cutToLength}`,
  // The step says what the noun means.
  pattern`(make|turn|convert) ${source} [into|to] (a|an) [url] (slug|username|handle|file name|filename|key|id) (,|:|-) ${step}`,
).map(([text, apply]) => apply(text));

export const removals = mergeCategories(
  defineCommand(removeCommand, FROM),
  defineNoun(wrapped`(everything|all) (${EXCEPT}) ${removable}`),
  defineStep(phrase(`[+] (trim [${IT}|spaces]|trimmed)`).map(() => trim)),
  {
    requests: [
      textThenStep,
      requireWord(
        /^(off|out)$/,
        pattern`(take|cut|knock) ${removable} [off|out] (of|off|from) ${source}`,
      ).map(applyStep),
      wrapped`trim ${source}`.map(trim),
      wrapped`trim (spaces|whitespace) (${FROM}|around) ${source}`.map(trim).withCost(-1),
    ],
    steps: [
      wrapped`(without|with no|no) [its] ${removable}`.map(unlessJoined).withCost(2),
      phrase(
        '(without|with no|no) [a] (leading space|space (in front|at (start|front))|spaces around it)',
      ).map(() => trim),
      wrapped`[with] ${removable} (removed|stripped [out]|taken (out|off)|deleted)`,
      wrapped`with ${removable} (gone|dropped|trimmed)`,
      wrapped`minus ${endCharacters}`,
      wrapped`(${CUT}) [${IT}] [off|down] ${cutToLength}`,
    ],
  },
);
