import { mergeCategories, withDirectSteps } from '../operations.ts';
import { ages } from './ages.ts';
import { boundaries } from './boundaries.ts';
import { calendars } from './calendars.ts';
import { durations } from './durations.ts';
import { dateFormats } from './formats.ts';
import { holidays } from './holidays.ts';
import { intervals } from './intervals.ts';
import { dateParts } from './parts.ts';
import { shifts } from './shifts.ts';

export const dateCalculations = withDirectSteps(
  mergeCategories(
    ages,
    boundaries,
    calendars,
    dateFormats,
    dateParts,
    durations,
    holidays,
    intervals,
    shifts,
  ),
);
