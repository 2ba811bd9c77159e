import type { Diagnostic } from '../diagnostic.ts';
import { isFunctionAvailable } from '../catalog/catalog.ts';
import { getCriteria } from '../catalog/parameters.ts';
import { DEFAULT_NOTATION } from '../notation.ts';
import { listOperands } from '../syntax/literals.ts';
import {
  getFormatCodes,
  getRegionalValueKind,
  getTextCriteria,
  hasRegionalArraySeparator,
  hasTranslatedFormatCode,
  isDateText,
} from './regionalText.ts';
import type { RuleContext } from './ruleContext.ts';

const DATE_READING_FUNCTIONS =
  `DATEDIF DATEVALUE DAY DAYS EDATE EOMONTH MONTH NETWORKDAYS VALUE WEEKDAY
  WORKDAY YEAR YEARFRAC`.split(/\s+/);

/**
 * A stored formula is later shown in any notation, and text inside a string is never converted.
 * A generated formula therefore avoids such text wherever another form always serves. A pasted
 * formula keeps it, and gets a warning when it is displayed in a notation that misreads it.
 */
export function checkRegionalValues(context: RuleContext): Diagnostic[] {
  if (context.origin !== 'generated') return [];
  return [
    ...checkCriteria(context),
    ...checkDates(context),
    ...checkArrays(context),
    ...checkFormats(context),
  ];
}

function checkCriteria(context: RuleContext): Diagnostic[] {
  return context.calls
    .flatMap(getTextCriteria)
    .filter(({ value }) => getRegionalValueKind(value) !== null && !context.isQuotedByUser(value))
    .map((criterion) =>
      context.createDiagnostic(criterion, {
        code: 'regional_criterion',
        message: 'keep decimals, dates and booleans out of strings: ">"&1.5, ">="&DATE(2027,1,1)',
      }),
    );
}

function checkDates(context: RuleContext): Diagnostic[] {
  const criterionParts = context.calls
    .flatMap(getCriteria)
    .flatMap((criterion) => listOperands(criterion, '&').slice(1));
  const dateArguments = context.findCalls(...DATE_READING_FUNCTIONS).flatMap((call) => call.args);
  const subtractedValues = context.nodes.flatMap((node) =>
    node.type === 'binary' && node.operator === '-' ? [node.left, node.right] : [],
  );

  return [...criterionParts, ...dateArguments, ...subtractedValues]
    .filter((node) => node.type === 'string' && isDateText(node.value))
    .map((date) =>
      context.createDiagnostic(date, {
        code: 'regional_date',
        message: 'a date in a string is read by region; write DATE(year,month,day)',
      }),
    );
}

function checkArrays(context: RuleContext): Diagnostic[] {
  const { dialect, notation = DEFAULT_NOTATION } = context;
  if (!isFunctionAvailable('HSTACK', dialect)) return [];
  return context.nodes
    .filter((node) => hasRegionalArraySeparator(node, dialect.target, notation))
    .map((array) =>
      context.createDiagnostic(array, {
        code: 'regional_array',
        message: "the user's array separators are unknown; use HSTACK, VSTACK or SEQUENCE",
      }),
    );
}

/** Names of days and months ("dddd", "mmm") have no other form, so they only get the warning. */
function checkFormats(context: RuleContext): Diagnostic[] {
  const { functionLanguage } = context.notation ?? DEFAULT_NOTATION;
  if (context.target !== 'excel') return [];
  return context
    .findCalls('TEXT')
    .flatMap((call) => call.args.slice(1, 2))
    .filter((format) => format.type === 'string')
    .filter(({ value }) => hasTranslatedFormatCode(value, functionLanguage))
    .filter(({ value }) => !/ddd|mmm|h/i.test(getFormatCodes(value)))
    .map((format) =>
      context.createDiagnostic(format, {
        code: 'regional_format',
        message: `the user's Excel spells date codes differently; join YEAR, MONTH and DAY, with TEXT(n,"00")`,
      }),
    );
}
