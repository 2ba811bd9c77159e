import type { PatternPair } from '../engine/pattern.ts';

/** Each pair is Excel's form and Numbers' form; translation reads it in both directions. */
export const EQUIVALENT_FORMS: PatternPair[] = [
  ['NETWORKDAYS(argumentList)', 'DUR2DAYS(NETWORKDAYS(argumentList))'],
  ['DAYS360(argumentList)', 'DUR2DAYS(DAYS360(argumentList))'],
  ['(end-start)*24', 'DUR2HOURS(end-start)'],
  ['(end-start)*1440', 'DUR2MINUTES(end-start)'],
  ['(end-start)*86400', 'DUR2SECONDS(end-start)'],
  ['DURATION(argumentList)', 'BONDDURATION(argumentList)'],
  ['MDURATION(argumentList)', 'BONDMDURATION(argumentList)'],
  ['BASE(argumentList)', 'NUMTOBASE(argumentList)'],
  ['DECIMAL(text,radix)', 'BASETONUM(text,radix)'],
  ['REGEXTEST(text,pattern)', 'COUNTMATCHES(text,REGEX(pattern))>0'],
  ['REGEXTEST(text,pattern,1)', 'COUNTMATCHES(text,REGEX(pattern,FALSE))>0'],
  ['REGEXREPLACE(text,pattern,replacement)', 'SUBSTITUTE(text,REGEX(pattern),replacement)'],
  ['REGEXEXTRACT(text,pattern)', 'REGEX.EXTRACT(text,pattern)'],
];
