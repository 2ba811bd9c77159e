import { mergeCategories, withDirectSteps } from '../operations.ts';
import { amountFormats } from './amountFormats.ts';
import { edits } from './edits.ts';
import { joins } from './joins.ts';
import { letterCases } from './letterCase.ts';
import { measures } from './measures.ts';
import { namedParts } from './namedParts.ts';
import { numberFormats } from './numberFormats.ts';
import { textParts } from './parts.ts';
import { patterns } from './patterns.ts';
import { samples } from './samples.ts';
import { splits } from './splits.ts';

export const textOperations = withDirectSteps(
  mergeCategories(
    amountFormats,
    edits,
    joins,
    letterCases,
    measures,
    namedParts,
    numberFormats,
    patterns,
    samples,
    splits,
    textParts,
  ),
);
