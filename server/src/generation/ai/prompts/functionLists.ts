import { getSignature, isFunctionAvailable } from '../../../formula/catalog/catalog.ts';
import signatureTable from '../../../formula/catalog/signatures.json' with { type: 'json' };
import { CANONICAL_DIALECT, type Target } from '../../../formula/dialect.ts';

// The lists come from the catalog, so that the prompts and the checks cannot disagree.
const FUNCTION_NAMES = Object.keys(signatureTable);

function isAvailable(name: string, target: Target): boolean {
  return isFunctionAvailable(name, { ...CANONICAL_DIALECT, target });
}

export function listFunctionsAddedIn(target: Target, version: string): string {
  return FUNCTION_NAMES.filter((name) => getSignature(name, target)?.since === version).join(' ');
}

export function listFunctionsExceptAddedIn(target: Target, version: string): string {
  return FUNCTION_NAMES.filter(
    (name) => isAvailable(name, target) && getSignature(name, target)?.since !== version,
  ).join(' ');
}

export function listMissingExcelFunctions(target: Target): string {
  return FUNCTION_NAMES.filter(
    (name) => isAvailable(name, 'excel') && !isAvailable(name, target),
  ).join(' ');
}
