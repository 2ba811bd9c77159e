export function toWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

const IRREGULAR_PLURALS = new Map(
  Object.entries({
    people: 'person',
    children: 'child',
    statuses: 'status',
    bonuses: 'bonus',
    quizzes: 'quiz',
    movies: 'movie',
    calories: 'calorie',
    skus: 'sku',
    series: 'series',
  }),
);

export function toSingular(word: string): string {
  const irregular = IRREGULAR_PLURALS.get(word);
  if (irregular) return irregular;
  if (/..ies$/.test(word)) return `${word.slice(0, -3)}y`;
  if (/(ss|x|ch|sh)es$/.test(word)) return word.slice(0, -2);
  return /.[^sui]s$/.test(word) ? word.slice(0, -1) : word;
}
