export interface StorePrompt {
  title: string;
  choices: { label: string; select: () => void }[];
  dismiss: () => void;
}

let promptListener: ((prompt: StorePrompt | null) => void) | undefined;

export function setPromptListener(listener: typeof promptListener): void {
  promptListener = listener;
}

/** Resolves with the key of the chosen label, or with null if the sheet is dismissed. */
export function showStorePrompt<Choice extends string>(
  title: string,
  labels: Record<Choice, string>,
): Promise<Choice | null> {
  return new Promise((resolve) => {
    function closePrompt(choice: Choice | null): void {
      promptListener?.(null);
      resolve(choice);
    }

    promptListener?.({
      title,
      choices: (Object.keys(labels) as Choice[]).map((choice) => ({
        label: labels[choice],
        select: () => closePrompt(choice),
      })),
      dismiss: () => closePrompt(null),
    });
  });
}
