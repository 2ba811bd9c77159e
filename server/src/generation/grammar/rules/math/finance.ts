import { choice } from '../../parser/combinators.ts';
import type { ParseInput } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createArgument, findRole, getLabelText, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, deferValue } from '../../semantics/templates.ts';
import { createAreaField, type Value } from '../../semantics/values.ts';
import { number, percentage } from '../numbers.ts';
import { cellField, defineOptions, mergeCategories } from '../operations.ts';
import { cell } from '../references.ts';

const MONTHS_PER_YEAR = 12;
const PERIODS_PER_YEAR = { yearly: 1, quarterly: 4, monthly: MONTHS_PER_YEAR, daily: 365 };

const PRINCIPAL_LABELS =
  /^((loan|mortgage|starting|initial|start|opening) )?(amount|principal|balance|deposit|investment)$|^(loan|mortgage|amount borrowed)$/;
const YEARLY_RATE_LABELS = /^((annual|yearly) )?(interest|interest rate|rate|return)$|^apr$/;
const MONTHLY_RATE_LABELS = /^monthly (interest|interest rate|rate)$/;
const YEAR_LABELS = /^(number of )?year$/;
const MONTH_LABELS = /^(number of )?month$|^number of (monthly )?payment$/;
const DEPOSIT_LABELS = /^monthly (deposit|contribution|saving)$/;

function getYearlyRate(scope: Scope): Value {
  scope.reading.takeOption('typedAsPercent');
  const yearlyRate = getRole('yearlyRate', YEARLY_RATE_LABELS, scope);
  if (yearlyRate.kind === 'field') scope.reading.addNote('yearly_rate');
  return yearlyRate.kind === 'field' ? { ...yearlyRate, type: 'percent' } : yearlyRate;
}

function getMonthlyTerms(scope: Scope): [monthlyRate: Value, monthCount: Value] {
  const monthlyRate =
    findRole('monthlyRate', MONTHLY_RATE_LABELS, scope) ??
    computeNumber`${getYearlyRate(scope)}/12`;
  const monthCount =
    findRole('months', MONTH_LABELS, scope) ??
    computeNumber`${getRole('years', YEAR_LABELS, scope)}*12`;
  return [monthlyRate, monthCount];
}

function getPrincipal(scope: Scope): Value {
  return getRole('principal', PRINCIPAL_LABELS, scope);
}

function computePayment(scope: Scope): Value {
  const [monthlyRate, monthCount] = getMonthlyTerms(scope);
  scope.reading.takeOption('paidMonthly');
  assertValid(
    !getLabelText(getPrincipal(scope), scope).endsWith('deposit'),
    'a deposit as the amount of a loan',
  );
  return computeNumber`PMT(${monthlyRate},${monthCount},-${getPrincipal(scope)})`;
}

function computeTotalInterest(scope: Scope): Value {
  const [, monthCount] = getMonthlyTerms(scope);
  return computeNumber`${computePayment(scope)}*${monthCount}-${getPrincipal(scope)}`;
}

function computeSimpleInterest(scope: Scope): Value {
  return computeNumber`${getPrincipal(scope)}*${getYearlyRate(scope)}*${getRole('years', YEAR_LABELS, scope)}`;
}

function computeFutureValue(scope: Scope): Value {
  const { reading } = scope;
  const deposit = findRole('deposit', DEPOSIT_LABELS, scope);
  if (deposit) {
    reading.takeOption('compounded monthly');
    reading.takeOption('paidAtEnd');
    const [monthlyRate, monthCount] = getMonthlyTerms(scope);
    const opening = findRole('principal', PRINCIPAL_LABELS, scope);
    return opening
      ? computeNumber`FV(${monthlyRate},${monthCount},-${deposit},-${opening})`
      : computeNumber`FV(${monthlyRate},${monthCount},-${deposit})`;
  }

  const frequencies = Object.entries(PERIODS_PER_YEAR).filter(([name]) =>
    reading.takeOption(`compounded ${name}`),
  );
  assertValid(frequencies.length <= 1, 'several compounding periods');
  const periodCount = frequencies[0]?.[1] ?? 1;
  if (frequencies.length === 0) reading.addNote('compounded_yearly');

  const [principal, yearlyRate, yearCount] = [
    getPrincipal(scope),
    getYearlyRate(scope),
    getRole('years', YEAR_LABELS, scope),
  ];
  return periodCount === 1
    ? computeNumber`${principal}*(1+${yearlyRate})^${yearCount}`
    : computeNumber`${principal}*(1+${yearlyRate}/${periodCount})^(${yearCount}*${periodCount})`;
}

const FORMULAS = {
  payment: computePayment,
  totalInterest: computeTotalInterest,
  simpleInterest: computeSimpleInterest,
  futureValue: computeFutureValue,
};

const LOAN = '[car|home|personal|student|business|auto] (loan|mortgage)';
const SAVINGS = 'savings|investment|deposit|money';

const formulaName = phraseTable<keyof typeof FORMULAS>({
  payment: `(monthly [${LOAN}|car]|${LOAN} [monthly]) (payment|payments|repayment|repayments|instalment|installment) [per month|each month]|emi|how much (will|do|would) i pay (a|each|per) month`,
  totalInterest: 'total interest [paid|i will pay|payable] [over (life|whole term|term) [of]]',
  simpleInterest: 'simple interest [earned|owed]',
  futureValue: `future value|(final|end|ending) (balance|value|amount)|(how much|what) (will|would) (i have|it be worth|it grow to)`,
});

/** Payments and their total interest assume a loan, and a future value assumes none. */
function fitsSubject(name: keyof typeof FORMULAS, { description }: ParseInput): boolean {
  const isLoan = /\b(loan|mortgage|borrow|repay|payment)/i.test(description);
  if (name === 'futureValue') return !/\b(loan|mortgage|borrow)/i.test(description);
  if (name === 'payment') return !/\b(invest|saving)/i.test(description);
  return name === 'simpleInterest' || isLoan;
}

const namedFormula =
  wrapped`${formulaName.filter(fitsSubject)} [(on|for|of) [a|an] (${LOAN}|${SAVINGS})|${LOAN}] [with|if|from|using|given|where]`.map(
    (name) =>
      deferValue('number', [], (scope) => {
        scope.reading.takeOption('positive');
        return FORMULAS[name](scope);
      }),
  );

const GROWS_TO = '(grows|grow|grown) to|(be|is) worth|(becomes|become|ends up as)';

const bareCell = cell.map(createAreaField);
const amount = choice<Value>(
  number.filter(({ isPercent }) => !isPercent),
  bareCell,
);
const PER_YEAR = 'a year|per (year|annum)|annual|annually|yearly|apr|pa|p . a [.]';
const PER_MONTH = '(a|per|each|every) month|monthly';
const unit = phraseTable({ years: 'years|year|yrs|yr', months: 'months|month|monthly payments' });

/** The terms of a loan or of savings, each in a clause of its own. */
const term = choice<readonly [role: string, input: Value]>(
  choice(
    wrapped`[on|for|of] [a|an] ${amount} (${LOAN}|borrowed|invested|investment|lump sum)`,
    wrapped`(on|for|of|[i] (borrow|borrowed|invest|invested)|borrowing|investing|[a] (${LOAN}) of) ${choice(amount, cellField)}`,
  ).map((input) => ['principal', input]),
  wrapped`[of] [[if] [i] (save|deposit|put in|put away|add|invest|pay in)|saving|depositing|adding|investing] ${amount} (${PER_MONTH})`.map(
    (input) => ['deposit', input],
  ),
  choice<Value>(
    wrapped`[at|with|earning|growing at] [a|an] [[${PER_YEAR}] [interest] rate [of|is]] ${percentage} [${PER_YEAR}] [interest|return|growth] [rate] [${PER_YEAR}]`,
    wrapped`at ${cellField.filter(({ label }) => !label || YEARLY_RATE_LABELS.test(label.words.join(' ')))} [${PER_YEAR}] [interest]`,
  ).map((input) => ['yearlyRate', input]),
  wrapped`at ${percentage} [interest] (${PER_MONTH})`.map((input) => ['monthlyRate', input]),
  pattern`[over|for|after|in|term [of|is]|tenure [of|is]|[paid|repaid] [back|off] over] [a] ${amount} [-] ${unit} [term]`.map(
    ([input, role]) => [role, input],
  ),
  pattern`[over|for] [loan] (term|length|duration|period|tenure) (in|\() ${unit} [\)] [is] [in] ${bareCell}`,
  pattern`[loan] (term|length|duration|period|tenure) [is] [in] ${bareCell} (in|\( [in]) ${unit} [\)]`.map(
    ([input, role]) => [role, input],
  ),
  pattern`${bareCell} (is|has|=) [loan] (term|length|duration) in ${unit}`.map(([input, role]) => [
    role,
    input,
  ]),
  pattern`(over|for|after) [number of] ${unit} in ${bareCell}`,
).withFacts(([role, input]) => createArgument(role, input));

const grownAmount =
  wrapped`[what|how much] [will|would|does] ${choice(amount, cellField)} [will|would] (${GROWS_TO}|invested|compounded)`
    .withFacts((input) => createArgument('principal', input))
    .map(() => deferValue('number', [], computeFutureValue));

export const finance = mergeCategories(
  { decisions: [namedFormula, grownAmount], remarks: [term] },
  defineOptions({
    'compounded yearly':
      '[interest] (compounded|compounding|compounds) (yearly|annually|once a year)|(annual|yearly) compounding',
    'compounded quarterly':
      '[interest] (compounded|compounding|compounds) quarterly|quarterly compounding',
    'compounded monthly':
      '[interest] (compounded|compounding|compounds) monthly|monthly compounding',
    'compounded daily': '[interest] (compounded|compounding|compounds) daily|daily compounding',
    paidMonthly: '[paid|repaid|payable] monthly|monthly (payments|repayments)',
    paidAtEnd: '[paid|deposits|payments] [made] (at end of [each|every] month|at month end)',
    typedAsPercent:
      '[it is|its|already] [typed|entered|stored|formatted|written] as a (%|percent|percentage|decimal)',
  }),
);
