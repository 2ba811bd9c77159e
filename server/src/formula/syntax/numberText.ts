import type { NumberNode } from './nodes.ts';

/** The precision of a number in Excel and Sheets. */
const MAX_SIGNIFICANT_DIGITS = 15;

/** `text` is an unsigned literal with a decimal point. Returns null if it overflows a double. */
export function readNumber(text: string): NumberNode | null {
  const value = Number(text);
  if (!Number.isFinite(value)) return null;
  return hasExcessDigits(text)
    ? { type: 'number', value, exactText: text }
    : { type: 'number', value };
}

export function hasExcessDigits(text: string): boolean {
  if (text.length <= MAX_SIGNIFICANT_DIGITS) return false;
  const significantDigits = text.replace(/e.*|\./gi, '').replace(/^0+|0+$/g, '');
  return significantDigits.length > MAX_SIGNIFICANT_DIGITS;
}

export function printNumber({ value, exactText }: NumberNode): string {
  if (exactText) return exactText;
  // Rounding removes the binary noise of a computed value, such as 0.1 + 0.2.
  const rounded = Number.isInteger(value)
    ? value
    : Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS));
  return String(rounded).toUpperCase();
}
