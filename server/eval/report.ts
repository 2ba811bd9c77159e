import { type CaseScore, OUTCOMES } from './scoreCases.ts';

const NAME_WIDTH = 24;
const COUNT_WIDTH = 10;

function formatLine(name: string, cells: (string | number)[]): string {
  return name.padEnd(NAME_WIDTH) + cells.map((cell) => String(cell).padStart(COUNT_WIDTH)).join('');
}

function formatCounts(name: string, scores: CaseScore[]): string {
  const counts = OUTCOMES.map(
    (outcome) => scores.filter((score) => score.outcome === outcome).length,
  );
  const [correctCount = 0] = counts;
  const correctPercent = (100 * correctCount) / Math.max(scores.length, 1);
  return formatLine(name, [scores.length, ...counts, correctPercent.toFixed(1)]);
}

function formatGroups(scores: CaseScore[], field: 'category' | 'target'): string {
  const names = [...new Set(scores.map((score) => score.evaluationCase[field]))].sort();
  const lines = names.map((name) =>
    formatCounts(
      name,
      scores.filter((score) => score.evaluationCase[field] === name),
    ),
  );
  return [formatLine(field, ['cases', ...OUTCOMES, '% correct']), ...lines].join('\n');
}

export function formatSummary(scores: CaseScore[]): string {
  const sections = [formatGroups(scores, 'category'), formatGroups(scores, 'target')];
  return [...sections, formatCounts('total', scores)].join('\n\n');
}

export function formatScore({ evaluationCase, outcome, details }: CaseScore): string {
  const { id, target, description } = evaluationCase;
  return `${outcome.toUpperCase()} ${id} (${target}): ${description}\n${details.replace(/^/gm, '  ')}\n`;
}
