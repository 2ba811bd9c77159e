import { isKnownLabelWord } from './nouns.ts';
import { toSingular, toWordSet } from './wordSet.ts';

/** Join clauses, so they end every unquoted text, whatever their case. */
export const CONNECTIVES = toWordSet(`
  and or nor but if then else otherwise where when whenever unless except while because so i
`);

const FUNCTION_WORDS = toWordSet(`
  a an 's about above across after against ago all along already also always am among another any
  anybody anyone anything anywhere are around as at away back be been before being below beside
  besides between beyond both by can could did do does doing down during each either ever every
  everybody everyone everything few for from get gets give gives go goes going got had has have
  having he her here hers him his how however in inside instead into is it its itself less like
  many may maybe me might mine more most much must need needs neither never next no nobody none not
  nothing now of off on once only onto other others out outside over own past per plus put rest
  same say says shall she should show shows since some somebody someone something still such than
  that their theirs them there these they this those though through to too towards under until up
  upon us use used using very via vs versus want wants was we well were what whatever whether which
  whichever who whoever whole whom whose why will with within without would yes yet you your stuff
  ones based according depending kinda sort etc again somehow somewhere together altogether overall
`);

/** Name an operation or select rows, so a rule must account for them. */
const CALCULATION_WORDS = toWordSet(`
  add added adding sum summed subtract subtracted minus multiply multiplied times divide divided
  double doubled triple half halve twice square squared root power absolute round rounded rounding
  increase increased decrease decreased reduce reduced mean median deviation variance percentile
  quartile weighted running cumulative rolling moving combined unique distinct different duplicate
  duplicated dupe repeat repeated repeating common frequent top bottom best worst least greater
  higher lower larger smaller bigger fewer later earlier older newer longer shorter equal equals
  exceed exceeds exactly blank empty missing filled zero positive negative odd even numeric error
  true false contain contains containing include includes including included exclude excludes
  excluding excluded ignore ignoring skip skipping omit starts begins begin beginning ends matches
  matching corresponding visible hidden filtered highlighted bold coloured colored selected checked
  unchecked ticked unticked random sorted reverse reversed character char digit decimal uppercase
  lowercase capital space vowel prefix suffix outlier today yesterday tomorrow weekend weekday
  workday ytd remaining column sheet range formula look find search lookup vlookup xlookup comma dash hyphen slash dot colon semicolon underscore parenthesis linked query importrange arrayformula
  hlookup index pull fetch bring display write print calculate convert remove delete hide highlight
  make turn leave keep take apply check compare fix extract split replace insert move send called
  chart graph plot protect lock unlock predict guess shade underline merge freeze export notify
  remind capitalize capitalise shorten clean tidy trim truncate abbreviate translate pad mask
  named third fourth fifth alternate consecutive adjacent appear appears exist exists listed found
`);

/** Can be part of a name that a cell or a declaration pins down: "the old price in B2". */
const QUALIFIER_WORDS = toWordSet(`
  total average min max minimum maximum first last second new old current previous prior original
  net gross difference change growth length time middle count mode
`);

/** A judgement or a computed property. In lower case it is not the text of a cell. */
const JUDGEMENT_WORDS = toWordSet(`
  good bad nice great poor fine right wrong correct incorrect valid invalid big small large little
  tiny huge long short cheap expensive recent early soon young important relevant normal usual
  typical unusual weird strange odd similar close near enough real fake proper better worse prime
  integer text number date future upcoming expired ok okay heavy light fast slow hot cold popular
  high low late overdue due profitable eligible worth safe risky
`);

const COLOUR_WORDS = toWordSet('red green yellow blue orange amber grey gray purple pink');

/** Link a row to its values. Some are also nouns, so they can be labels but not the text of a cell. */
const VERBS = toWordSet(`
  earn earns earned spend spends spent sell sells pay pays buy buys bought owe owes drive drove gave
  made makes took takes went came scored ordered worked said costs owns live lives belong belongs
`);

export function isVerb(word: string): boolean {
  return VERBS.has(word);
}

export function isQualifierWord(word: string): boolean {
  return QUALIFIER_WORDS.has(toSingular(word));
}

function isFunctionWord(word: string): boolean {
  return CONNECTIVES.has(word) || FUNCTION_WORDS.has(word);
}

export function isJudgementWord(word: string): boolean {
  return JUDGEMENT_WORDS.has(word) || COLOUR_WORDS.has(word) || /(ous|ful|ish|[ai]ble)$/.test(word);
}

/** True if `word` has a meaning of its own, which a label or an unquoted literal would drop. */
export function isReservedWord(word: string): boolean {
  const singular = toSingular(word);
  if (isFunctionWord(word) || CALCULATION_WORDS.has(word) || CALCULATION_WORDS.has(singular)) {
    return true;
  }
  const isSuperlativeOrAdverb = /...(est|ly)$/.test(word) && !/(west|family|supply)$/.test(word);
  return isSuperlativeOrAdverb && !isKnownLabelWord(singular);
}
