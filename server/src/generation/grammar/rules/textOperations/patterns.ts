import { choice } from '../../parser/combinators.ts';
import { phrase } from '../../parser/phrase.ts';
import { acceptOptions, computeText } from '../../semantics/templates.ts';
import type { Step } from '../../semantics/values.ts';
import { defineCommand, defineNoun, defineOptions, mergeCategories } from '../operations.ts';
import { REMOVE } from './removals.ts';
import { createTextStep } from './textSteps.ts';

// Parts of a text that only a regular expression can describe.

const DIGITS = 'digits|numbers|numerals';
const ALL_BUT = '(everything|anything) (but|except [for]|that is not|apart from) [a]';

/** The regular expression of each part. */
const EXTRACTED_PARTS = {
  'first (run|group|set|block|sequence|string) of digits|first (whole number|integer)': '\\d+',
  '(digits|number) at end|trailing (digits|number)': '\\d+$',
  '(digits|number) at (start|beginning|front)|leading (digits|number)': '^\\d+',
  'letters at (start|beginning|front)|leading letters': '^[A-Za-z]+',
};

const REMOVED_PARTS = {
  [`[all|any] (${DIGITS})`]: '\\d',
  [`[all|any] ((non-numeric|non-digit|non numeric) characters|non-digits)|${ALL_BUT} (digit|number|${DIGITS})`]:
    '\\D',
  '[all|any] letters': '[A-Za-z]',
  '[all|any] leading (zeros|zeroes)': '^0+',
};

function extractMatch(expression: string): Step {
  return createTextStep((text) =>
    acceptOptions(computeText`REGEXEXTRACT(${text},${expression})`, 'regex'),
  );
}

function removeMatches(expression: string): Step {
  return createTextStep((text) =>
    acceptOptions(computeText`REGEXREPLACE(${text},${expression},"")`, 'regex'),
  );
}

const extractedPart = choice(
  ...Object.entries(EXTRACTED_PARTS).map(([words, expression]) =>
    phrase(words).map(() => extractMatch(expression)),
  ),
  phrase('[all] digits [only]').map(() => removeMatches('\\D')),
);

const removal = choice(
  ...Object.entries(REMOVED_PARTS).map(([words, expression]) =>
    phrase(`(${REMOVE}) (${words})`).map(() => removeMatches(expression)),
  ),
);

export const patterns = mergeCategories(
  defineNoun(extractedPart, 'from|out of|in|of'),
  defineCommand(removal, 'from|in|out of|off'),
  defineOptions({
    regex:
      '[use|using|with] [a] (regex|regular expression|regexextract|regexreplace) [to|that|for]',
  }),
);
