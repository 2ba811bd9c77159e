import { callApi, type User } from '../support/users';

export const LONG_DESCRIPTION = (
  'For every order in the table, work out the commission from the sales amount in column D: ' +
  'nothing below 1,000, two percent up to 5,000, four percent up to 20,000 and six percent above. '
)
  .repeat(3)
  .slice(0, 500);

const TIER_ROWS = [1, 2, 3, 4, 5, 6];

/** A pasted formula of 500 characters, the longest that a description can hold. */
export const NESTED_FORMULA = TIER_ROWS.reduce(
  (fallback, row) =>
    `IF(AND(B2>=${row * 1000},C2="Zone ${row}"),ROUND(B2*VLOOKUP(A2,F:H,3,FALSE),2),${fallback})`,
  '"No commission applies to this order, because its amount is below every tier or its zone is not listed"',
);

/** Twelve conversions, which is more than the free plan shows. */
export async function addHistory(user: User) {
  const requests = [
    ['Count the rows where B is Late', 'excel'],
    ['Round C2 to 2 decimals', 'numbers'],
    ['Largest value in D where A is West', 'sheets'],
    ['Count distinct values in A', 'excel'],
    ['First 3 characters of B2', 'numbers'],
    ['Sum of the top 3 values in C', 'excel'],
    ['If D2 is at least 50 then Pass, otherwise Fail', 'sheets'],
    ['Working days between A2 and B2', 'excel'],
    ['Average of C where B is over 100 and A is not West', 'excel'],
    ['Look up E2 in A and return C', 'numbers'],
    ['Unique values in A, sorted', 'sheets'],
    ['Sum sales where region is North and units is over 10', 'excel'],
  ];
  for (const [description = '', target] of requests) {
    await user.addConversion(description, { target });
  }
}

/** Only an AI writes the longest formula from the longest description, so this one is assembled. */
export async function createLongestConversion(user: User) {
  const { id } = await user.addConversion(`=${NESTED_FORMULA}`);
  const conversion = await callApi('GET', `/conversions/${id}`, user.token);
  const [equalsSign, ...expression] = conversion.tokens;

  const operand = [{ text: '&', kind: 'operator' }, ...expression];
  const tokens = [equalsSign, ...expression, ...operand, ...operand, ...operand];
  const formula = tokens.map((token) => token.text).join('');
  return { ...conversion, description: LONG_DESCRIPTION, tokens, formula };
}
