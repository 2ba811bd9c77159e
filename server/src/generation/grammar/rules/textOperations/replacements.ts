import { choice } from '../../parser/combinators.ts';
import type { ParseInput } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { createLabel } from '../../semantics/labels.ts';
import { dependsOnRows } from '../../semantics/rangeScope.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { computeText } from '../../semantics/templates.ts';
import { createTextLiteral, EMPTY_TEXT, type Step, type Value } from '../../semantics/values.ts';
import { isKnownNoun } from '../../vocabulary/nouns.ts';
import { createList } from '../equalities.ts';
import { ordinal } from '../numbers.ts';
import { cellField, defineCommand, mergeCategories, source } from '../operations.ts';
import { digitsText, letterText, lowerCaseText } from '../texts.ts';
import { brackets } from './delimitedParts.ts';
import { characterCount } from './parts.ts';
import { delimiter, fragment, symbol } from './rawTexts.ts';
import { combineSteps, createTextStep } from './textSteps.ts';

export const ALL = '[all [of]|every [single]|any|each]';

const REPLACE = 'replace|replacing|swap [out]|substitute|change|switch|turn';
const WITH = 'with|for|to|into|by';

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

function getLength(item: Value): number {
  return item.kind === 'text' ? item.value.length : 1;
}

/** Returns null for "change Yes to 1", which asks for a number that SUBSTITUTE does not return. */
export function replaceAll([found, text]: readonly [Value[], Value]): Step | null {
  const replacesWord = found.some((item) => item.kind === 'text' && /\p{L}|^-$/u.test(item.value));
  if (replacesWord && text.kind === 'text' && /^\d+$/.test(text.value)) return null;
  // "Mrs" has to be replaced before "Mr".
  const longestFirst = found.toSorted((first, second) => getLength(second) - getLength(first));
  return combineSteps(longestFirst.map((item) => substitute(item, text)));
}

const UNIT_NAME =
  /^(usd|eur|gbp|jpy|chf|cad|aud|nzd|cny|inr|pln|sek|nok|dkk|mxn|brl|zar|[$€£¥]|dollars?|euros?|pounds?|yen|[kmc]?m|mi|miles?|ft|feet|inch(es)?|[km]?g|lbs?|oz|m?l|°?[cf]|celsius|fahrenheit|mph|kph|[kmgt]b|utc|gmt|[ecmp][sd]?t)$/i;

/** "Change USD to EUR" can ask for a conversion; "replace USD with EUR" cannot. */
function replaceUnlessConversion(
  pair: readonly [Value[], Value],
  { description }: ParseInput,
): Step | null {
  const areUnits = pair.flat().every((item) => item.kind === 'text' && UNIT_NAME.test(item.value));
  return areUnits && !/\b(replac|substitut)/i.test(description) ? null : replaceAll(pair);
}

/** SUBSTITUTE always compares letter case. */
function allowsCaseMatching(_: Value, { description }: ParseInput): boolean {
  return !/not case.sensitive|insensitive|(ignor\w+|any|regardless of|or lower) case|(case|caps|capitals) do/i.test(
    description,
  );
}

const target = choice<Value>(
  delimiter,
  choice(fragment, wrapped`word ${lowerCaseText}`).filter(allowsCaseMatching),
);

/** "The dashes, spaces and brackets". */
export const targets = createList(
  choice<Value[]>(
    wrapped`${ALL} ${target}`.map((found) => [found]),
    wrapped`${ALL} ${brackets.filter(([opening, closing]) => opening !== closing)}`.map((pair) =>
      [...pair].map(createTextLiteral),
    ),
  ),
  'and|or',
).map((found) => found.flat());

/** A plural or a known noun describes a text instead of being one: "typos", "surname". */
const plainWord = lowerCaseText.filter(({ value }) => {
  const { words, isPlural } = createLabel(value);
  return !isPlural && !words.some(isKnownNoun);
});

const plainLiteral = choice<Value>(plainWord, digitsText);
/** "Replace 0 with a dash" means a cell that is 0, not the digit within 100. */
const replacedDigits = digitsText.filter(({ value }) => value.length > 2);
const replaced = choice<Value[]>(
  targets,
  choice(plainWord.filter(allowsCaseMatching), replacedDigits).map((found) => [found]),
);
const replacement = choice<Value>(
  delimiter,
  fragment,
  plainLiteral,
  cellField,
  phrase('nothing').map(() => EMPTY_TEXT),
);

const insertion =
  pattern`(add|put|insert) ${symbol} ${phraseTable({ before: 'before', after: 'after' })} (every|each|all) ${symbol}`.map(
    ([added, side, found]) =>
      substitute(
        found,
        createTextLiteral(side === 'after' ? found.value + added.value : added.value + found.value),
      ),
  );

export const replaceCommand = choice(
  pattern`(${REPLACE}) ${replaced} (${WITH}) ${replacement}`.map(replaceUnlessConversion),
  pattern`(${REPLACE}) [only] ${ordinal} ${target} [only] (${WITH}) ${replacement}`.map(
    ([instance, found, text]) => substitute(found, text, instance),
  ),
  insertion,
);

export const replacements = mergeCategories(defineCommand(replaceCommand, 'in|for|on'), {
  requests: [
    pattern`(${REPLACE}) ${replaced} in ${source} (${WITH}) ${replacement}`.map(
      ([found, input, text], parseInput) =>
        replaceUnlessConversion([found, text], parseInput)?.(input) ?? null,
    ),
    pattern`(${REPLACE}) [only] ${ordinal} ${target} in ${source} (${WITH}) ${replacement}`.map(
      ([instance, found, input, text]) => substitute(found, text, instance)(input),
    ),
    pattern`(${REPLACE}) first ${characterCount} (of|in) ${source} (${WITH}) [a|an] ${choice<Value>(fragment, symbol, digitsText, letterText)}`.map(
      ([length, text, found]) => computeText`REPLACE(${text},1,${length},${found})`,
    ),
  ],
  steps: [
    pattern`[with] ${targets} (replaced|swapped|changed|turned) (${WITH}) ${replacement}`.map(
      replaceUnlessConversion,
    ),
    pattern`[with] ${delimiter} (instead of|in place of|for) ${targets}`.map(([text, found]) =>
      replaceAll([found, text]),
    ),
  ],
});
