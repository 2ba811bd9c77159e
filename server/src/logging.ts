interface ErrorDescription {
  name: string;
  code?: string;
  stackFrames?: string[];
}

/**
 * Returns the parts of `error` that are safe to log. The message and other properties are omitted:
 * PostgreSQL, JSON and provider errors quote the user's input.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error };
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '));
  return { name: error.name, code: (error as NodeJS.ErrnoException).code, stackFrames };
}
