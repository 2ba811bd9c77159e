import type { ExplanationTable } from '../phrases.ts';

const SIGN_NOTICE = 'Money that you pay out is negative.';

export const FINANCE_EXPLANATIONS: ExplanationTable = {
  PMT: `Finds the regular payment on an amount of {3}[ with a final value of {4}], where the interest rate per period is {1} and the number of payments is {2}. ${SIGN_NOTICE}`,
  IPMT: `Finds the interest part of payment number {2} on an amount of {4}, where the rate per period is {1} and the number of payments is {3}. ${SIGN_NOTICE}`,
  PPMT: `Finds the principal part of payment number {2} on an amount of {4}, where the rate per period is {1} and the number of payments is {3}. ${SIGN_NOTICE}`,
  CUMIPMT: `Adds up the interest in payments {4} to {5} on an amount of {3}, where the rate per period is {1} and the number of payments is {2}. ${SIGN_NOTICE}`,
  CUMPRINC: `Adds up the principal in payments {4} to {5} on an amount of {3}, where the rate per period is {1} and the number of payments is {2}. ${SIGN_NOTICE}`,
  FV: `Finds the future value of regular payments of {3|0}[ and a starting amount of {4}], where the rate per period is {1} and the number of periods is {2}. ${SIGN_NOTICE}`,
  PV: `Finds the present value of regular payments of {3|0}[ and a final amount of {4}], where the rate per period is {1} and the number of periods is {2}. ${SIGN_NOTICE}`,
  NPER: 'Finds how many payments of {2} take a balance of {3} to {4|0}, where the rate per period is {1}.',
  RATE: 'Finds the rate per period at which payments of {2} take a balance of {3} to {4|0}, where the number of periods is {1}.',
  NPV: 'Finds the present value of the cash flows {2..} at a rate of {1}, with the first one a full period away.',
  XNPV: 'Finds the present value of the cash flows {2} on the dates {3}, at a yearly rate of {1}.',
  IRR: 'Finds the rate of return per period at which the cash flows {1} break even.',
  XIRR: 'Finds the yearly rate of return at which the cash flows {1} on the dates {2} break even.',
  RRI: 'Finds the growth rate per period that takes {2} to {3}, where the number of periods is {1}.',
  EFFECT:
    'Turns the nominal yearly rate {1} into an effective rate, where the number of compounding periods a year is {2}.',
  SLN: 'Spreads the loss in value from {1} to {2} evenly over {3} periods.',
};
