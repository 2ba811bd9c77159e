import { getWordKeys } from '../tokens/spelling.ts';
import {
  areSynonyms,
  DATE_VERBS,
  getHeadNoun,
  isEntityLabel,
  isGenericLabel,
} from '../vocabulary/nouns.ts';
import { toSingular } from '../vocabulary/wordSet.ts';
import type { Label } from './values.ts';

export function createLabel(text: string): Label {
  const keys = (text.match(/[\p{L}\p{N}'’-]+/gu) ?? []).flatMap(getWordKeys);
  const words = keys.filter((key) => key !== 'the').map(toSingular);
  const headKey =
    keys.findLast((key, index) => !keys.slice(0, index + 1).includes('of') && !/ed$/.test(key)) ??
    '';
  return { text, words, isPlural: toSingular(headKey) !== headKey };
}

function isSubset(first: Label, second: Label): boolean {
  return first.words.every((word) => second.words.includes(word));
}

/** From the closest kind of match to the loosest. */
const LABEL_MATCHERS: ((mention: Label, candidate: Label) => boolean)[] = [
  (mention, candidate) => isSubset(mention, candidate) && isSubset(candidate, mention),
  (mention, candidate) =>
    getHeadNoun(mention) === getHeadNoun(candidate) &&
    (isSubset(mention, candidate) || isSubset(candidate, mention)),
  // "product" and "product name" are one column; "product" and "product price" are not.
  (mention, candidate) =>
    [mention, candidate].some((label) =>
      ['name', 'id', 'code', 'number'].includes(getHeadNoun(label)),
    ) &&
    (isSubset(mention, candidate) || isSubset(candidate, mention)),
  // "closed date" and "closed" are one column.
  (mention, candidate) =>
    getHeadNoun(mention) === 'date' &&
    DATE_VERBS.has(candidate.words.join()) &&
    isSubset(candidate, mention),
  (mention, candidate) =>
    !isGenericLabel(mention) &&
    [mention, candidate].some((label) => label.words.length === 1) &&
    areSynonyms(getHeadNoun(mention), getHeadNoun(candidate)),
  // "Which student ...? Names are in A."
  (mention, candidate) => isEntityLabel(mention) && candidate.words.join() === 'name',
];

/** The candidates whose labels are closest to `mention`. */
export function findByLabel<Candidate extends { label: Label }>(
  mention: Label,
  candidates: Candidate[],
): Candidate[] {
  for (const isMatch of LABEL_MATCHERS) {
    const matches = candidates.filter(({ label }) => isMatch(mention, label));
    if (matches.length > 0) return matches;
  }
  return [];
}
