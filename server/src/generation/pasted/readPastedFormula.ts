import { isKnownFunction } from '../../formula/catalog/catalog.ts';
import { getEnglishName } from '../../formula/catalog/localizedNames.ts';
import type { Diagnostic, DiagnosticCode } from '../../formula/diagnostic.ts';
import { CANONICAL_DIALECT, TARGETS, type Dialect } from '../../formula/dialect.ts';
import { LANGUAGES } from '../../formula/notation.ts';
import { printFormula } from '../../formula/syntax/printFormula.ts';
import {
  translateFormula,
  type TranslationResult,
} from '../../formula/translation/translateFormula.ts';
import type { Candidate, GenerationRequest } from '../types.ts';
import { diagnoseFormula } from './diagnoseFormula.ts';
import { listFormulaSpellings } from './formulaText.ts';
import { inferPlacementKind, readsCurrentRow } from './inferPlacementKind.ts';
import { findFreeNames } from './prose.ts';
import { listReadingNotes } from './readingNotes.ts';
import { isValidReading, listReadings, type Reading } from './readings.ts';

type PastedFormula =
  | Candidate
  /** The description contains a formula, but it has errors or a request around it. */
  | { status: 'broken'; diagnostics: Diagnostic[] }
  | { status: 'absent' };

/** The target accepts a formula with one of these warnings, but computes what Excel does not. */
const EXCEL_HABIT_CODES: DiagnosticCode[] = ['duration_as_number', 'array_formula_required'];

const EQUALS_SIGN_PATTERN = /^\{?=/;
const LEADING_CALL_PATTERN = /^([\p{L}\d.]+)\(/u;

/** "sum(B2:B9)" is a call, whereas "sum (B)" and "price(E) times 2" are English. */
function startsWithFunctionCall(text: string): boolean {
  const name = LEADING_CALL_PATTERN.exec(text)?.[1];
  if (!name) return false;
  return (
    isKnownFunction(name.toUpperCase()) ||
    LANGUAGES.some((language) => getEnglishName(name, language))
  );
}

/** The user's dialect, then the newest version of each other program. */
function listSourceDialects(dialect: Dialect): Dialect[] {
  const isOlderExcel = dialect.target === 'excel' && dialect.excelVersion !== '365';
  const targets = TARGETS.filter((target) => isOlderExcel || target !== dialect.target);
  return [dialect, ...targets.map((target) => ({ ...CANONICAL_DIALECT, target }))];
}

/**
 * A bare word is a header or a column in Numbers, and a defined name elsewhere. It is never taken
 * for the other program's kind, except for a column in a function that takes one: `SUM(B)`.
 */
function hasAmbiguousWord({ tree, text, dialect }: Reading, destination: Dialect): boolean {
  if ((dialect.target === 'numbers') === (destination.target === 'numbers')) return false;
  if (findFreeNames(tree).length > 0) return true;
  return dialect.target === 'numbers' && !text.includes('::') && readsCurrentRow(tree, 'numbers');
}

function findValidReading(
  spellings: string[],
  dialects: Dialect[],
  request: GenerationRequest,
): Reading | null {
  for (const dialect of dialects) {
    const reading = listReadings(spellings, dialect, request)
      .filter(isValidReading)
      .filter(
        ({ text, tree }) => EQUALS_SIGN_PATTERN.test(text) || findFreeNames(tree).length === 0,
      )
      .find((candidate) => !hasAmbiguousWord(candidate, request.dialect));
    if (reading) return reading;
  }
  return null;
}

function convertReading(reading: Reading, request: GenerationRequest): PastedFormula {
  const { tree, dialect: source } = reading;
  const { target } = request.dialect;
  const result: TranslationResult =
    source === request.dialect ? { tree } : translateFormula(tree, source.target, request.dialect);
  if ('diagnostic' in result) return { status: 'broken', diagnostics: [result.diagnostic] };

  return {
    status: 'answered',
    formula: printFormula(result.tree, target),
    placementKind: result.isFillDown ? 'fillDown' : inferPlacementKind(result.tree, target),
    columns: [],
    notes: listReadingNotes(reading, request),
    example: null,
  };
}

function convertFormula(spellings: string[], request: GenerationRequest): PastedFormula | null {
  const reading = findValidReading(spellings, listSourceDialects(request.dialect), request);
  if (!reading) return null;

  const looksLikeExcel = reading.warnings.some(({ code }) => EXCEL_HABIT_CODES.includes(code));
  const excelReading = looksLikeExcel && findValidReading(spellings, [CANONICAL_DIALECT], request);
  const translation = excelReading && convertReading(excelReading, request);
  return translation && translation.status === 'answered'
    ? translation
    : convertReading(reading, request);
}

/** Reads a description that is a whole formula, in any program and notation, without an AI call. */
export function readPastedFormula(request: GenerationRequest): PastedFormula {
  const spellings = listFormulaSpellings(request.description);
  const [text = ''] = spellings;
  const isBareCall = startsWithFunctionCall(text);

  const result =
    (isBareCall || EQUALS_SIGN_PATTERN.test(text)) && convertFormula(spellings, request);
  if (result) return result;

  const formulaText = isBareCall ? `=${text}` : text.replace(/^\{(=.*)\}$/s, '$1');
  const diagnostics = diagnoseFormula(formulaText, request);
  const isEnglish = diagnostics === null || (isBareCall && diagnostics.length === 0);
  return isEnglish ? { status: 'absent' } : { status: 'broken', diagnostics };
}
