import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { createArgument, findRole, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, computePercent, deferValue } from '../../semantics/templates.ts';
import { createAreaField, type Value } from '../../semantics/values.ts';
import type { Category } from '../nonterminals.ts';
import { cell } from '../references.ts';
import { PERCENT, rate } from './rates.ts';

// Well-known formulas. The labels of the declared fields tell which input is which.

export const WITH_INPUTS = '[from|using|given|with [a]|for|where|if|when|based on|on]';

const COST_LABELS = /\b(cost|cog|buy|buying|purchase|wholesale|expense)\b/;
const PRICE_LABELS = /^((selling|sale|sell|retail|unit) )?price$|^(revenue|sale|retail)$/;

function getCostAndPrice(scope: Scope): [cost: Value, price: Value] {
  return [getRole('cost', COST_LABELS, scope), getRole('price', PRICE_LABELS, scope)];
}

function getRadius(scope: Scope): Value {
  return (
    findRole('radius', /^radius$/, scope) ??
    computeNumber`${getRole('diameter', /^diameter$/, scope)}/2`
  );
}

function computeBodyMassIndex(scope: Scope): Value {
  const weight = getRole('weight kg', /^weight kg$/, scope);
  const height =
    findRole('height m', null, scope) ??
    computeNumber`${getRole('height cm', /^height cm$/, scope)}/100`;
  return computeNumber`${weight}/${height}^2`;
}

const FORMULAS: [names: string, type: 'number' | 'percent', compute: (scope: Scope) => Value][] = [
  [
    `[gross] [profit] margin [${PERCENT}] [\\( not (markup|mark up) \\)|[,] not (markup|mark up)]`,
    'percent',
    (scope) => {
      const [cost, price] = getCostAndPrice(scope);
      return computePercent`(${price}-${cost})/${price}`;
    },
  ],
  [
    `(markup|mark up) [${PERCENT}] [(on|over) cost] [\\( not margin \\)|[,] not margin]`,
    'percent',
    (scope) => {
      const [cost, price] = getCostAndPrice(scope);
      return computePercent`(${price}-${cost})/${cost}`;
    },
  ],
  [
    'area of [a] circle|circle area',
    'number',
    (scope) => computeNumber`PI()*${getRadius(scope)}^2`,
  ],
  ['circumference [of [a] circle]', 'number', (scope) => computeNumber`2*PI()*${getRadius(scope)}`],
  ['bmi|body mass index', 'number', computeBodyMassIndex],
];

const namedFormula = choice(
  ...FORMULAS.map(([names, type, compute]) =>
    phrase(`(${names}) ${WITH_INPUTS}`).map(() => deferValue(type, [], compute)),
  ),
);

const priceForMargin =
  wrapped`(what (do|should) i (sell [it] (at|for)|charge)|[what] [selling|sale] price [do i need|needed]) (for|to (get|make|hit|give)|[that] gives [me]|at|with) ${rate} [profit|gross] margin ${WITH_INPUTS}`.map(
    (margin) =>
      deferValue(
        'number',
        [],
        (scope) => computeNumber`${getRole('cost', COST_LABELS, scope)}/(1-${margin})`,
      ),
  );

const bodyMeasure = phraseTable({ weight: 'weight', height: 'height' });
const bodyUnit = phraseTable({
  kg: 'kg|kilos|kilograms',
  cm: 'cm|centimeters|centimetres',
  m: 'm|meters|metres',
});

/** "Height in cm in B2", "height B2 (cm)". */
const measurement = choice(
  pattern`${bodyMeasure} [in|\(] ${bodyUnit} [\)] [is] [in] ${cell}`,
  pattern`${bodyMeasure} [is] [in] ${cell} [in|\( [in]] ${bodyUnit} [\)]`.map(
    ([name, area, unit]): [typeof name, typeof unit, typeof area] => [name, unit, area],
  ),
).withFacts(([name, unit, area]) => createArgument(`${name} ${unit}`, createAreaField(area)));

const circleSize =
  pattern`${phraseTable({ radius: 'radius', diameter: 'diameter' })} [is|of] [in] ${cell}`.withFacts(
    ([name, area]) => createArgument(name, createAreaField(area)),
  );

export const namedFormulas: Category = {
  decisions: [namedFormula, priceForMargin],
  remarks: [measurement, circleSize],
};
