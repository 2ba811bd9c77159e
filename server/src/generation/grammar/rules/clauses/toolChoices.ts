import { isKnownFunction } from '../../../../formula/catalog/catalog.ts';
import { EXCEL_VERSIONS } from '../../../../formula/dialect.ts';
import { choice, token } from '../../parser/combinators.ts';
import { wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import type { Token } from '../../tokens/token.ts';
import { isKnownNoun } from '../../vocabulary/nouns.ts';
import { toSingular } from '../../vocabulary/wordSet.ts';
import { createList } from '../equalities.ts';
import type { Category } from '../nonterminals.ts';

// Which functions and which version of Excel the user can or wants to use.

const DISTINCTIVE_NAME =
  /lookup$|.ifs?$|^(ifs|sumproduct|textjoin|arrayformula|xmatch|iferror|datedif|importrange|query|lambda|switch)$/;

/** Names that are also everyday words, such as SUM or DATE, count only in capitals. */
function readFunctionName({ kind, key, text }: Token): string[] | null {
  const name = key.toUpperCase();
  const isInCapitals = text === name && key.length > 1 && !isKnownNoun(toSingular(key));
  return kind === 'word' && (DISTINCTIVE_NAME.test(key) || isInCapitals) && isKnownFunction(name)
    ? [name]
    : null;
}

const namedFunction = choice(
  token(readFunctionName),
  phrase('index [/|+|and|&|-] match').map(() => ['INDEX', 'MATCH']),
  phrase('filter (function|formula)').map(() => ['FILTER']),
);

const namedFunctions =
  wrapped`[a|an] ${createList(namedFunction, 'or|and|/')} [function|formula]`.map((names) =>
    names.flat(),
  );

const WITHOUT = `no|not|without [using]|avoid|avoiding|instead of|rather than
  |[i|we] (do|can) not (use|have|want [to use])|[it|version|excel] (does not have|has no)`;

const forbiddenFunctions = choice(
  wrapped`${WITHOUT} ${namedFunctions} [here|available|at work|(on|in) [this] (version|excel|computer|laptop)]`,
  wrapped`${namedFunctions} (is not (available|allowed|an option)|does not (work|exist) [here|for me])`,
).withFacts((names) => names.map((name) => ({ kind: 'forbiddenFunction', name })));

const USING = 'use|using|with|via|as|[i] (want|need|prefer) [to use]|(has to|must) (be|use)';

const requiredFunctions = wrapped`[${USING}] ${namedFunctions}`
  .withFacts((names) => names.map((name) => ({ kind: 'requiredFunction', name })))
  .withCost(3);

const [OLDEST_VERSION] = EXCEL_VERSIONS;

const version = choice(
  token(({ key }) => EXCEL_VERSIONS.find((name) => name === key) ?? null),
  // Excel 2016 added no function that the grammar uses.
  phrase('2013').map(() => OLDEST_VERSION),
);

const ON = `[i am|we are] [still|stuck] (on|using|in|with|running)|(i|we) [only] (have|use)|for
  |(needs to|has to|must|should) work (in|on)`;

const excelVersion = choice(
  wrapped`[${ON}] [old] (excel|office|version) [version] [is] ${version} [here|at work|only]`,
  phrase(`[${ON}] [an] (old|older) (excel [version]|version [of excel]) [here|at work]`).map(
    () => OLDEST_VERSION,
  ),
).withFacts((found) => ({ kind: 'excelVersion', version: found }));

export const toolChoices: Category = {
  remarks: [forbiddenFunctions, requiredFunctions, excelVersion],
};
