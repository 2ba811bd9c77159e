import { choice } from '../../parser/combinators.ts';
import { pattern } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { createOption, type Fact } from '../../semantics/facts.ts';
import type { Category } from '../nonterminals.ts';
import { requireWord } from '../operations.ts';
import { statedRows } from '../rowFilters.ts';

// semantics/spillRows.ts turns the formula of one row into the formula of all rows.

const SPILL: Fact = { kind: 'spill' };

const ARRAY_FORMULA =
  '[use|using|with|as|in|[i] (need|want)|give me] [a|an|one] [single] (arrayformula|array formula)';
const ONE_FORMULA =
  '[with|using|in|as|from|[i] (need|want)|give me] [only] (one|a single|single|1) [spilling|spill] formula [at top]';
const FILLS =
  '(that|which|to) [will] (fills|fill|covers|cover|does|do|spills|spill|handles|works for) [down|in]';
const ALL_ROWS =
  '(whole|entire) (column|lot|range)|(all|every) (rows|row)|all way down|all of them';
const DRAGGING = '(drag|dragging|fill|filling|copy|copying) [it|anything|formula|formulas] [down]';
const NO_DRAGGING = `(no|without [having to]|[i] do not (want|have) to|so i do not (have|need) to|instead of|rather than) ${DRAGGING}`;

const spillRemark = choice<unknown>(
  phrase('all (at once|in one go)|(whole|entire) column (at once|in one go)'),
  requireWord(
    /^(rows|spill|spills|dragging|filling|drag|column|top)$/,
    phrase(`${ONE_FORMULA} (that|which|to)`),
  ),
  phrase(
    `${ARRAY_FORMULA} [for|to|that|which|(for|down) (${ALL_ROWS})|${FILLS} (${ALL_ROWS})] [with]`,
  ),
  phrase(
    `${ONE_FORMULA} ((for|down) (${ALL_ROWS})|${FILLS} (${ALL_ROWS})|that spills [down]) [with]`,
  ),
  pattern`(${ARRAY_FORMULA}|${ONE_FORMULA}) [${FILLS}|down|(for|down) all [of]] ${statedRows} [with]`,
  phrase(`${ONE_FORMULA} [,] ${NO_DRAGGING}`),
  phrase(NO_DRAGGING),
  phrase(
    `[so] [it] [should] (auto-fills|autofills|fills itself [down]|(applies|apply|extends|expands) [automatically] to new rows [automatically])`,
  ),
).withFacts(() => SPILL);

const BLANK = 'blank|empty';

/** Only a spill has rows that the user did not choose to fill. */
const emptyRows = phrase(
  `[leave|leaving|keep|keeping] (${BLANK}) rows [should] [stay|left] (${BLANK})|(${BLANK}|nothing) (for|on|in) (${BLANK}) rows`,
).withFacts(() => createOption('skipsBlanks'));

export const arrayFormulas: Category = {
  remarks: [
    spillRemark,
    emptyRows,
    phrase(`(for|down) (whole|entire) (column|lot)|all way down`).withFacts(() => ({
      kind: 'fillDown',
    })),
  ],
};
