import './loadEnvFile.ts';
import cors from 'cors';
import { pino } from 'pino';
import { portSchema } from '../src/configuration.ts';
import { GENERATION_TIMEOUT_MS } from '../src/conversions/aiCallContext.ts';
import { createApp } from '../src/createApp.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createPool } from '../src/database/pool.ts';
import type { ServerDependencies } from '../src/dependencies.ts';
import { createFormulaEvaluator } from '../src/formula/evaluation/createFormulaEvaluator.ts';
import { createGenerator } from '../src/generation/createGenerator.ts';
import { readGeneratorSettings } from '../src/generation/generatorSettings.ts';
import { runProcess } from '../src/runProcess.ts';
import { startServer } from '../src/startServer.ts';
import { createDatabaseIfMissing, DATABASE_URL } from './databases.ts';
import { fakeGoogleProvider, fakeGoogleRouter } from './fakeGoogle.ts';
import { fakePurchaseVerifier } from './fakePurchaseVerifier.ts';
import { printingMailer } from './printingMailer.ts';
import { RELAXED_RATE_LIMITS } from './rateLimits.ts';
import { seedAccounts } from './seedAccounts.ts';
import { createDevSiteSettings } from './siteSettings.ts';

await runProcess(async () => {
  if (process.env.NODE_ENV === 'production') {
    throw new Error('The dev entry does not run with NODE_ENV=production. Use "npm start".');
  }
  const generatorSettings = readGeneratorSettings(process.env, { isProduction: false });
  const logger = pino({ level: process.env.LOG_LEVEL || 'info' });
  await createDatabaseIfMissing(DATABASE_URL);
  await migrateDatabase(DATABASE_URL, logger);

  const dependencies: ServerDependencies = {
    database: createPool(DATABASE_URL, logger),
    logger,
    generator: createGenerator(generatorSettings),
    evaluator: createFormulaEvaluator(),
    purchaseVerifier: fakePurchaseVerifier,
    mailer: printingMailer,
    googleProvider: fakeGoogleProvider,
    site: createDevSiteSettings(generatorSettings),
    rateLimits: RELAXED_RATE_LIMITS,
    generationTimeoutMs: GENERATION_TIMEOUT_MS,
    trustedProxyCount: 0,
    // Links use the address by which the client reached this server, so they open on a phone.
    getPublicUrl: (request) => `http://${request.host}`,
  };
  await dependencies.evaluator.waitUntilReady();
  await seedAccounts(dependencies);

  // The app's browser preview is served from another origin.
  const app = createApp(dependencies, [cors(), fakeGoogleRouter]);
  const server = await startServer(app, portSchema.parse(process.env.PORT), dependencies);
  logger.info({ port: server.port }, 'server listening');
  return server;
});
