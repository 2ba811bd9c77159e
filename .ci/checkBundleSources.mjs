// Fails if an exported iOS or Android bundle contains a module from dev/ or a test directory.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const TOOLING_SOURCE = /^\/(dev|test|e2e)\//;
const PRODUCTION_ENTRY = '/index.ts';

const [outputDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName))).sources);

  // Proves that source paths have the form that TOOLING_SOURCE expects.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
