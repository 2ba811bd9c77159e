import type { Label, ValueType } from '../semantics/values.ts';
import { toWordSet } from './wordSet.ts';

// All nouns are singular.

/** Say nothing about what a column holds. */
const GENERIC_NOUNS = toWordSet(`
  value cell data entry figure number row record line result field list info one answer response
`);

const MONEY_NOUNS = toWordSet(`
  amount sale revenue income expense expenditure spend spending spent cost price fee charge payment
  pay salary wage earning bonus commission profit loss budget balance debt deposit withdrawal credit
  debit donation gift pledge contribution rent bill tip tax vat gst discount refund subtotal total
  turnover takings taking money cash saving fund funding loan principal interest premium fare fine
  allowance payroll payout postage freight shipping outgoing investment dividend proceed worth mrr
`);

const QUANTITY_NOUNS = toWordSet(`
  quantity unit stock inventory hour hr minute min second day week month year night score mark point
  rating star age weight height width depth size distance mile mileage km kilometre kilometer kg
  temperature temp speed volume capacity calorie step goal target quota threshold limit level cap
  estimate actual forecast duration tenure experience signup attendance absence headcount count view click
  visit like follower vote win seat page reading usage kwh litre liter gallon rainfall bmi gpa gram
  overtime rank sold worked ordered copy piece area footage pressure rep lap population download
  impression conversion yield output pound lb metre meter dose bed bedroom cutoff minimum maximum grade term
`);

const UNIT_NOUNS = toWordSet(`
  quantity unit stock hour hr minute min second day week night point mile km kilometre kilometer kg
  calorie step goal credit view click like follower vote seat page kwh litre liter gallon gram sold
  copy piece lap download impression pound lb metre meter
`);

const TRANSACTION_NOUNS = toWordSet(
  'order invoice transaction purchase booking deal claim quote test exam quiz',
);

const PERCENT_NOUNS = toWordSet('rate percent percentage margin markup ratio share progress apr');

const DATE_NOUNS = toWordSet(`
  date deadline birthday birthdate dob expiry expiration anniversary timestamp due hired opened closed created joined
`);

/** Name the event whose date a column holds: "hired before 2020". */
export const DATE_VERBS = toWordSet(`
  due dated hired joined started opened closed created placed made ordered booked shipped delivered
  received issued raised logged born added submitted sent expiring expires expire signed registered
  end ends ending start starts starting renew renews renewing paid completed finished
`);

const BOOLEAN_NOUNS = toWordSet('checkbox tickbox box');

/** Hold a small set of texts by which rows are grouped. */
const CATEGORY_NOUNS = toWordSet(`
  region category type status department team class group city country state county town location
  branch store shop office site warehouse zone territory division channel source destination origin party route job vendor method priority
  severity stage phase tier band grade letter gender colour color brand model make genre subject
  course role title position shift kind plan currency language platform campaign label tag flag
  outcome size area venue room section segment industry sector carrier courier mode reason quarter
  house form species purpose side breed flavour flavor variety condition membership meal activity sport service
  semester
`);

const TEXT_NOUNS = toWordSet(`
  name surname firstname lastname email address phone id code sku barcode isbn ref reference
  description memo note comment text word url link username postcode zip header heading detail
  remark feedback initial extension domain serial plate key rsvp table mail medal
`);

const PERSON_NOUNS = toWordSet(`
  person student pupil kid child employee staff worker member customer client guest patient user
  player rep salesperson salesman agent driver teacher tutor manager owner assignee supplier vendor
  donor volunteer tenant attendee participant applicant candidate contact lead subscriber author
  runner athlete seller buyer payee merchant technician nurse doctor coach artist visitor hire
`);

const THING_NOUNS = toWordSet(`
  order invoice transaction purchase booking reservation appointment shipment delivery ticket task
  job project deal product item part book game match event session trip run workout lesson call
  meeting account company business property house apartment flat car vehicle asset contract lease
  subscription request issue bug case claim test exam quiz assignment survey review post video song
  movie film recipe ingredient dish animal dog cat pet plant parcel package thing school listing
  receipt complaint application registration quote opportunity machine device batch
`);

/** What a row stands for, so "how many orders" counts rows. */
const ENTITY_NOUNS = new Set([...PERSON_NOUNS, ...THING_NOUNS]);

/** Only describe the noun that follows or precedes them: "unit cost", "hours worked". */
const MODIFIER_WORDS = toWordSet(`
  selling purchase retail wholesale list start starting end ending finish hire birth due paid ship
  shipped delivered received completed completion closing opening close open created join joining
  leaving renewal arrival departure hourly daily weekly monthly yearly annual quarterly base basic
  reorder final full home work contact billing tracking math maths english science history
  homework midterm fuel food grocery travel labour labor material electricity water gas ad
  marketing sign-up check-in check-out estimated planned scheduled promised required logged
  billed earned owed scored raised driven used made taken satisfaction performance
`);

/** Nouns of one group can stand for each other: "clients are in B" places "customer". */
const SYNONYM_GROUPS = [
  'amount sale revenue value total income takings turnover',
  'amount spend spending spent expense cost expenditure payment total value',
  'amount invoice order deal donation bill transaction purchase value total fee',
  'salary pay wage earning',
  'score mark grade result point',
  'quantity unit stock inventory',
  'distance km kilometre kilometer',
  'distance mile mileage',
  'duration time',
  'duration hour',
  'duration minute min',
  'bed bedroom',
  'client customer',
  'supplier vendor',
  'product item',
  'rep salesperson seller agent',
  'code sku id',
  'category type',
].map(toWordSet);

const NUMERIC_NOUN_SETS = [MONEY_NOUNS, QUANTITY_NOUNS];
const TEXT_NOUN_SETS = [CATEGORY_NOUNS, TEXT_NOUNS, ENTITY_NOUNS];
const NOUN_SETS = [
  GENERIC_NOUNS,
  PERCENT_NOUNS,
  DATE_NOUNS,
  BOOLEAN_NOUNS,
  ...NUMERIC_NOUN_SETS,
  ...TEXT_NOUN_SETS,
];

function isInAny(sets: ReadonlySet<string>[], word: string): boolean {
  return sets.some((set) => set.has(word));
}

export function isKnownNoun(word: string): boolean {
  return isInAny(NOUN_SETS, word);
}

export function isKnownLabelWord(word: string): boolean {
  return isKnownNoun(word) || MODIFIER_WORDS.has(word);
}

/** The noun that the other words describe: "date" in both "due date" and "date of birth". */
export function getHeadNoun({ words }: Label): string {
  const prepositionIndex = words.findIndex((word) => /^(of|per|on|in)$/.test(word));
  const headWords = prepositionIndex > 0 ? words.slice(0, prepositionIndex) : words;
  if (headWords[0] === 'date') return 'date';

  const last = headWords.at(-1) ?? '';
  return MODIFIER_WORDS.has(last) ? (headWords.findLast(isKnownNoun) ?? last) : last;
}

export function isGenericLabel(label: Label): boolean {
  return label.words.every((word) => GENERIC_NOUNS.has(word));
}

export function isEntityLabel(label: Label): boolean {
  return ENTITY_NOUNS.has(getHeadNoun(label));
}

export function isNameLabel(label: Label): boolean {
  return getHeadNoun(label) === 'name';
}

/** True for a column in which each value occurs once. */
export function isIdentifierLabel(label: Label): boolean {
  return /^(id|code|sku|number|invoice|order|ref|reference|email|barcode|ticket)$/.test(
    getHeadNoun(label),
  );
}

/** True if "how many" of these asks for their sum. */
export function isUnitLabel(label: Label): boolean {
  return UNIT_NOUNS.has(getHeadNoun(label));
}

/** True if "the ... for Acme" can ask for the total of several rows. */
export function isAdditiveLabel(label: Label): boolean {
  const noun = getHeadNoun(label);
  // "The amounts for Acme" asks for a list.
  if (noun === 'amount') return !label.isPlural;
  return (
    (UNIT_NOUNS.has(noun) && !isCalendarLabel(label)) ||
    /^(sale|revenue|income|spend|spending|turnover|taking|mileage|profit)$/.test(noun)
  );
}

/** True if a column with this name can hold amounts, as in "the biggest order". */
export function isTransactionLabel(label: Label): boolean {
  return TRANSACTION_NOUNS.has(getHeadNoun(label));
}

/** True for a column of free text, in which people search for a word. */
export function isProseLabel(label: Label): boolean {
  return /^(memo|description|note|comment|remark|feedback|detail|address|text|url|message)$/.test(
    getHeadNoun(label),
  );
}

/** True for a column of elapsed times, in which the fastest is the smallest. */
export function isDurationLabel(label: Label): boolean {
  return /^(time|duration|hour|minute|min|second)$/.test(getHeadNoun(label));
}

export function isCalendarLabel(label: Label): boolean {
  return /^(day|week|month|year)$/.test(getHeadNoun(label));
}

export function isTierLabel({ words }: Label): boolean {
  return words.some((word) => /^(tier|band|bracket|slab|scale|limit)$/.test(word));
}

export function isPersonLabel(label: Label): boolean {
  return PERSON_NOUNS.has(getHeadNoun(label)) || isNameLabel(label);
}

export function isCategoryLabel(label: Label): boolean {
  return CATEGORY_NOUNS.has(getHeadNoun(label));
}

/** True if `label` names the content of cells ("the statuses"), not what rows stand for. */
export function isPropertyLabel(label: Label): boolean {
  return (
    isGenericLabel(label) ||
    /^(status|category|type|tag|label|method|priority|severity|colou?r|word|text)$/.test(
      getHeadNoun(label),
    )
  );
}

export function isMoneyLabel(label: Label): boolean {
  return MONEY_NOUNS.has(getHeadNoun(label));
}

/** True for "commission" and "bonus due", and false for "commission rate". */
export function mentionsMoney({ words }: Label): boolean {
  return (
    words.some((word) => MONEY_NOUNS.has(word)) && !words.some((word) => PERCENT_NOUNS.has(word))
  );
}

export function areSynonyms(first: string, second: string): boolean {
  return SYNONYM_GROUPS.some((group) => group.has(first) && group.has(second));
}

/** "unknown" also for a noun that can hold either numbers or text, such as "size". */
export function getLabelType(label: Label): ValueType {
  const noun = getHeadNoun(label);
  if (DATE_NOUNS.has(noun)) return 'date';
  if (BOOLEAN_NOUNS.has(noun)) return 'boolean';
  if (PERCENT_NOUNS.has(noun)) return 'percent';

  const isNumeric = isInAny(NUMERIC_NOUN_SETS, noun);
  if (isNumeric === isInAny(TEXT_NOUN_SETS, noun)) return 'unknown';
  return isNumeric ? 'number' : 'text';
}
