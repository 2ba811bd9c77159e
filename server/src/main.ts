import { pino } from 'pino';
import { createGoogleProvider } from './auth/google/createGoogleProvider.ts';
import { rejectingPurchaseVerifier } from './billing/PurchaseVerifier.ts';
import { readConfiguration } from './configuration.ts';
import { GENERATION_TIMEOUT_MS } from './conversions/aiCallContext.ts';
import { createApp } from './createApp.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createPool } from './database/pool.ts';
import type { ServerDependencies } from './dependencies.ts';
import { createFormulaEvaluator } from './formula/evaluation/createFormulaEvaluator.ts';
import { createGenerator } from './generation/createGenerator.ts';
import { createSmtpMailer } from './mail/createSmtpMailer.ts';
import { runProcess } from './runProcess.ts';
import { startServer } from './startServer.ts';

await runProcess(async () => {
  const configuration = readConfiguration(process.env);
  const logger = pino({ level: configuration.logLevel });
  await migrateDatabase(configuration.databaseUrl, logger);

  const dependencies: ServerDependencies = {
    database: createPool(configuration.databaseUrl, logger),
    logger,
    generator: createGenerator(configuration.generator),
    evaluator: createFormulaEvaluator(),
    purchaseVerifier: rejectingPurchaseVerifier,
    mailer: createSmtpMailer(configuration.smtp),
    googleProvider: configuration.google && createGoogleProvider(configuration.google),
    site: configuration.site,
    rateLimits: configuration.rateLimits,
    generationTimeoutMs: GENERATION_TIMEOUT_MS,
    trustedProxyCount: configuration.trustedProxyCount,
    getPublicUrl: () => configuration.publicUrl,
  };
  await dependencies.evaluator.waitUntilReady();
  const server = await startServer(createApp(dependencies), configuration.port, dependencies);
  logger.info({ port: server.port }, 'server listening');
  return server;
});
