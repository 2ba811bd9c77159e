import type { Area } from '../semantics/areas.ts';

interface BaseToken {
  /** The normalized form that phrases match: lower case, spelling corrected. */
  key: string;
  /** As typed. */
  text: string;
  start: number;
  end: number;
  /** The determiner or filler that was omitted directly before this token. */
  omittedWord: string | null;
  startsSentence: boolean;
  /** False throughout a description that has no lower-case letter. */
  isCapitalized: boolean;
}

export type TokenContent =
  | { kind: 'word' | 'symbol' | 'url' }
  /** An identifier that can only be text: "7B", "INV-001", "007", an email address. */
  | { kind: 'code' }
  | { kind: 'quoted'; content: string }
  | { kind: 'reference'; area: Area }
  /** A percentage has its fraction as `value`. */
  | { kind: 'number'; value: number; isPercent: boolean }
  | { kind: 'ordinal'; value: number }
  | { kind: 'date'; year: number; month: number; day: number }
  | { kind: 'time'; hour: number; minute: number }
  /** A date or number with more than one reading. */
  | { kind: 'ambiguous' };

export type Token = BaseToken & TokenContent;

/** True for "North" inside a sentence, and false for "SKU" or a sentence's first word. */
export function isTitleCase({ isCapitalized, startsSentence, text }: Token): boolean {
  return isCapitalized && !startsSentence && /^\p{Lu}\p{Ll}/u.test(text);
}
