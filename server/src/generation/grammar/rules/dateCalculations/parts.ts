import { choice, lookahead, optional, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createOption } from '../../semantics/facts.ts';
import { createArgument, findRole, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import {
  acceptOptions,
  computeDate,
  computeNumber,
  computeText,
  computeTime,
  deferValue,
} from '../../semantics/templates.ts';
import {
  createImplicitField,
  createNumberLiteral,
  type Step,
  type Value,
  type ValueType,
} from '../../semantics/values.ts';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../../vocabulary/cellTexts.ts';
import { monthName, weekdayName } from '../dates.ts';
import {
  applyStep,
  defineCommand,
  defineForm,
  defineNoun,
  defineOptions,
  mergeCategories,
  requireWord,
} from '../operations.ts';
import { LIKE } from '../textOperations/rawTexts.ts';
import { createDateStep, moment } from './dateSteps.ts';
import { formatDate } from './formats.ts';

type Part = (date: Value, scope: Scope) => Value;

function getName(letter: 'd' | 'm', isAbbreviated = false): Part {
  return (date, scope) => {
    const isShort = scope.reading.takeOption('shortName') || isAbbreviated;
    if (!isShort) scope.reading.takeOption('fullName');
    return formatDate(date, letter.repeat(isShort ? 3 : 4), scope);
  };
}

/** A bare "month" or "weekday" is a name or a number, depending on one of `optionNames`. */
function requireOption(optionNames: string[], part: Part): Part {
  return (date, scope) => {
    assertValid(
      optionNames.some((name) => scope.reading.takeOption(name)),
      'a part in another form',
    );
    return part(date, scope);
  };
}

/** The type argument of WEEKDAY and WEEKNUM: 2 if weeks start on Monday, 1 for Sunday. */
export function getWeekType({ reading }: Scope, defaultType: 1 | 2): number {
  if (reading.takeOption('mondayFirst')) return 2;
  if (reading.takeOption('sundayFirst')) return 1;
  reading.addNote(defaultType === 2 ? 'week_starts_on_monday' : 'week_starts_on_sunday');
  return defaultType;
}

const getWeekdayNumber: Part = (date, scope) =>
  computeNumber`WEEKDAY(${date},${getWeekType(scope, 1)})`;

const getQuarter: Part = (date, scope) => {
  const firstMonth = findRole('firstMonth', null, scope);
  const month = firstMonth
    ? computeNumber`MOD(MONTH(${date})-${firstMonth},12)+1`
    : computeNumber`MONTH(${date})`;
  assertValid(firstMonth || !scope.reading.takeOption('fiscal'), 'a fiscal year without its start');
  scope.reading.takeOption('fiscal');
  return acceptOptions(computeNumber`ROUNDUP(${month}/3,0)`, 'quarterNumber');
};

const getQuarterLabel: Part = (date, scope) => computeText`"Q"&${getQuarter(date, scope)}`;

const getFiscalYear: Part = (date, scope) => {
  const firstMonth = getRole('firstMonth', null, scope);
  if (scope.reading.takeOption('namedAfterEnd'))
    return computeNumber`YEAR(${date})+IF(MONTH(${date})>=${firstMonth},1,0)`;

  assertValid(
    scope.reading.takeOption('namedAfterStart'),
    'a fiscal year that has two possible names',
  );
  return computeNumber`YEAR(${date})-IF(MONTH(${date})<${firstMonth},1,0)`;
};

/** After "our school year starts in September", a bare "year" is that one. */
const getYear: Part = (date, scope) =>
  findRole('firstMonth', null, scope) ? getFiscalYear(date, scope) : computeNumber`YEAR(${date})`;

const FISCAL = 'fiscal|financial|tax|academic|school';
const SHORT = 'short|abbreviated|(3|three) [-] letter|3-letter|three-letter';
const QUARTER = '[calendar] quarter [number|of year]';
const WEEKDAY = 'day of week|weekday|week day';

const PARTS: [names: string, type: ValueType, part: Part][] = [
  ['[4 digit] year [number|part]', 'number', getYear],
  ['month [number|part]|number of month', 'number', (date) => computeNumber`MONTH(${date})`],
  ['[full] (month name|name of month)', 'text', getName('m')],
  ['month', 'text', requireOption(['shortName', 'fullName'], getName('m'))],
  [`(${SHORT}) month [name]|month abbreviation`, 'text', getName('m', true)],
  ['day of month|day number', 'number', (date) => computeNumber`DAY(${date})`],
  [`${WEEKDAY}|[full] ((${WEEKDAY}|day) name|name of (${WEEKDAY}|day))`, 'text', getName('d')],
  ['day', 'text', requireOption(['shortName', 'fullName'], getName('d'))],
  [`(${SHORT}) (${WEEKDAY}|day) [name]`, 'text', getName('d', true)],
  [`(${WEEKDAY}) (number|as a number)`, 'number', getWeekdayNumber],
  [WEEKDAY, 'number', requireOption(['mondayFirst', 'sundayFirst'], getWeekdayNumber)],
  [
    'day [number] of year',
    'number',
    (date) =>
      acceptOptions(computeNumber`DAYS(${date},DATE(YEAR(${date}),1,1))+1`, 'yearStartsAtOne'),
  ],
  ['iso week [number|of year]', 'number', (date) => computeNumber`ISOWEEKNUM(${date})`],
  [
    'week number|week of year',
    'number',
    (date, scope) => computeNumber`WEEKNUM(${date},${getWeekType(scope, 1)})`,
  ],
  [QUARTER, 'number', getQuarter],
  [QUARTER, 'text', requireOption(['quarterLabel'], getQuarterLabel)],
  [`((${FISCAL}) year|fy) [number]`, 'number', getFiscalYear],
  [
    '(number of|how many) days [are] [there] in [that] month',
    'number',
    (date) => computeNumber`DAY(EOMONTH(${date},0))`,
  ],
  [
    '[number of|how many] days [are] (left|remaining) in [that] month',
    'number',
    (date) => computeNumber`DAYS(EOMONTH(${date},0),${date})`,
  ],
  [
    '[number of|how many] days [are] (left|remaining) in [that] year',
    'number',
    (date) => computeNumber`DAYS(DATE(YEAR(${date}),12,31),${date})`,
  ],
  [
    'hour [of day|number|part]',
    'number',
    (date) => acceptOptions(computeNumber`HOUR(${date})`, 'fullDayClock'),
  ],
  ['(minute|minutes) part', 'number', (date) => computeNumber`MINUTE(${date})`],
];

const calendarPart = choice(
  ...PARTS.map(([names, type, build]) => phrase(names).map(() => createDateStep(type, build))),
);

const part = choice(
  calendarPart,
  pattern`(${FISCAL}) ${lookahead((next) => next?.key === 'quarter')} ${calendarPart}`
    .map(([, apply]) => apply)
    .withFacts(() => createOption('fiscal')),
);

/** In Numbers a date is no number, so it has no integer part. */
const removeTime = createDateStep('date', (date, { reading }) =>
  reading.dialect.target === 'numbers'
    ? computeDate`DATE(YEAR(${date}),MONTH(${date}),DAY(${date}))`
    : computeDate`INT(${date})`,
);

const keepTime = createDateStep(
  'time',
  (date) => computeTime`TIME(HOUR(${date}),MINUTE(${date}),SECOND(${date}))`,
);

const timestampPart = choice<Step>(
  phrase('date (part|portion|only|without time)').map(() => removeTime),
  phrase('time (part|portion|only|of day|without date)').map(() => keepTime),
);

const NAMED_AFTER =
  '([it] [is] (named|numbered|labelled|labeled) (after|for|by)|takes (name|number) of)';
const FALLS = 'is|was|falls|fall|lands|land|belongs|belong';

const sampleName = token(({ key }) => {
  const names = [...MONTH_NAMES, ...WEEKDAY_NAMES].map(
    (spellings) => spellings.split('|')[0] ?? '',
  );
  if (names.includes(key)) return key.length > 3 ? 'fullName' : null;
  return names.some((name) => name.slice(0, 3) === key) ? 'shortName' : null;
});

const nameSample =
  pattern`[${LIKE}|as|so] ${sampleName} ${optional(pattern`[,|or|/] ${sampleName} ${optional(pattern`[,|/] ${sampleName}`)}`)} [,] [etc|and so on]`.withFacts(
    ([name]) => createOption(name),
  );

const firstMonth =
  wrapped`[(${FISCAL}) year|it] [that|which] (starts|starting|begins|beginning|runs from) [on|in] [1|1st] [of] ${monthName.filter((month) => month > 1)} [1|1st]`.withFacts(
    (month) => createArgument('firstMonth', createNumberLiteral(month)),
  );

const weekStart = choice(
  pattern`[with] [week|weeks] (start|starts|starting|begin|begins|beginning) [on] [a] ${weekdayName} ${optional(wrapped`[,] not ${weekdayName}`)}`.map(
    ([day]) => day,
  ),
  wrapped`[with|where] ${weekdayName} (=|is|as|being) [day] (1|first day [of week]|start of week) [[,|and|to|through] (sunday|sun|saturday|sat) [=|is|as] 7]`,
  wrapped`1 (=|is|for) ${weekdayName} [[,|and|to|through] 7 (=|is|for) (sunday|sun|saturday|sat)]`,
)
  .filter((day) => day === 1 || day === 7)
  .withFacts((day) => createOption(day === 1 ? 'mondayFirst' : 'sundayFirst'));

const dateFromParts = phrase(
  `(make|build|create|combine|turn|put|join|merge) [it|them|these|those] [together] [into|as] (a|one) [single|proper|real|actual|full] date [from|out of|using|with]`,
).map(() =>
  deferValue('date', [], (scope) => {
    const year = getRole('year', /^year$/, scope);
    const month = getRole('month', /^month( number)?$/, scope);
    const day = getRole('day', /^day( number| of month)?$/, scope);
    return computeDate`DATE(${year},${month},${day})`;
  }),
);

export const dateParts = mergeCategories(
  defineNoun(part, 'of|from|for|out of'),
  defineNoun(timestampPart),
  defineForm(wrapped`[its] ${part}`.withCost(2)),
  defineCommand(
    phrase('(remove|strip [off|out]|drop|get rid of|lose|without) time [part|portion]').map(
      () => removeTime,
    ),
    'from|off|in|of',
  ),
  {
    requests: [
      pattern`(what|which) ${part} (is|does|did|was) ${moment} [${FALLS}] [in|on|into|to]`.map(
        applyStep,
      ),
      pattern`(what|which) ${part} (was|were) (he|she|they|someone|it|i) ${moment} [in|on]`.map(
        applyStep,
      ),
      pattern`${requireWord(/^(left|remaining)$/, part)} after ${moment}`.map(applyStep),
      pattern`[what|which] ${part} [that] ${moment} (${FALLS}) [in|on|into|to]`.map(applyStep),
    ],
    decisions: [
      dateFromParts,
      wrapped`[in] (what|which) ${part} (was|were) (he|she|they|each (person|one)) (born|hired)`.map(
        (apply) => apply(createImplicitField('date')),
      ),
    ],
    remarks: [nameSample, firstMonth, weekStart],
  },
  defineOptions({
    fullName:
      '(spelled|spelt|written) (out [in full]|in full)|in (full|words)|as a (word|name)|(full|complete|whole) (name|word)|not [a] number',
    shortName: 'abbreviated|shortened|short [form|version|name]|[as] [first] (3|three) letters',
    quarterLabel: `(${LIKE}|as|[shown|written|formatted] (as|like)) (q1|q2|q3|q4) [(,|/|or) q2 [[,|/] q3 [[,|/|or] q4]]|(to|-) q4] [etc]|with [a] q in front`,
    yearStartsAtOne: '[so] ((1|1st) (jan|january)|(jan|january) (1|1st)) (=|is) [day] 1',
    fullDayClock: '[on|in|using] [a] 24 (hour|hr|h) (clock|time|format)|0 (to|-) 23',
    quarterNumber: '[as] [a number] [from] 1 (to|-|through) 4',
    namedAfterEnd: `${NAMED_AFTER} year it ends [in]`,
    namedAfterStart: `${NAMED_AFTER} year it (starts|begins) [in]`,
  }),
);
