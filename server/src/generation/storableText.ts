/** PostgreSQL rejects NUL in text, and NUL and lone surrogates in jsonb. */
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

export function toStorableText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '\uFFFD');
}

/** Returns a copy of the JSON value `data` in which every string is storable. */
export function toStorableData<Data>(data: Data): Data {
  const json = JSON.stringify(data, (_key, value: unknown) =>
    typeof value === 'string' ? toStorableText(value) : value,
  );
  return JSON.parse(json) as Data;
}
