import type { Dialect, Target } from '../dialect.ts';
import signatureTable from './signatures.json' with { type: 'json' };

export interface Signature {
  minArgs: number;
  /** Null for a variadic function. An empty argument counts. */
  maxArgs: number | null;
  /** Arguments beyond `minArgs` come in groups of this size. */
  argStep: number;
  /** The first version that has the function; null if it is older than every listed version. */
  since: string | null;
}

/** Oldest first. Numbers ends at 14.4 because a formula must run on every current device. */
const VERSIONS: Record<Target, readonly string[]> = {
  excel: ['2010', '2013', '2016', '2019', '2021', '2024', '365'],
  sheets: [],
  numbers: ['10.1', '11.2', '12.2', '14.4'],
};

/** "2" is exactly 2, "2-4" is 2 to 4, "3+/2" is 3 and then pairs; " @2019" is the first version. */
const SIGNATURE_PATTERN = /^(\d+)(?:-(\d+)|(\+))?(?:\/(\d))?(?: @(.+))?$/;

const SIGNATURES = new Map(
  Object.entries(signatureTable).map(([name, textByTarget]) => [
    name,
    new Map(Object.entries(textByTarget).map(([target, text]) => [target, parseSignature(text)])),
  ]),
);

function parseSignature(text: string): Signature {
  const [, minimum, maximum, variadicMark, step, since] = SIGNATURE_PATTERN.exec(text) ?? [];
  if (!minimum) throw new SyntaxError(`signatures.json has the malformed entry "${text}"`);
  return {
    minArgs: Number(minimum),
    maxArgs: variadicMark ? null : Number(maximum ?? minimum),
    argStep: Number(step ?? 1),
    since: since ?? null,
  };
}

/** `name` is upper-case English. Returns null if no version of `target` has the function. */
export function getSignature(name: string, target: Target): Signature | null {
  return SIGNATURES.get(name)?.get(target) ?? null;
}

/** True if any of the three programs has the function. */
export function isKnownFunction(name: string): boolean {
  return SIGNATURES.has(name);
}

/** True if a formula for `dialect` may use a feature that first appeared in `version`. */
export function isVersionAvailable(version: string | null, dialect: Dialect): boolean {
  if (version === null) return true;
  const versions = VERSIONS[dialect.target];
  if (!versions.includes(version)) return false;
  if (dialect.target !== 'excel') return true;
  return versions.indexOf(version) <= versions.indexOf(dialect.excelVersion);
}

export function isFunctionAvailable(name: string, dialect: Dialect): boolean {
  const signature = getSignature(name, dialect.target);
  return signature !== null && isVersionAvailable(signature.since, dialect);
}
