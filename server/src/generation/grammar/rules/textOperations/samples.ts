import { choice, lookahead } from '../../parser/combinators.ts';
import type { ParseInput } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import type { Area } from '../../semantics/areas.ts';
import type { Fact } from '../../semantics/facts.ts';
import type { Label } from '../../semantics/values.ts';
import { freeLabel } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { area } from '../references.ts';
import { LIKE, rawText, symbol } from './rawTexts.ts';

// Examples in a description. semantics/workedExamples.ts checks the formula against them.

const LOOKS_LIKE = `[all|always] (look|looks) [something] like [this] [:]|(is|are) [all] [formatted|written|typed|stored] (${LIKE})|(is|are) (formatted|written|typed|stored) as`;
const BECOMES =
  '[should|would|will] (becomes|become|reads|gives|give|goes to|turns into|turn into|returns|(shows|show|comes out|come out|ends up|end up) as|rounds [up|down] to)';

/** A cell address or a column letter is part of the request instead. */
const exampleText = rawText.filter(
  (text) =>
    !/(^|[\s(])([a-z]|[a-z]\d{1,2})($|[\s:,)])/i.test(text) ||
    (/\p{Lu}\p{Ll}/u.test(text) && !/\d/.test(text)),
);

function hasSample({ tokens }: ParseInput): boolean {
  return tokens.some(({ key }) => /^(like|eg|e|example|such|as)$/.test(key));
}

const sampleList = choice(
  rawText.map((text) => [text]),
  pattern`${rawText} (or|and) ${rawText}`,
);

const NAME_FORMS = {
  'Maria Lopez': '(first [name]|firstname) [space] (last [name]|lastname|surname)',
  'Lopez, Maria': '(last [name]|lastname|surname) (,|comma) (first [name]|firstname)',
};

const describedField = choice<readonly [label: Label | null, location: Area, samples: string[]]>(
  pattern`${area} (is|has|holds) [names] [in (form|format)|as] ${phraseTable(NAME_FORMS)} [format]`
    .withCost(-6)
    .map(([location, text]) => [null, location, [text]]),
  pattern`${area} (has|holds|contains|is) [a|an] ${freeLabel} [[stored] as text] [,] (${LIKE}) ${sampleList}`.map(
    ([location, label, texts]) => [label, location, texts],
  ),
  pattern`${area} (${LOOKS_LIKE}|(has|holds|contains|says|reads|shows) [stuff|things|something] (${LIKE})) ${sampleList}`.map(
    ([location, texts]) => [null, location, texts],
  ),
  pattern`[i have] ${freeLabel} [is|are] in ${area} [and|that|which] [they|it] (${LOOKS_LIKE}|${LIKE}) ${sampleList}`,
  pattern`[i have] [a|an] ${freeLabel} (${LIKE}|${LOOKS_LIKE}) ${sampleList} [is|are] in ${area}`.map(
    ([label, texts, location]) => [label, location, texts],
  ),
).withFacts(([label, location, texts]) => [
  { kind: 'declaration', label, area: location },
  ...texts.map((text): Fact => ({ kind: 'sample', text })),
]);

const workedExample = choice<readonly [input: string, output: string]>(
  pattern`(${LIKE}) ${exampleText} (for|from) ${exampleText}`.map(([output, input]) => [
    input,
    output,
  ]),
  pattern`[${LIKE}|so [that]] [,|:] [a] ${exampleText} (${BECOMES}) ${exampleText}`,
  pattern`(${LIKE}|so [that]) [,|:] [a] ${exampleText} (is|->|=|(should|would) be) ${exampleText}`,
  pattern`\( ${exampleText} -> ${exampleText} \)`,
).withFacts(([input, output]) => ({ kind: 'workedExample', input, output }));

/** The result for the sample that an earlier clause gave. */
export const expectedOutput = choice(
  wrapped`(${LIKE}|so [(i|you) get]|i [only] (want|need) [it as]|(should|would) (give|be)|to get|giving|ie) [only] ${exampleText} [here|part|bit]`,
  wrapped`\( ${exampleText} \)`,
)
  .filter((_, input) => hasSample(input))
  .withFacts((output) => ({ kind: 'workedExample', input: null, output }));

const sample = choice(
  wrapped`(they are|it is|its) [all|always] [in (form|format)] ${phraseTable(NAME_FORMS)}`,
  wrapped`(they|which|input) (${LOOKS_LIKE}) ${rawText}`,
).withFacts((text) => ({
  kind: 'sample',
  text,
}));

/** "A badge like M. Lopez:" before the request that builds it. */
const titledOutput =
  pattern`[a|an] ${freeLabel} (${LIKE}) ${exampleText} ${lookahead((next) => next?.key === ':')}`.withFacts(
    ([, output]) => ({ kind: 'workedExample', input: null, output }),
  );

/** An indefinite noun names no rows, unlike "for the North region". */
const purpose = pattern`for (a|an) ${freeLabel} ${lookahead((next) => next?.key === 'i')}`;

/** Promises about the data, which a formula that does not rely on them meets too. */
const assurance = choice<unknown>(
  pattern`(there (is|are)|(it|they|each [one]) (has|have)) [only|always] [ever] [exactly|only] (one|a|1|two|2) ${symbol} [each|in (it|each [one])|per cell]`,
  phrase(
    '(fewer|less|all of it) if (its|it is) shorter|[there are|they have] no middle names|(always|exactly) (two|2) (words|names)|(length|lengths) (varies|vary)|they are (all different|different) lengths',
  ),
);

export const samples: Category = {
  remarks: [
    assurance,
    purpose,
    titledOutput,
    describedField,
    workedExample.withCost(2),
    expectedOutput.withCost(4),
    sample,
  ],
};
