import '../dev/loadEnvFile.ts';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createFormulaEvaluator } from '../src/formula/evaluation/createFormulaEvaluator.ts';
import { createGenerator } from '../src/generation/createGenerator.ts';
import { readGeneratorSettings } from '../src/generation/generatorSettings.ts';
import { readCases } from './readCases.ts';
import { formatScore, formatSummary } from './report.ts';
import { scoreCases } from './scoreCases.ts';

const { values: options, positionals: filePaths } = parseArgs({
  allowPositionals: true,
  options: { verbose: { type: 'boolean', default: false } },
});
if (filePaths.length === 0) {
  console.error('Usage: npm run eval --prefix server -- FILE... [--verbose]');
  process.exit(2);
}

// npm runs a script in the package's directory, and puts the caller's in INIT_CWD.
const callerDirectory = process.env.INIT_CWD ?? '.';
const cases = filePaths.flatMap((filePath) => readCases(resolve(callerDirectory, filePath)));
const settings = readGeneratorSettings(process.env, { isProduction: false });
const generator = createGenerator(settings);
const evaluator = createFormulaEvaluator({ workerCount: 1 });

try {
  await evaluator.waitUntilReady();
  const scores = await scoreCases(cases, { generator, evaluator });
  if (options.verbose) {
    const listedScores = ['refused', 'wrong'].flatMap((outcome) =>
      scores.filter((score) => score.outcome === outcome),
    );
    console.log(listedScores.map(formatScore).join('\n'));
  }
  console.log(`AI_PROVIDER=${settings.provider}\n\n${formatSummary(scores)}`);
  if (scores.some((score) => score.outcome === 'wrong')) process.exitCode = 1;
} finally {
  await evaluator.terminateWorkers();
}
