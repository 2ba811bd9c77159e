import { choice, list, token } from '../../parser/combinators.ts';
import type { Parser } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { createOption } from '../../semantics/facts.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getRole } from '../../semantics/roles.ts';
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
  type Step,
  type Value,
  type ValueType,
} from '../../semantics/values.ts';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../../vocabulary/cellTexts.ts';
import {
  applyStep,
  defineCommand,
  defineForm,
  defineNoun,
  defineOptions,
  mergeCategories,
} from '../operations.ts';
import { LIKE } from '../textOperations/rawTexts.ts';
import { FISCAL, getFiscalMonth, getFiscalYear, getWeekType, hasFiscalYear } from './calendars.ts';
import { createDateStep, moment, WORKDAYS } from './dateSteps.ts';
import { formatDate, getNameLength } from './formats.ts';
import { callWithHolidays } from './holidays.ts';

// The year, month, weekday and other properties of one date.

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

/** After "our school year starts in September", a bare "year" or "quarter" belongs to that year. */
function getYear(date: Value, scope: Scope): Value {
  return hasFiscalYear(scope) ? getFiscalYear(date, scope) : computeNumber`YEAR(${date})`;
}

function getQuarter(isFiscal: boolean): Part {
  return (date, scope) => {
    const month =
      isFiscal || hasFiscalYear(scope)
        ? getFiscalMonth(date, scope)
        : computeNumber`MONTH(${date})`;
    return acceptOptions(computeNumber`ROUNDUP(${month}/3,0)`, 'quarterNumber');
  };
}

function getQuarterLabel(isFiscal: boolean): Part {
  return requireOption(
    ['quarterLabel'],
    (date, scope) => computeText`"Q"&${getQuarter(isFiscal)(date, scope)}`,
  );
}

function getWeekdayNumber(date: Value, scope: Scope): Value {
  return computeNumber`WEEKDAY(${date},${getWeekType(scope, 1)})`;
}

function getDayOfYear(date: Value): Value {
  return acceptOptions(computeNumber`DAYS(${date},DATE(YEAR(${date}),1,1))+1`, 'yearStartsAtOne');
}

function countWorkdaysInMonth(date: Value, scope: Scope): Value {
  return callWithHolidays(
    'NETWORKDAYS',
    [computeDate`EOMONTH(${date},-1)+1`, computeDate`EOMONTH(${date},0)`],
    scope,
  );
}

/** `table` maps each phrase source to its calculation. */
function createPartParser(type: ValueType, table: Record<string, Part>): Parser<Step> {
  return choice(
    ...Object.entries(table).map(([names, build]) =>
      phrase(names).map(() => createDateStep(type, build)),
    ),
  );
}

const SHORT = 'short|abbreviated|(3|three) [-] letter|3-letter|three-letter';
const WEEKDAY = 'day of week|weekday|week day';
const QUARTER = '[calendar] quarter [number|of [calendar] year]';
const HOW_MANY = 'number of|how many';

const numericPart = createPartParser('number', {
  '[4 digit] year [number|part]': getYear,
  [`((${FISCAL}) year|fy) [number]`]: getFiscalYear,
  [QUARTER]: getQuarter(false),
  [`(${FISCAL}) quarter [number]`]: getQuarter(true),
  'month [number|part]|number of month': (date) => computeNumber`MONTH(${date})`,
  'week number|week of year': (date, scope) =>
    computeNumber`WEEKNUM(${date},${getWeekType(scope, 1)})`,
  'iso week [number|of year]': (date) => computeNumber`ISOWEEKNUM(${date})`,
  'day of month|day number': (date) => computeNumber`DAY(${date})`,
  'day [number] of year': getDayOfYear,
  [`(${WEEKDAY}) (number|as a number)`]: getWeekdayNumber,
  [WEEKDAY]: requireOption(['mondayFirst', 'sundayFirst'], getWeekdayNumber),
  'hour [of day|number|part]': (date) =>
    acceptOptions(computeNumber`HOUR(${date})`, 'fullDayClock'),
  '(minute|minutes) part': (date) => computeNumber`MINUTE(${date})`,
  [`(${HOW_MANY}) days [are] [there] in [that] month`]: (date) =>
    computeNumber`DAY(EOMONTH(${date},0))`,
  [`(${HOW_MANY}) (${WORKDAYS}) [are] [there] in [that] month`]: countWorkdaysInMonth,
});

const DAYS_LEFT = `[${HOW_MANY}] days [are] (left|remaining) in [that]`;

const remainingDays = createPartParser('number', {
  [`${DAYS_LEFT} month`]: (date) => computeNumber`DAYS(EOMONTH(${date},0),${date})`,
  [`${DAYS_LEFT} year`]: (date) => computeNumber`DAYS(DATE(YEAR(${date}),12,31),${date})`,
});

const namedPart = createPartParser('text', {
  '[full] (month name|name of month)': getName('m'),
  month: requireOption(['shortName', 'fullName'], getName('m')),
  [`(${SHORT}) month [name]|month abbreviation`]: getName('m', true),
  [`${WEEKDAY}|[full] ((${WEEKDAY}|day) name|name of (${WEEKDAY}|day))`]: getName('d'),
  day: requireOption(['shortName', 'fullName'], getName('d')),
  [`(${SHORT}) (${WEEKDAY}|day) [name]`]: getName('d', true),
  [QUARTER]: getQuarterLabel(false),
  [`(${FISCAL}) quarter`]: getQuarterLabel(true),
});

/** "A quarter of A2" is a fraction. */
const part = choice(numericPart, remainingDays, namedPart).filter(
  (_, { description }) => !/\b(a|one) quarter of\b/i.test(description),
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

const sampleName = token(({ key, text }) =>
  text === text.toUpperCase() ? null : getNameLength(key, [...MONTH_NAMES, ...WEEKDAY_NAMES]),
);

/** "Like Mon, Tue". */
const sampleNames =
  wrapped`[${LIKE}|as|so] ${list(sampleName, wrapped`[,|or|/] ${sampleName}`)} [,] [etc|and so on]`.withFacts(
    (lengths) =>
      lengths.map((length) => createOption(length === 'short' ? 'shortName' : 'fullName')),
  );

const dateFromParts = phrase(
  '(make|build|create|combine|turn|put|join|merge) [it|them|these|those] [together] [into|as] (a|one) [single|proper|real|actual|full] date [from|out of|using|with]',
).map(() =>
  deferValue('date', [], (scope) => {
    const year = getRole('year', /^year$/, scope);
    const month = getRole('month', /^month( number)?$/, scope);
    const day = getRole('day', /^day( number| of month)?$/, scope);
    return computeDate`DATE(${year},${month},${day})`;
  }),
);

const FALLS = 'is|was|falls|fall|lands|land|belongs|belong';
const SOMEONE = 'he|she|they|someone|it|i|each (person|one)';

const question = choice(
  pattern`(what|which) ${part} (is|does|did|was) ${moment} [${FALLS}] [in|on|into|to]`,
  pattern`(what|which) ${part} (was|were) (${SOMEONE}) ${moment} [in|on]`,
  pattern`[what|which] ${part} [that] ${moment} (${FALLS}) [in|on|into|to]`,
  pattern`${remainingDays} after ${moment}`,
).map(applyStep);

const implicitQuestion =
  wrapped`[in] (what|which) ${part} (was|were) (${SOMEONE}) (born|hired)`.map((apply) =>
    apply(createImplicitField('date')),
  );

export const dateParts = mergeCategories(
  defineNoun(part, 'of|from|for|out of'),
  defineNoun(timestampPart),
  // In "the peak revenue month", the month is a row and not a part of a date.
  defineForm(
    wrapped`[its] ${part}`
      .withCost(2)
      .filter(
        (_, { description }) =>
          !/\b(peak|best|worst|top|highest|lowest) (\w+ )?(month|year|quarter)\b/i.test(
            description,
          ),
      ),
  ),
  defineCommand(
    phrase('(remove|strip [off|out]|drop|get rid of|lose|without) time [part|portion]').map(
      () => removeTime,
    ),
    'from|off|in|of',
  ),
  { requests: [question], decisions: [dateFromParts, implicitQuestion], remarks: [sampleNames] },
  defineOptions({
    fullName:
      '(spelled|spelt|written) (out [in full]|in full)|in (full|words)|as a (word|name)|(full|complete|whole) (name|word)|not [a] number',
    shortName: 'abbreviated|shortened|short [form|version|name]|[as] [first] (3|three) letters',
    quarterLabel: `(${LIKE}|as|[shown|written|formatted] (as|like)) (q1|q2|q3|q4) [[,|/|or] q2 [[,|/] q3 [[,|/|or] q4]]|(to|-) q4] [etc]|with [a] q in front`,
    quarterNumber: '[as] [[a] number] [from] 1 (to|-|through) 4',
    yearStartsAtOne: '[so] ((1|1st) (jan|january)|(jan|january) (1|1st)) (=|is) [day] 1',
    fullDayClock: '[on|in|using] [a] 24 (hour|hr|h) (clock|time|format)|0 (to|-) 23',
  }),
);
