import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium } from 'playwright-core';
import { dropDatabase } from '../server/dev/database.js';
import { createDevDependencies } from '../server/dev/dependencies.js';
import { openDatabase } from '../server/src/db/database.js';
import { createLogger } from '../server/src/logger.js';
import { startServer } from '../server/src/server.js';
import { createTestDatabase } from '../server/test/testDatabase.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(launchOptions) {
  const candidatePaths = process.env.PATH.split(delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  assert.ok(executablePath, `PATH has none of ${CHROMIUM_NAMES.join(', ')}; install one or set CHROMIUM_PATH`);
  return chromium.launch({ executablePath, ...launchOptions });
}

/** Starts the real server on loopback, with a temporary database. */
export async function startTemporaryServer(dependencyOverrides) {
  const databaseUrl = await createTestDatabase();
  const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
  const database = openDatabase(databaseUrl, logger);
  const dependencies = { ...createDevDependencies({ database, logger }), ...dependencyOverrides };
  const server = await startServer(dependencies, { port: 0, hostname: '127.0.0.1' });
  dependencies.publicUrl = `http://127.0.0.1:${server.port}`;

  return {
    database,
    url: dependencies.publicUrl,
    fetchPath: (path, init) => fetch(dependencies.publicUrl + path, init),
    async close() {
      await server.close();
      await database.close();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Runs axe in both color schemes, and checks that nothing overflows the viewport's width. */
export async function assertAccessible(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    assert.deepEqual(
      violations.map(({ id, nodes }) => `${colorScheme}: ${id} in ${nodes[0].html}`),
      [],
    );
  }
  assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), page.viewportSize().width);
}
