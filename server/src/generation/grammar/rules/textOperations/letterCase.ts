import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { computeText } from '../../semantics/templates.ts';
import { hasTrait } from '../../semantics/traits.ts';
import type { Step } from '../../semantics/values.ts';
import {
  applyStep,
  defineCommand,
  defineForm,
  defineStep,
  IT,
  mergeCategories,
  source,
  wholeSource,
} from '../operations.ts';
import { createTextStep } from './textSteps.ts';

const UPPER =
  'uppercase|upper case|upper-case|caps|capitals|capital letters|block capitals|uppercased';
const LOWER = 'lowercase|lower case|lower-case|small letters|lowercased';
const CAPITALIZE = 'capitalize|capitalise|uppercase';
const CAPITALIZED = 'capitalized|capitalised|[a] capital|uppercase|upper case';
const EACH_WORD = '(each|every) (word|name)';
const REST_LOWER = `[,] [and|with|but] [make] [all] (rest|everything else) [is|are] [in] (${LOWER}|lower|small)`;

const toUpper = createTextStep((text) => computeText`UPPER(${text})`);
const toLower = createTextStep((text) => computeText`LOWER(${text})`);
const toProper = createTextStep((text) => computeText`PROPER(${text})`);
const toSentence = createTextStep(
  (text) => computeText`UPPER(LEFT(${text},1))&LOWER(MID(${text},2,LEN(${text})))`,
);
const capitalizeFirst = createTextStep(
  (text) => computeText`UPPER(LEFT(${text},1))&MID(${text},2,LEN(${text}))`,
);

const caseName = choice(
  phrase(`[all] [in] (${UPPER})`).map(() => toUpper),
  phrase(`[all] [in] (${LOWER})`).map(() => toLower),
  phrase(
    `(proper|title) case|[with] [a] (capital|capitals) [letter] (at start of|on|for) ${EACH_WORD}|[with] [only] (first letter of ${EACH_WORD}|${EACH_WORD}) (${CAPITALIZED}) [${REST_LOWER}]`,
  ).map(() => toProper),
  phrase(`sentence case|[with] [only] [very] first letter [is] (${CAPITALIZED}) ${REST_LOWER}`).map(
    () => toSentence,
  ),
);

/** "Make the first letter of A2 upper case" keeps the other letters. */
export const letterCase = caseName.map((apply, { description }): Step => {
  const editsPart = /\b(make|turn|change|convert) (only |just )?(the )?(first|last)\b/i.test(
    description,
  );
  return (input) => (editsPart && hasTrait(input, 'named') ? null : apply(input));
});

const command = choice(
  phrase(`(${CAPITALIZE}) [only] (first letter of ${EACH_WORD}|${EACH_WORD}) [${REST_LOWER}]`).map(
    () => toProper,
  ),
  phrase(`(${CAPITALIZE}) [only] [very] first letter ${REST_LOWER}`).map(() => toSentence),
);

const REST_UNCHANGED =
  '[,] [and|but] (leave|leaving|keep|keeping) (rest|everything else) (alone|[exactly] as [it] is|unchanged|same)';

export const letterCases = mergeCategories(
  defineForm(letterCase, wholeSource),
  defineCommand(command, 'in|of|for'),
  defineCommand(wrapped`${letterCase} [version]`, 'of|in|for'),
  defineStep(
    wrapped`(make|convert|change|put) [${IT}|everything] [to|into] ${letterCase}`.withCost(1),
  ),
  defineStep(wrapped`${letterCase} (${IT})`),
  { steps: [wrapped`+ ${letterCase}`] },
  {
    requests: [
      pattern`(tidy|fix|clean) [up] ${wholeSource} so [that] [it is] ${letterCase}`.map(
        ([text, apply]) => apply(text),
      ),
      pattern`${letterCase} ${wholeSource}`.map(applyStep),
      wrapped`(${CAPITALIZE}) [only] [very] first letter (of|in) ${source} ${REST_LOWER}`.map(
        toSentence,
      ),
      wrapped`(${CAPITALIZE}) [only] [very] first letter (of|in) ${source} [${REST_UNCHANGED}]`.map(
        capitalizeFirst,
      ),
    ],
  },
);
