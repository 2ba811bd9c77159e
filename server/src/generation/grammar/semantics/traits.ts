import type { Calculation, Value } from './values.ts';

/** How a calculation was worded, which decides whether a following clause can apply to it. */
type Trait =
  /** By a noun, "the surname from A2". A further noun more likely restates it than refines it. */
  | 'named'
  | 'joined'
  /** By a function name before its argument, which a following operator may or may not extend. */
  | 'prefixed'
  /** By an offset after its date, "A2 plus 30 days". */
  | 'shifted'
  | 'rounded'
  /** A whole number by its nature, such as a count of boxes. */
  | 'roundedUp'
  | 'roundedDown';

interface WordedCalculation extends Calculation {
  trait: Trait;
}

export function withTrait(value: Calculation, trait: Trait): WordedCalculation;
export function withTrait(value: Value | null, trait: Trait): WordedCalculation | null;
export function withTrait(value: Value | null, trait: Trait): WordedCalculation | null {
  return value?.kind === 'calculation' ? { ...value, trait } : null;
}

export function hasTrait(value: Value, trait: Trait): boolean {
  return 'trait' in value && value.trait === trait;
}
