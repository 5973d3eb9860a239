import { createAiClient } from './adapters/aiClient.js';
import { createGoogleTokenVerifier } from './adapters/googleTokenVerifier.js';
import { assertMediaDirectoryWritable, createMediaStorage } from './adapters/mediaStorage.js';
import { parseAiConfig, parseConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { startFileCleanupTimer } from './features/media/cleanup.js';
import { createClientAddressReader } from './http/clientAddress.js';
import { createLogger } from './logger.js';
import { closeOnSignals, startServer } from './server.js';

const config = parseConfig(process.env);
const aiClient = createAiClient(parseAiConfig(process.env));
const logger = createLogger(config.LOG_LEVEL);

await assertMediaDirectoryWritable(config.MEDIA_DIRECTORY);
await migrateDatabase(config.DATABASE_URL);
const database = openDatabase(config.DATABASE_URL, logger);

const dependencies = {
  database,
  logger,
  mediaStorage: createMediaStorage(config.MEDIA_DIRECTORY),
  publicUrl: config.PUBLIC_URL,
  getClientAddress: createClientAddressReader(config.TRUSTED_PROXY_COUNT),
  getCurrentTime: () => new Date(),
  verifyGoogleToken: createGoogleTokenVerifier({ clientIds: config.GOOGLE_CLIENT_IDS }),
  aiClient,
  verifyReceipt: null,
};

const server = await startServer(dependencies, { port: config.PORT });
closeOnSignals(server, dependencies);
startFileCleanupTimer(dependencies);
