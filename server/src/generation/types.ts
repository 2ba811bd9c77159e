import type { Diagnostic } from '../formula/diagnostic.ts';
import type { Dialect } from '../formula/dialect.ts';
import type { CellType, CellValue, SheetData } from '../formula/evaluation/types.ts';
import type { Language, Notation } from '../formula/notation.ts';
import type { SourceRange } from '../formula/syntax/nodes.ts';
import type { Note } from './notes.ts';

export const PLACEMENT_KINDS = ['single', 'fillDown', 'spill'] as const;
export type PlacementKind = (typeof PLACEMENT_KINDS)[number];

export interface NamedColumn {
  name: string;
  letter: string;
}

export interface ColumnMapping extends NamedColumn {
  /** True if the generator chose the letter, false if it came from the user's header row. */
  isAssumed: boolean;
}

export interface AiCallContext {
  /** The language of text that the AI writes for the user. */
  language: Language;
  /** Aborts at the deadline of the whole conversion or explanation. */
  abortSignal: AbortSignal;
  /** Awaited before every provider call; rejects if a call limit is reached. */
  reserveAiCall(): Promise<void>;
}

export interface GenerationRequest extends AiCallContext {
  description: string;
  dialect: Dialect;
  /** The user's notation. A generator still returns its formula in the default notation. */
  notation: Notation;
  /** The non-empty names of the user's header row. */
  columns: NamedColumn[];
}

export interface ExampleInput {
  sheets: SheetData[];
  /** True if row 1 of each sheet holds headers. */
  hasHeaderRow: boolean;
  /** How to display a numeric result, for each result column; the last entry repeats. */
  resultTypes: CellType[];
  /** The number of rows to fill; 1 unless the placement is "fillDown". */
  filledRowCount: number;
  /** The result that the AI expects. The grammar states none. */
  expectedRows: (CellValue | null)[][] | null;
}

/** An unverified answer of a generator. */
export interface Candidate {
  status: 'answered';
  /** In the request's dialect and the default notation. */
  formula: string;
  placementKind: PlacementKind;
  /** The cell that the formula is written for, such as "D2". Its row is inferred if absent. */
  cell?: string;
  columns: ColumnMapping[];
  notes: Note[];
  example: ExampleInput | null;
}

export interface RephraseDetails {
  /** The words of the description that the grammar did not understand. */
  unrecognizedText?: string;
  /** A date or number with more than one reading, such as "3/4/2026". */
  ambiguousText?: string;
  /** A similar description that the grammar answers. */
  suggestion?: string;
  /** The AI's question, in the user's language. */
  question?: string;
  diagnostics?: Diagnostic[];
}

export interface Refusal {
  status: 'refused';
  details: RephraseDetails;
}

export interface FailedAttempt {
  candidate: Candidate;
  /** Technical English, one entry for each diagnostic or example mismatch. */
  problems: string[];
}

export interface GenerationFeedback {
  /** The errors of a formula that the description contains. */
  pastedDiagnostics: Diagnostic[];
  failedAttempts: FailedAttempt[];
}

export interface ExplanationRequest extends AiCallContext {
  /** A stored formula. */
  formula: string;
  dialect: Dialect;
}

export interface StepDraft {
  /** The range of a sub-expression in the stored formula. */
  sourceRange: SourceRange;
  text: string;
}

export interface FormulaGenerator {
  /** How often a candidate that fails verification is sent back. */
  maxRepairCount: number;
  generateFormula(
    request: GenerationRequest,
    feedback: GenerationFeedback,
  ): Promise<Candidate | Refusal>;
  /** Resolves with steps ordered from the innermost sub-expression to the whole formula. */
  explainFormula(request: ExplanationRequest): Promise<StepDraft[]>;
}
