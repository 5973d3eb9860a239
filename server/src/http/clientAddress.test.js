import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { startHttpServer } from '../../test/httpServer.js';
import { createClientAddressReader } from './clientAddress.js';

test.each([
  [0, '192.0.2.1', '127.0.0.1'],
  [1, '192.0.2.1, 192.0.2.2', '192.0.2.2'],
  [2, '192.0.2.1, 192.0.2.2', '192.0.2.1'],
  [2, '192.0.2.1', '127.0.0.1'],
  [1, 'unknown', '127.0.0.1'],
  [1, '::ffff:192.0.2.1', '192.0.2.1'],
  [1, '2001:db8:1:2ff:a:b:c:d', '2001:db8:1:200::'],
  [1, '2001:DB8:1:0201::1', '2001:db8:1:200::'],
])('with trustedProxyCount %i, X-Forwarded-For "%s" gives %s', async (trustedProxyCount, header, expectedAddress) => {
  const getClientAddress = createClientAddressReader(trustedProxyCount);
  const app = new Hono().get('/', (honoContext) => honoContext.text(getClientAddress(honoContext)));
  const url = await startHttpServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));

  const response = await fetch(url, { headers: { 'X-Forwarded-For': header } });

  expect(await response.text()).toBe(expectedAddress);
});
