import type { DisplayToken } from '../formula/display/types.ts';

/** A token, or the contents of one argument. */
export type FormulaPart = DisplayToken | FormulaPart[];

/**
 * Nests tokens by argument, so that the browser can break lines between arguments before it breaks
 * one. Separators and closing brackets join the argument before them, so none starts a line.
 */
export function groupArguments(tokens: DisplayToken[]): FormulaPart[] {
  const root: FormulaPart[] = [];
  const openGroups: FormulaPart[][] = [];
  let endedGroupCount = 0;

  function appendPart(part: FormulaPart): void {
    (openGroups.at(-1) ?? root).push(part);
  }

  function closeEndedGroups(): void {
    openGroups.splice(openGroups.length - endedGroupCount);
    endedGroupCount = 0;
  }

  for (const token of tokens) {
    const endsArgument = token.kind === 'separator' || token.kind === 'close';
    if (endsArgument) endedGroupCount += 1;
    else closeEndedGroups();
    appendPart(token);

    if (token.kind === 'open' || token.kind === 'separator') {
      closeEndedGroups();
      const group: FormulaPart[] = [];
      appendPart(group);
      openGroups.push(group);
    }
  }
  return root;
}
