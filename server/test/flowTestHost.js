// The app's flow tests fork this process. It owns a temporary database, and starts a server with its own clock for each
// test. It sends its control port to the parent, and cleans up when the parent disconnects.
import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { dropDatabase } from '../dev/database.js';
import { createDevDependencies } from '../dev/dependencies.js';
import { openDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { createTestDatabase } from './testDatabase.js';

const LOOPBACK_ADDRESS = { port: 0, hostname: '127.0.0.1' };

const databaseUrl = await createTestDatabase();
const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
const database = openDatabase(databaseUrl, logger);
const instancesByPort = new Map();
const getInstance = (honoContext) => instancesByPort.get(Number(honoContext.req.param('port')));

const controlApp = new Hono()
  .post('/servers', async (honoContext) => {
    const clock = { offsetMilliseconds: 0 };
    const getCurrentTime = () => new Date(Date.now() + clock.offsetMilliseconds);
    const server = await startServer(
      { ...createDevDependencies({ database, logger }), ...(await honoContext.req.json()), getCurrentTime },
      LOOPBACK_ADDRESS,
    );
    instancesByPort.set(server.port, { server, clock });
    return honoContext.json({ port: server.port });
  })
  .patch('/servers/:port', async (honoContext) => {
    const { currentTime } = await honoContext.req.json();
    getInstance(honoContext).clock.offsetMilliseconds = new Date(currentTime) - Date.now();
    return honoContext.json({});
  })
  .delete('/servers/:port', async (honoContext) => {
    const { server } = getInstance(honoContext);
    instancesByPort.delete(server.port);
    await server.close();
    return honoContext.json({});
  })
  .post('/queries', async (honoContext) => {
    const { rows } = await database.pool.query(await honoContext.req.json());
    return honoContext.json(rows);
  });

serve({ fetch: controlApp.fetch, ...LOOPBACK_ADDRESS }, ({ port }) => process.send({ port }));

await once(process, 'disconnect');
await dropDatabase(databaseUrl);
process.exit(0);
