import { expect, test } from 'vitest';
import { lockCompany } from '../companyLock.js';
import { createOwner } from '../fixtures.js';
import { connectSession, startProductionServer } from '../serverProcess.js';
import { createRealTimeTestApp } from '../testApp.js';

test("a server that freezes during a write releases the company's lock", async () => {
  const owner = await createOwner(createRealTimeTestApp());
  const server = await startProductionServer();
  const lock = await lockCompany(owner);
  connectSession(owner, server)
    .send('POST', '/clients', { name: 'Never committed' })
    .catch(() => {});
  await lock.waitForBlockedQuery();

  server.child.kill('SIGSTOP');
  await lock.release();

  const sendWrite = async () => (await owner.send('POST', '/clients', { name: 'Elm' })).status;
  await expect.poll(sendWrite, { timeout: 30_000 }).toBe(201);
});
