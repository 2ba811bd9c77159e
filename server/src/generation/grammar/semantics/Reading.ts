import type { Dialect } from '../../../formula/dialect.ts';
import type { Notation } from '../../../formula/notation.ts';
import type { Note } from '../../notes.ts';
import type { ColumnMapping, NamedColumn } from '../../types.ts';
import { StepLimitError } from '../parser/Parser.ts';
import type { Area } from './areas.ts';
import type { Fact, FactOfKind } from './facts.ts';
import type { ImplicitField, Label, ValueType } from './values.ts';

/** A step can read its input twice, so that a short description can ask for a huge formula. */
const MAX_VISIT_COUNT = 20_000;

/** This reading makes no sense; another reading of the same words may. */
export class InvalidReadingError extends Error {
  constructor(
    reason: string,
    /** The words to quote to the user, if they are known. */
    readonly text?: string,
  ) {
    super(reason);
  }
}

/** The words have two meanings, so no reading of them may be answered. */
export class AmbiguousReadingError extends Error {}

/** A column or cell that the formula reads. */
export interface FieldUsage {
  area: Area;
  label: Label | null;
  type: ValueType;
}

/** The facts of one complete parse, and what compiling it has established so far. */
export class Reading {
  readonly notes: Note[] = [];
  /** The columns that came from the user's header row or were assumed. */
  readonly columnMappings: ColumnMapping[] = [];
  readonly usages: FieldUsage[] = [];
  /** The declared field that each implicit field was found to be. */
  readonly inferredFields = new Map<ImplicitField, Area>();
  readonly takenFacts = new Set<Fact>();
  /** The columns that stand for their cell in the current row. */
  readonly rowColumns: Area[] = [];
  /** A rule whose result fills several cells sets this. */
  isSpill = false;
  /** The part of the request that took the "filter" facts. */
  filteredQuery: object | null = null;
  private visitCount = 0;

  constructor(
    readonly facts: readonly Fact[],
    readonly dialect: Dialect,
    readonly headerColumns: NamedColumn[],
    readonly notation: Notation,
  ) {}

  /** Called for each value that a recursive function visits; it bounds the work for a reading. */
  countVisit(): void {
    this.visitCount += 1;
    if (this.visitCount > MAX_VISIT_COUNT) {
      throw new StepLimitError(`Compiling exceeded MAX_VISIT_COUNT (${MAX_VISIT_COUNT})`);
    }
  }

  getFacts<Kind extends Fact['kind']>(kind: Kind): FactOfKind<Kind>[] {
    return this.facts.filter((fact): fact is FactOfKind<Kind> => fact.kind === kind);
  }

  /** Like getFacts, and records that the caller honours them. */
  takeFacts<Kind extends Fact['kind']>(kind: Kind): FactOfKind<Kind>[] {
    const facts = this.getFacts(kind);
    facts.forEach((fact) => this.takenFacts.add(fact));
    return facts;
  }

  hasOption(name: string): boolean {
    return this.getFacts('option').some((option) => option.name === name);
  }

  /** True if the description states the option, which the caller must then honour. */
  takeOption(name: string): boolean {
    const options = this.getFacts('option').filter((option) => option.name === name);
    options.forEach((option) => this.takenFacts.add(option));
    return options.length > 0;
  }

  isFunctionRequired(name: string): boolean {
    return this.getFacts('requiredFunction').some((fact) => fact.name === name);
  }

  isFunctionForbidden(name: string): boolean {
    return this.getFacts('forbiddenFunction').some((fact) => fact.name === name);
  }

  addNote(code: Note['code'], parameters: Note['parameters'] = {}): void {
    const note = { code, parameters };
    const isKnown = this.notes.some((known) => JSON.stringify(known) === JSON.stringify(note));
    if (!isKnown) this.notes.push(note);
  }
}

export function assertValid(isValid: unknown, reason: string): asserts isValid {
  if (!isValid) throw new InvalidReadingError(reason);
}

export function assertUnambiguous(isUnambiguous: unknown, reason: string): asserts isUnambiguous {
  if (!isUnambiguous) throw new AmbiguousReadingError(reason);
}
