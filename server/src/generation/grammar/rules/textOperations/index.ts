import { mergeCategories, withDirectSteps } from '../operations.ts';
import { affixes } from './affixes.ts';
import { amountFormats } from './amountFormats.ts';
import { joins } from './joins.ts';
import { letterCases } from './letterCase.ts';
import { measures } from './measures.ts';
import { namedParts } from './namedParts.ts';
import { numberFormats } from './numberFormats.ts';
import { textParts } from './parts.ts';
import { patterns } from './patterns.ts';
import { removals } from './removals.ts';
import { replacements } from './replacements.ts';
import { samples } from './samples.ts';
import { sequences } from './sequences.ts';
import { splits } from './splits.ts';
import { textTemplates } from './textTemplates.ts';

export const textOperations = withDirectSteps(
  mergeCategories(
    affixes,
    amountFormats,
    joins,
    letterCases,
    measures,
    namedParts,
    numberFormats,
    patterns,
    removals,
    replacements,
    samples,
    sequences,
    splits,
    textTemplates,
    textParts,
  ),
);
