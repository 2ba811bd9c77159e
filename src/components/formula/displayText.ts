import type { FormulaToken } from '../../services/api/schema';

/** The space after a separator is only drawn; Copy uses the formula without it. */
export function getDisplayText(token: FormulaToken): string {
  return token.kind === 'separator' ? `${token.text} ` : token.text;
}

export function joinDisplayText(tokens: FormulaToken[]): string {
  return tokens.map(getDisplayText).join('');
}
