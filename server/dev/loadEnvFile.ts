// Imported first by the dev entry and the scorer, because other modules read variables on load.
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();
