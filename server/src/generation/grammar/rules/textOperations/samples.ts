import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import type { Area } from '../../semantics/areas.ts';
import type { Fact } from '../../semantics/facts.ts';
import type { Label } from '../../semantics/values.ts';
import { freeLabel } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { area } from '../references.ts';
import { LIKE, rawText } from './rawTexts.ts';

// Examples in a description. semantics/workedExamples.ts checks the formula against them.

const LOOKS_LIKE = `[all|always] (look|looks) [something] like [this] [:]|(is|are) [all] [formatted|written|typed|stored] (${LIKE})|(is|are) (formatted|written|typed|stored) as`;
const BECOMES =
  '(becomes|become|gives|give|goes to|turns into|turn into|returns|be|(shows|show|comes out|come out|ends up|end up) as|rounds [up|down] to|is|->|=)';

const sampleList = choice(
  rawText.map((text) => [text]),
  pattern`${rawText} (or|and) ${rawText}`,
);

const describedField = choice<readonly [label: Label | null, location: Area, samples: string[]]>(
  pattern`${area} (has|holds|contains|is) [a|an] ${freeLabel} [,] (${LIKE}) ${sampleList}`.map(
    ([location, label, texts]) => [label, location, texts],
  ),
  pattern`${area} (${LOOKS_LIKE}|(has|holds|contains) [stuff|things|something] (${LIKE})) ${sampleList}`.map(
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

const workedExample =
  pattern`[${LIKE}|so [that]] [,|:] [a] ${rawText} [should|would|will] ${BECOMES} ${rawText}`.withFacts(
    ([input, output]) => ({ kind: 'workedExample', input, output }),
  );

const expectedOutput =
  wrapped`[${LIKE}|so|so (i|you) get|i (want|need)|(should|would) (give|be)|to get|giving|ie] [only] ${rawText} [here|part|bit]`.withFacts(
    (output) => ({ kind: 'workedExample', input: null, output }),
  );

const sample = wrapped`(they|which|input) (${LOOKS_LIKE}) ${rawText}`.withFacts((text) => ({
  kind: 'sample',
  text,
}));

export const samples: Category = {
  remarks: [describedField, workedExample.withCost(2), expectedOutput.withCost(6), sample],
};
