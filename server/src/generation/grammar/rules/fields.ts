import { choice, lookahead } from '../parser/combinators.ts';
import type { ParseInput, Parser } from '../parser/Parser.ts';
import { after, pattern, wrapped } from '../parser/pattern.ts';
import { phraseTable } from '../parser/phrase.ts';
import { type Area, isCell } from '../semantics/areas.ts';
import { createLabel } from '../semantics/labels.ts';
import { createAreaField, createNamedField, type Field, type Label } from '../semantics/values.ts';
import { areSynonyms, isKnownLabelWord } from '../vocabulary/nouns.ts';
import { isQualifierWord } from '../vocabulary/reservedWords.ts';
import { toSingular } from '../vocabulary/wordSet.ts';
import { freeLabel, label } from './labels.ts';
import { area } from './references.ts';

const UNPLACED_NOUN_COST = 5;

const TYPE =
  'type|typed|put|enter|entered|write|wrote|pick|picked|choose|chose|select|selected|scan';

/** What links a noun to its location. */
export const LOCATED_IN = `[anywhere] in|at|under|down|across|along|(which|that) (is|are) [over] in
  |(listed|stored|shown|given|named|written|entered|typed|selected|picked|chosen|held) (in|into)
  |[that|which] i [have] (${TYPE}) (in|into)`;

/** Words before a reference that add nothing to it. */
const CONTENT = `(what|whatever|whichever|whoever) (is|i [have] (${TYPE})) (in|into)|contents of|value of
  |(everything|anything|all|stuff|those|ones|any) (in|from)|all [of]|whole of|their|its`;

export function toField([fieldLabel, fieldArea]: [Label, Area]): Field {
  return { kind: 'field', label: fieldLabel, area: fieldArea };
}

/** Directly before a reference, an unknown singular or "total" is as likely a verb: "protect column C". */
function canPrecedeReference({ words, text, isPlural }: Label): boolean {
  if (isPlural && words.length === 1) return true;

  return (
    text.toLowerCase() !== 'total' &&
    words.every((word) => isKnownLabelWord(word) || isQualifierWord(word))
  );
}

function createLabelledField(noun: Parser<Label>, location: Parser<Area>): Parser<Field> {
  return choice(
    pattern`${noun} [column|cell|no|#] ${LOCATED_IN} ${location}`.map(toField),
    pattern`${noun} [column|cell] \( [in|it is in|its in|they are in] ${location} \)`.map(toField),
    pattern`${noun.filter(canPrecedeReference)} ${location}`.map(toField).withCost(1),
    pattern`${location} \( ${noun} [column] \)`.map(([found, name]) => toField([name, found])),
  );
}

const cellArea = area.filter(isCell);
const rangeArea = area.filter((found) => !isCell(found));

const afterArticle = lookahead((next) => next?.omittedWord === 'the' && !next.isCapitalized);
const beforeColumnWord = lookahead((next) => next?.key === 'column' && next.omittedWord === null);

/** A field whose location is stated. It attaches no mention. */
const locatedField = choice(
  area.map(createAreaField),
  wrapped`${CONTENT} ${area}`.map(createAreaField),
  createLabelledField(
    wrapped`[all [of]|their|its|each] [two|three|four|five] ${label} [there]`,
    rangeArea,
  ),
  pattern`${label.filter(({ words }) => words.length > 1)} ${rangeArea}`.map(toField).withCost(2),
  pattern`[its|their] ${label} [no|#] from [its] ${area}`.map(toField).withCost(1),
  pattern`${area} ${label.filter(({ words }) => words.every(isKnownLabelWord))}`
    .map(([found, name]) => toField([name, found]))
    .withCost(4),
  createLabelledField(wrapped`[whatever|whichever] ${freeLabel}`, cellArea),
  pattern`(whatever|whichever) ${freeLabel} is (in|typed in|selected in) ${cellArea}`.map(toField),
  // In "the homework column G", the whole name is the column's.
  pattern`${after(
    afterArticle,
    freeLabel.filter(({ words }) => words.length === 1),
  )} ${after(beforeColumnWord, rangeArea)}`
    .map(toField)
    .withCost(3),
  pattern`${freeLabel} column \( ${rangeArea} \)`.map(toField).withCost(2),
  // Brackets after a name show that the whole name is the column's.
  pattern`${freeLabel.filter(({ text }) => !/\p{Lu}\p{Ll}/u.test(text))} \( ${rangeArea} \)`
    .map(toField)
    .withCost(2),
  pattern`${rangeArea} \( ${freeLabel} \)`
    .map(([found, name]) => toField([name, found]))
    .withCost(2),
);

/** False if nothing else in the description could tell which column `name` is. */
function canBePlaced(name: Label, { tokens, headerColumns }: ParseInput): boolean {
  const hasReference = tokens.some(
    ({ kind, text }) => kind === 'reference' || /^[B-H]$/.test(text),
  );
  if (!hasReference || headerColumns.length > 0) return true;

  const relatedWords = tokens
    .map(({ key }) => toSingular(key))
    .filter((word) =>
      name.words.some((own) => own === word || areSynonyms(own, word) || word === 'name'),
    );
  return relatedWords.length > name.words.length;
}

const placedLabel = label.withCost((name, input) =>
  canBePlaced(name, input) ? 0 : UNPLACED_NOUN_COST,
);

const namedField = wrapped`[all [of]|their|its] ${placedLabel} [column]`.map((name): Field => ({
  kind: 'field',
  label: name,
  area: null,
}));

export function withMention(parser: Parser<Field>): Parser<Field> {
  return parser.withFacts((found) => ({ kind: 'mention', label: found.label, area: found.area }));
}

/** Words that imply the noun of their column. `phrases` maps each noun to a phrase source. */
export function impliedField(phrases: Record<string, string>): Parser<Field> {
  return withMention(phraseTable(phrases).map((noun) => createNamedField(createLabel(noun))));
}

/** "B2", "the salaries in D", or a noun that a declaration or the header row places. */
export const field = withMention(choice(locatedField, namedField));

/** A field that is not known to be one cell. */
export const rangeField = field.filter((found) => !found.area || !isCell(found.area));

export function isCellField({ area: location }: Field): boolean {
  return location !== null && isCell(location);
}

export const cellField = field.filter(isCellField);
