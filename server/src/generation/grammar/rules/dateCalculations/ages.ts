import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { createLabel } from '../../semantics/labels.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getLabelText } from '../../semantics/roles.ts';
import { createImplicitField, type Value } from '../../semantics/values.ts';
import { TODAY } from '../dates.ts';
import { field } from '../fields.ts';
import type { Category } from '../nonterminals.ts';
import { cell } from '../references.ts';
import { moment } from './dateSteps.ts';
import { intervalUnit, WHOLE } from './intervals.ts';
import { createInterval, measureInterval } from './measureInterval.ts';

const BIRTH_LABELS = /\b(birth|birthday|birthdate|dob|born)\b|^(date)?$/;

const SOMEONE =
  'someone|[each] (person|employee|student|child|member|pupil|patient|kid)|he|she|they|everyone';
const AGE = `[current|their|his|her|(${SOMEONE}) 's] age [[at] last birthday]
  |how old [(${SOMEONE}) (is|are|was|will be)|(is|are|was|were) (${SOMEONE})|will (${SOMEONE}) be]`;
const IN_YEARS = `[in [${WHOLE}] years]`;

const birthDate = choice<Value>(
  wrapped`[,] (from|for|of|given|using|based on|if born on|[of someone] born on) [a] ${field}`,
  wrapped`(from|for|given|using|based on) date of birth ${cell}`.map((area) => ({
    kind: 'field',
    label: createLabel('date of birth'),
    area,
  })),
  phrase('').map(() => createImplicitField('date')),
);

const referenceDate = choice(
  wrapped`(as of|as at|on|at) ${moment}`,
  phrase('today|now').map(() => TODAY),
);

const ageInYears = choice<readonly [start: Value, end: Value | undefined]>(
  pattern`(${AGE}) ${IN_YEARS} ${birthDate} ${IN_YEARS} ${optional(wrapped`[,] ${referenceDate}`)} ${IN_YEARS}`,
  pattern`(${AGE}) ${IN_YEARS} ${referenceDate} ${IN_YEARS} ${birthDate}`.map(([end, start]) => [
    start,
    end,
  ]),
).map(([start, end]) =>
  measureInterval('year', (scope) => {
    // The age of an invoice is counted in days.
    assertValid(
      BIRTH_LABELS.test(getLabelText(start, scope)),
      'the age of something other than a person',
    );
    return createInterval(start, end);
  }),
);

const ageInUnit = pattern`age in ${intervalUnit} (from|of|for|since) ${field}`.map(
  ([unit, start]) => measureInterval(unit, createInterval(start)),
);

export const ages: Category = { decisions: [ageInYears, ageInUnit.withCost(1)] };
