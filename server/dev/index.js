import pretty from 'pino-pretty';
import { createAiClient } from '../src/adapters/aiClient.js';
import { parseAiConfig } from '../src/config.js';
import { openDatabase } from '../src/db/database.js';
import { createClientAddressReader } from '../src/http/clientAddress.js';
import { createLogger } from '../src/logger.js';
import { closeOnSignals, startServer } from '../src/server.js';
import { browserMiddleware } from './browserMiddleware.js';
import { getDatabaseUrl, prepareDatabase } from './database.js';
import { seedDemoCompany } from './demo/index.js';
import { createDevDependencies } from './dependencies.js';
import { getDevPublicUrl } from './publicUrl.js';

if (process.env.NODE_ENV === 'production') {
  console.error('The dev entry accepts test logins, so it does not start when NODE_ENV is "production".');
  process.exit(1);
}

// Request logs are off by default, because they would scroll Expo's QR code out of view.
const logger = createLogger(process.env.LOG_LEVEL ?? 'warn', pretty({ ignore: 'pid,hostname' }));
await prepareDatabase(getDatabaseUrl());
const database = openDatabase(getDatabaseUrl(), logger);

const port = Number(process.env.PORT ?? 3000);
const publicUrl = getDevPublicUrl(port);
const dependencies = { ...createDevDependencies({ database, logger, publicUrl }), middleware: browserMiddleware };
await seedDemoCompany(dependencies);

const aiClient = createAiClient(parseAiConfig(process.env)) ?? dependencies.aiClient;
const server = await startServer(
  { ...dependencies, aiClient, getClientAddress: createClientAddressReader(0) },
  { port },
);
closeOnSignals(server, dependencies);
console.log(`Truckside dev server: http://localhost:${server.port}`);
