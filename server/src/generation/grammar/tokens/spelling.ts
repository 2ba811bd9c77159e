import { toWordSet } from '../vocabulary/wordSet.ts';

/** Each entry maps its keys, separated by spaces, to the spellings that stand for them. */
const SPELLING_VARIANTS: Record<string, string> = {
  'are not': "aren't arent",
  'can not': "can't cant cannot",
  'could not': "couldn't couldnt",
  'did not': "didn't didnt",
  'do not': "don't dont",
  'does not': "doesn't doesnt dosent doesent dosnt",
  'has not': "hasn't hasnt",
  'have not': "haven't havent",
  'is not': "isn't isnt",
  'must not': "mustn't mustnt",
  'should not': "shouldn't shouldnt",
  'was not': "wasn't wasnt",
  'were not': "weren't werent",
  'will not': "won't wont",
  'how is': "how's hows",
  'i am': "i'm im",
  'i have': "i've ive",
  'i will': "i'll",
  'i would': "i'd",
  'it is': "it's",
  'it will': "it'll itll",
  'that is': "that's thats",
  'there is': "there's theres",
  'they are': "they're theyre",
  'they have': "they've theyve",
  'we are': "we're",
  'we have': "we've weve",
  'what is': "what's whats wats",
  'who is': "who's whos",
  'going to': 'gonna',
  'want to': 'wanna',
  'give me': 'gimme',
  'look up': 'lookup look-up lokup loookup',
  'at least': 'atleast',
  'as well': 'aswell',
  'no one': 'noone no-one',
  'not blank': 'non-blank nonblank',
  'not empty': 'non-empty nonempty',
  'not zero': 'non-zero nonzero',
  not: 'non',
  'two way': 'two-way 2-way',
  'index match': 'index-match indexmatch',
  'case sensitive': 'case-sensitive',
  'case insensitive': 'case-insensitive',
  'standard deviation': 'stdev stddev',
  amount: 'amt ammount amout',
  amounts: 'amts ammounts',
  and: 'adn nad',
  are: 'r',
  appears: 'apears',
  average: 'avg averge avarage avrage averege avergae avreage',
  before: 'befor b4',
  between: 'btwn betwen beetween btween inbetween',
  biggest: 'bigest',
  blank: 'blnk balnk',
  calculate: 'calc calulate calcuate caculate',
  character: 'charachter charecter',
  characters: 'charachters charecters',
  category: 'catagory categroy',
  column: 'col colum coloumn collumn coulmn colomn clmn',
  columns: 'cols colums coloumns collumns',
  commission: 'commision comission',
  contains: 'contians containes conatins',
  count: 'cout coutn',
  department: 'dept',
  departments: 'depts',
  difference: 'diff diffrence differnce',
  different: 'diffrent differnt',
  divided: 'devided divded',
  divide: 'devide',
  empty: 'emtpy emty',
  equals: 'eqauls equels',
  formula: 'formual fomula forumla formular',
  from: 'frm',
  greater: 'grater greather',
  highest: 'higest heighest hightest',
  how: 'hwo',
  many: 'mnay',
  multiply: 'multipy mulitply',
  negative: 'negitive negtive',
  number: 'num nbr numbr',
  otherwise: 'otherwize othewise otherwse otehrwise otherwis',
  median: 'meadian',
  over: 'ovr',
  people: 'ppl',
  percent: 'pct',
  percentage: 'precentage percentge persentage',
  positive: 'postive positve',
  quantity: 'qty quanity quantiy',
  received: 'recieved',
  return: 'retrun retun',
  separate: 'seperate',
  separated: 'seperated',
  sheet: 'tab worksheet',
  than: 'thn',
  the: 'teh',
  through: 'thru',
  total: 'totl toal totla ttl',
  unique: 'uniqe unqiue uniq',
  until: 'till til untill',
  value: 'vaule valeu',
  where: 'wher whre wehre',
  without: 'w/o',
  upper: 'uper',
  years: 'yrs',
  which: 'wich whcih',
  with: 'wiht wth w',
  you: 'u',
};

/** Keywords whose slips of the finger are corrected too. */
const CORRECTED_KEYWORDS = toWordSet(`
  above after amount average before begins below between biggest blank calculate capitalize category
  characters column contains count decimal decimals difference different distinct divide divided
  duplicate empty equals except exclude excluding extract formula found greater higher highest
  ignore ignoring importrange including inclusive largest letters lookup lowercase lowest match
  maximum median minimum minus missing month multiply nearest negative nothing number otherwise
  percent percentage positive query remove replace return round rounded running search separated
  smallest spaces starts subtract times today total under unique unless uppercase value vlookup
  where which without xlookup first sort sorted upper lower character spaces table business weekday
`);

/** Real words that are one slip away from a keyword. */
const SIMILAR_WORDS = toWordSet('media stats stars lager paces fist');

const MIN_LENGTH_FOR_OMISSION = 6;

/** `keyword` with two letters swapped, and if it is long, with a letter left out or doubled. */
function listSlips(keyword: string): string[] {
  const slips = [...keyword].flatMap((letter, index) => {
    const [before, after] = [keyword.slice(0, index), keyword.slice(index + 1)];
    const swapped = before + after.slice(0, 1) + letter + after.slice(1);
    const isLong = keyword.length >= MIN_LENGTH_FOR_OMISSION;
    // Without its last letter, a keyword is often another form of itself.
    return isLong && after !== ''
      ? [swapped, before + after, before + letter + letter + after]
      : [swapped];
  });
  return slips.filter(
    (slip) => slip[0] === keyword[0] && !CORRECTED_KEYWORDS.has(slip) && !SIMILAR_WORDS.has(slip),
  );
}

const KEYWORDS_BY_SLIP = new Map(
  [...CORRECTED_KEYWORDS].flatMap((keyword) =>
    listSlips(keyword).map((slip) => [slip, keyword] as const),
  ),
);

const KEYS_BY_SPELLING = new Map(
  Object.entries(SPELLING_VARIANTS).flatMap(([keys, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, keys.split(' ')] as const),
  ),
);

const SYMBOL_KEYS = new Map(
  Object.entries({
    '?': '.',
    '!': '.',
    '\n': '.',
    '…': '.',
    ';': ',',
    '=>': '->',
    '-->': '->',
    '→': '->',
    '==': '=',
    '!=': '<>',
    '≠': '<>',
    '≥': '>=',
    '≤': '<=',
    '=<': '<=',
    '×': '*',
    '÷': '/',
    '–': '-',
    '—': '-',
    '−': '-',
  }),
);

/** Returns more than one key for a contraction. */
export function getWordKeys(text: string): string[] {
  const typedSpelling = text.toLowerCase().replaceAll('’', "'");
  const spelling = KEYWORDS_BY_SLIP.get(typedSpelling) ?? typedSpelling;
  // A single capital is a column letter, never an abbreviation such as "r" or "u".
  const keys = /^[A-Z]$/.test(text) ? undefined : KEYS_BY_SPELLING.get(spelling);
  return keys ?? [spelling];
}

export function getSymbolKey(text: string): string {
  return SYMBOL_KEYS.get(text) ?? text;
}
