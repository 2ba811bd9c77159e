import { toWordSet } from './wordSet.ts';

function toPhraseSet(phrases: string): ReadonlySet<string> {
  return new Set(phrases.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' ')));
}

/** Common contents of cells and results. They count as text although they hold reserved words. */
export const STATUS_TEXTS = toPhraseSet(`
  yes, no, maybe, none, done, paid, unpaid, pending, open, closed, complete, completed, incomplete,
  active, inactive, cancelled, canceled, approved, rejected, shipped, delivered, refunded, returned,
  present, absent, won, lost, sold, void, draft, confirmed, declined, available, unavailable, other,
  pass, fail, passed, failed, submitted, resolved, blocked, attending, accepted, sent, received,
  in progress, in review, in transit, in stock, out of stock, sold out, on hold, on time, on track,
  on leave, on order, not started, to do, no show, full time, part time, half day, full day,
  closed won, closed lost, past due, under review, credit card, debit card, bank transfer
`);

/** Results that people often type in lower case and without quotes. */
export const RESULT_TEXTS = toPhraseSet(`
  ok, okay, good, bad, high, medium, low, late, early, overdue, due, expired, valid, invalid, match,
  mismatch, no match, same, different, duplicate, dupe, unique, missing, found, not found, unknown,
  error, check, review, reorder, restock, order, order more, order now, over, under, above, below,
  over budget, under budget, within budget, on budget, above average, below average, at risk,
  off track, due soon, due today, not due, not paid, not done, not listed, not ok, too high, too low,
  too long, too short, low stock, no stock, no data, no result, no results, no bonus, no discount,
  not eligible, eligible, weekend, weekday, even, odd, positive, negative, profit, loss, adult, minor,
  child, senior, junior, large, small, big, new, old, free, fine, hit, miss, met, not met, win, lose,
  draw, tie, up, down, in, out, hot, warm, cold, gold, silver, bronze, merit, distinction, excellent,
  poor, cheap, expensive, short, long, urgent, normal, follow up, overtime, regular, standard,
  break even, all good, in range, out of range, not applicable, not available, not in list, tbc, tbd
`);

/** One name each, although "and" elsewhere joins two. */
export const COMPOUND_NAMES = toPhraseSet(`
  research and development, food and drink, food and beverage, health and safety, health and beauty,
  health and fitness, home and garden, bed and breakfast, arts and crafts, learning and development,
  profit and loss, shipping and handling, travel and entertainment, repairs and maintenance,
  fish and chips, black and white, toys and games, trinidad and tobago, bosnia and herzegovina
`);

/** Have rules of their own in any case, so they are text only inside quotes. */
export const KEYWORD_TEXTS = toWordSet('blank empty true false today tomorrow yesterday zero');

/** Reserved words that can start an unquoted result at the start of a sentence: "Needs work". */
export const RESULT_OPENERS = toWordSet(
  'longer shorter higher lower bigger smaller later earlier older same needs need top too not no everyone',
);

/** Results that a number or letter completes: "Tier 2". */
export const NUMBERED_RESULTS = toWordSet(
  'top tier band level grade group zone class phase set stage year room table',
);

/** Reserved words that can still continue an unquoted result: "Sign up", "Keep going". */
export const RESULT_PARTICLES = toWordSet(
  `up out off of now yet more going found missing listed needed match few many much bigger smaller
  longer shorter today tomorrow soon enough`,
);

/** Words about a result that are not part of it: "Late text", "Fail red". */
export const RESULT_TERMINATORS = toWordSet(
  'means text message label red green yellow colour color based depending followed counts',
);

export const MONTH_NAMES = [
  'january|jan',
  'february|feb|febuary',
  'march|mar',
  'april|apr',
  'may',
  'june|jun',
  'july|jul',
  'august|aug',
  'september|sep|sept',
  'october|oct',
  'november|nov',
  'december|dec',
];

/** From Monday, as WEEKDAY numbers them with the type 2. */
export const WEEKDAY_NAMES = [
  'monday|mondays|mon',
  'tuesday|tuesdays|tue|tues',
  'wednesday|wednesdays|wed',
  'thursday|thursdays|thu|thur|thurs',
  'friday|fridays|fri',
  'saturday|saturdays|sat',
  'sunday|sundays|sun',
];

export const CALENDAR_WORDS = new Set(
  [...MONTH_NAMES, ...WEEKDAY_NAMES].flatMap((names) => names.split('|')),
);

const TYPICAL_TEXTS = Object.entries({
  region: toWordSet('north south east west central'),
  priority: toWordSet('high medium low urgent'),
  method: toWordSet('card cash bank cheque paypal'),
  status: new Set(
    [...STATUS_TEXTS, 'overdue'].filter((text) => !/^(yes|no|other|none)$|card|bank/.test(text)),
  ),
});

/** The noun of the column that usually holds `text`. */
export function findTypicalColumn(text: string): string | undefined {
  return TYPICAL_TEXTS.find(([, texts]) => texts.has(text.toLowerCase()))?.[0];
}
