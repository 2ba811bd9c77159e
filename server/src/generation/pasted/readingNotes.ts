import { CANONICAL_DIALECT, TARGET_NAMES, type Target } from '../../formula/dialect.ts';
import { parseFormula } from '../../formula/syntax/parseFormula.ts';
import { printFormula } from '../../formula/syntax/printFormula.ts';
import { translateToCanonical } from '../../formula/translation/translateFormula.ts';
import type { Note } from '../notes.ts';
import type { GenerationRequest } from '../types.ts';
import { isValidReading, listDecimalNumbers, listReadings, type Reading } from './readings.ts';

/** The program from which a formula that is valid for the target is most likely copied. */
const ALTERNATIVE_PROGRAMS: Record<Target, Target> = {
  excel: 'sheets',
  sheets: 'excel',
  numbers: 'excel',
};

function printReading({ tree, dialect }: Pick<Reading, 'tree' | 'dialect'>): string {
  return printFormula(tree, dialect.target);
}

function printCanonicalForm({ tree, dialect }: Reading): string | null {
  const result = translateToCanonical(tree, dialect.target);
  return 'tree' in result ? printFormula(result.tree, 'excel') : null;
}

function listProgramNotes(reading: Reading, request: GenerationRequest): Note[] {
  const { target } = reading.dialect;
  const program = TARGET_NAMES[target];
  if (target !== request.dialect.target)
    return [{ code: 'translated_from', parameters: { program } }];
  if (target === 'excel' && reading.dialect.excelVersion !== request.dialect.excelVersion) {
    return [{ code: 'translated_from', parameters: { program: `${program} 365` } }];
  }

  const otherDialect = { ...CANONICAL_DIALECT, target: ALTERNATIVE_PROGRAMS[target] };
  const otherReading = listReadings([reading.text], otherDialect, request).find(isValidReading);
  const isAmbiguous =
    otherReading && printCanonicalForm(otherReading) !== printCanonicalForm(reading);
  return isAmbiguous ? [{ code: 'read_as_program', parameters: { program } }] : [];
}

/** Names the decimal mark if it is not the user's own, or if `1,5` could also be two arguments. */
function listDecimalNotes(reading: Reading, request: GenerationRequest): Note[] {
  const [text] = listDecimalNumbers(reading);
  if (text === undefined) return [];

  const { decimalMark } = reading.notation;
  const hasOtherReading = listReadings([reading.text], reading.dialect, request)
    .filter((other) => isValidReading(other) && other.notation.decimalMark !== decimalMark)
    .some((other) => printReading(other) !== printReading(reading));
  if (decimalMark === request.notation.decimalMark && !hasOtherReading) return [];

  const code = decimalMark === 'comma' ? 'read_with_decimal_comma' : 'read_with_decimal_point';
  return [{ code, parameters: { text } }];
}

function listLanguageNotes(reading: Reading, request: GenerationRequest): Note[] {
  const { text, notation, dialect } = reading;
  const language = notation.functionLanguage;
  if (language === 'en' || language === request.notation.functionLanguage) return [];

  const english = parseFormula(text, 'excel', { ...notation, functionLanguage: 'en' });
  const isEnglish =
    'tree' in english && printReading({ ...english, dialect }) === printReading(reading);
  return isEnglish ? [] : [{ code: 'read_function_language', parameters: { language } }];
}

/** States each choice that was made in reading the pasted text. */
export function listReadingNotes(reading: Reading, request: GenerationRequest): Note[] {
  return [listProgramNotes, listDecimalNotes, listLanguageNotes].flatMap((listNotes) =>
    listNotes(reading, request),
  );
}
