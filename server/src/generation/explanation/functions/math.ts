import { readMode } from '../chooseExplanation.ts';
import { fillExplanation } from '../fillExplanation.ts';
import type { CallExplainer, ExplanationTable } from '../phrases.ts';

function describePrecision(digitCount: number | null): string {
  if (digitCount === null) return 'as many decimal places as {2}';
  if (digitCount === 0) return 'a whole number';
  return digitCount > 0 ? '{2} decimal places' : `a multiple of ${10 ** -digitCount}`;
}

function explainRounding(action: string): CallExplainer {
  return (call, context) =>
    fillExplanation(`${action} to ${describePrecision(readMode(call, 2, 0))}.`, call, context);
}

export const MATH_EXPLANATIONS: ExplanationTable = {
  ROUND: explainRounding('Rounds {1}'),
  ROUNDUP: explainRounding('Rounds {1} up (away from zero)'),
  ROUNDDOWN: explainRounding('Rounds {1} down (towards zero)'),
  TRUNC: explainRounding('Cuts {1}, without rounding,'),
  INT: 'Rounds {1} down to a whole number.',
  MROUND: 'Rounds {1} to the nearest multiple of {2}.',
  'CEILING CEILING.MATH': 'Rounds {1} up to a multiple of {2|1}.',
  'FLOOR FLOOR.MATH': 'Rounds {1} down to a multiple of {2|1}.',
  EVEN: 'Rounds {1} away from zero to an even number.',
  ODD: 'Rounds {1} away from zero to an odd number.',
  ABS: 'Takes {1} without its sign.',
  SIGN: 'Gives 1 if {1} is positive, -1 if it is negative, and 0 if it is zero.',
  MOD: 'Gives the remainder when {1} is divided by {2}.',
  QUOTIENT: 'Divides {1} by {2}, and drops the remainder.',
  'POWER POW': 'Raises {1} to the power of {2}.',
  SQRT: 'Takes the square root of {1}.',
  EXP: 'Raises e (about 2.718) to the power of {1}.',
  LN: 'Takes the natural logarithm of {1}.',
  'LOG LOG10': 'Takes the logarithm of {1} to base {2|10}.',
  FACT: 'Multiplies the whole numbers from 1 to {1}.',
  COMBIN: 'Counts the ways to choose {2} items out of {1}.',
  GCD: 'Finds the largest whole number that divides {1..}.',
  LCM: 'Finds the smallest common multiple of {1..}.',
  PI: 'Gives pi, about 3.14159.',
  SIN: 'Takes the sine of {1}, an angle in radians.',
  COS: 'Takes the cosine of {1}, an angle in radians.',
  TAN: 'Takes the tangent of {1}, an angle in radians.',
  RADIANS: 'Converts {1} from degrees to radians.',
  DEGREES: 'Converts {1} from radians to degrees.',
  CONVERT: 'Converts {1} from the unit {2} to the unit {3}.',
  N: 'Gives {1} as a number: TRUE is 1, and text is 0.',
  RAND: 'Picks a random number from 0 up to 1, again at every recalculation.',
  RANDBETWEEN: 'Picks a random whole number from {1} to {2}, again at every recalculation.',
  RANDARRAY: 'Fills {1|1} rows and {2|1} columns with random numbers[ from {3} to {4}].',
};
