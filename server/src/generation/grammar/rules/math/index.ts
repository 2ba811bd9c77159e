import { mergeCategories, withDirectSteps } from '../operations.ts';
import { adjustments } from './adjustments.ts';
import { bounds } from './bounds.ts';
import { cashFlowFormulas } from './cashFlows.ts';
import { conversions } from './conversions.ts';
import { finance } from './finance.ts';
import { functions } from './functions.ts';
import { includedRates } from './includedRates.ts';
import { namedFormulas } from './namedFormulas.ts';
import { packs } from './packs.ts';
import { ranks } from './ranks.ts';
import { ratios } from './ratios.ts';
import { rounding } from './rounding.ts';
import { runningTotals } from './runningTotals.ts';

export const math = withDirectSteps(
  mergeCategories(
    adjustments,
    bounds,
    cashFlowFormulas,
    conversions,
    finance,
    functions,
    includedRates,
    namedFormulas,
    packs,
    ranks,
    ratios,
    rounding,
    runningTotals,
  ),
);
