import { chooseByMode, chooseByTarget, readMode } from '../chooseExplanation.ts';
import { fillExplanation } from '../fillExplanation.ts';
import type { CallExplainer, ExplanationTable } from '../phrases.ts';

const DIFFERENCE_TEMPLATES = new Map([
  ['Y', 'Counts the full years from {1} to {2}.'],
  ['M', 'Counts the full months from {1} to {2}.'],
  ['D', 'Counts the days from {1} to {2}.'],
  ['YM', 'Counts the months from {1} to {2} that are left over after the full years.'],
  ['YD', 'Counts the days from {1} to {2} that are left over after the full years.'],
  ['MD', 'Counts the days from {1} to {2} that are left over after the full months.'],
]);

const WORKING_DAYS =
  'Counts the days from Monday to Friday between {1} and {2}, including both[, without the holidays in {3}].';

const WEEKDAY_FROM_MONDAY = 'Gives the weekday of {1}, from 1 for Monday to 7 for Sunday.';

const explainDifference: CallExplainer = (call, context) => {
  const [, , unit] = call.args;
  const template = unit?.type === 'string' && DIFFERENCE_TEMPLATES.get(unit.value.toUpperCase());
  return template ? fillExplanation(template, call, context) : null;
};

/** Returns a template for the first argument moved by the second, which can be negative. */
function describeOffset(count: number | null, unit: string): string {
  if (count === null) return `{1} moved by as many ${unit} as {2}`;
  if (count === 0) return '{1}';
  return `the date ${Math.abs(count)} ${unit} ${count > 0 ? 'after' : 'before'} {1}`;
}

function explainOffset(unit: string, opening: string, ending = ''): CallExplainer {
  return (call, context) =>
    fillExplanation(
      `${opening} ${describeOffset(readMode(call, 2, 0), unit)}${ending}.`,
      call,
      context,
    );
}

export const DATE_EXPLANATIONS: ExplanationTable = {
  TODAY: "Gives today's date, which updates each day.",
  NOW: 'Gives the current date and time.',
  DATE: 'Builds a date: the year is {1}, the month is {2} and the day is {3}.',
  TIME: 'Builds a time: the hour is {1}, the minute is {2} and the second is {3}.',
  DATEVALUE: 'Turns {1} from text into a date.',
  TIMEVALUE: 'Turns the time in {1} into a fraction of a day.',
  YEAR: 'Takes the year of {1}.',
  MONTH: 'Takes the month of {1}, from 1 for January to 12 for December.',
  DAY: 'Takes the day of the month of {1}.',
  HOUR: 'Takes the hour of {1}, from 0 to 23.',
  MINUTE: 'Takes the minutes of {1}, from 0 to 59.',
  SECOND: 'Takes the seconds of {1}, from 0 to 59.',
  WEEKDAY: chooseByMode(2, 1, {
    1: 'Gives the weekday of {1}, from 1 for Sunday to 7 for Saturday.',
    2: WEEKDAY_FROM_MONDAY,
    11: WEEKDAY_FROM_MONDAY,
    3: 'Gives the weekday of {1}, from 0 for Monday to 6 for Sunday.',
  }),
  WEEKNUM: chooseByMode(2, 1, {
    1: 'Gives the week number of {1}, with weeks that start on Sunday.',
    2: 'Gives the week number of {1}, with weeks that start on Monday.',
    21: 'Gives the ISO week number of {1}.',
  }),
  ISOWEEKNUM:
    'Gives the ISO week number of {1}: weeks start on Monday, and week 1 has the first Thursday.',
  DAYNAME: 'Gives the name of the weekday of {1}.',
  MONTHNAME: 'Gives the name of the month whose number is {1}.',
  DAYS: 'Counts the days from {2} to {1}.',
  DAYS360: 'Counts the days from {1} to {2} as if every month had 30 days.',
  DATEDIF: explainDifference,
  YEARFRAC: 'Measures the time from {1} to {2} in years, with a fraction.',
  EDATE: explainOffset('months', 'Gives'),
  EOMONTH: explainOffset('months', 'Gives the last day of the month of'),
  WORKDAY: explainOffset('working days', 'Gives', ', skipping weekends[ and the holidays in {3}]'),
  'WORKDAY.INTL': explainOffset(
    'working days',
    'Gives',
    ', skipping weekends[ as set by {3}][ and the holidays in {4}]',
  ),
  NETWORKDAYS: chooseByTarget('numbers', `${WORKING_DAYS} The result is a duration.`, WORKING_DAYS),
  'NETWORKDAYS.INTL':
    'Counts the working days from {1} to {2}, including both[, with the weekend set by {3}][, without the holidays in {4}].',
  DURATION: chooseByTarget(
    'numbers',
    'Builds a duration of {1|0} weeks[, {2} days][, {3} hours][, {4} minutes][, {5} seconds].',
    'Finds the Macaulay duration of a bond that is settled on {1} and matures on {2}.',
  ),
  DUR2WEEKS: 'Turns {1} from a duration into a number of weeks.',
  DUR2DAYS: 'Turns {1} from a duration into a number of days.',
  DUR2HOURS: 'Turns {1} from a duration into a number of hours.',
  DUR2MINUTES: 'Turns {1} from a duration into a number of minutes.',
  DUR2SECONDS: 'Turns {1} from a duration into a number of seconds.',
};
