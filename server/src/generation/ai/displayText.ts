import { toStorableText } from '../storableText.ts';

const MAX_CHARACTER_COUNT = 400;

/** Turns text that the AI wrote for the user into one line of bounded length. */
export function toDisplayText(text: string): string {
  const characters = [...toStorableText(text).replace(/\s+/g, ' ').trim()];
  const suffix = characters.length > MAX_CHARACTER_COUNT ? '…' : '';
  return characters.slice(0, MAX_CHARACTER_COUNT).join('') + suffix;
}
