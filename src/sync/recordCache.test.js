import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { createRecordCache } from './recordCache';

const createClients = (count) => Array.from({ length: count }, () => ({ id: randomUUID(), name: 'Elm' }));
const createPage = (clients, fields) => ({
  cursor: randomUUID(),
  reset: false,
  records: { clients },
  deletedIds: {},
  ...fields,
});
const getClients = (cache) => cache.getValue().recordsByEntity.clients;

async function openCache(storage) {
  const cache = createRecordCache(storage, 'member-1');
  await cache.loadCache();
  return cache;
}

async function createFilledCache(clientCount) {
  const storage = createMemoryStorage();
  const cache = await openCache(storage);
  const clients = createClients(clientCount);
  await cache.applyPull([createPage(clients, { reset: true })]);
  return { storage, cache, clients };
}

test('one changed record rewrites one shard, then the cursor', async () => {
  const { storage, cache, clients } = await createFilledCache(2_000);
  const multiSet = jest.spyOn(storage, 'multiSet');

  await cache.applyPull([createPage([{ ...clients[0], name: 'Oak' }])]);

  const writtenKeys = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key.split('member-1/')[1]));
  expect(writtenKeys).toEqual([`clients/${clients[0].id.slice(0, 2)}`, 'cursor']);
});

test('a deleted record stays deleted when the entity grows into more shards', async () => {
  const { storage, cache, clients } = await createFilledCache(10);

  await cache.applyPull([createPage(createClients(200), { deletedIds: { clients: [clients[0].id] } })]);

  const reloadedClients = getClients(await openCache(storage));
  expect([reloadedClients.size, reloadedClients.has(clients[0].id)]).toEqual([209, false]);
});

test('a reset removes the records that it does not contain', async () => {
  const { storage, cache, clients } = await createFilledCache(3);

  await cache.applyPull([createPage([clients[0]], { reset: true })]);

  expect([...getClients(await openCache(storage)).values()]).toEqual([clients[0]]);
});

test('a pull of unchanged records keeps their identity', async () => {
  const { cache, clients } = await createFilledCache(3);
  const clientsBefore = getClients(cache);

  await cache.applyPull([createPage([{ ...clients[0] }])]);

  expect(getClients(cache)).toBe(clientsBefore);
});

test('the cursor does not advance when records cannot be saved', async () => {
  const { storage, cache } = await createFilledCache(3);
  const { cursor } = cache.getValue();
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

  await expect(cache.applyPull([createPage(createClients(1))])).rejects.toMatchObject({ code: 'storage_failed' });

  expect((await openCache(storage)).getValue().cursor).toBe(cursor);
});

test('a corrupt shard drops the cursor, so the next pull is a reset', async () => {
  const { storage } = await createFilledCache(3);

  storage.values.set('truckside/cache/v1/member-1/clients/', '[{"id":');

  expect((await openCache(storage)).getValue().cursor).toBeNull();
});

test('a late list response does not restore a deleted record', async () => {
  const { cache, clients } = await createFilledCache(1);
  await cache.applyPull([createPage([], { deletedIds: { clients: [clients[0].id] } })]);

  expect(cache.addOlderRecords('clients', clients)).toBe(0);
});

test('a record stored by a failed save stays deleted after a restart', async () => {
  const { storage, cache } = await createFilledCache(3);
  const [newClient] = createClients(1);
  const { multiSet } = storage;
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(multiSet).mockRejectedValueOnce(new Error('disk full'));
  await expect(cache.applyPull([createPage([newClient])])).rejects.toThrow();

  await cache.applyPull([createPage([], { deletedIds: { clients: [newClient.id] } })]);

  expect(getClients(await openCache(storage)).has(newClient.id)).toBe(false);
});

test('a crash while shards are merged leaves no outdated record', async () => {
  const { storage, cache, clients } = await createFilledCache(65);
  const renamedClient = { ...clients[0], name: 'Oak' };
  const deletedClient = clients.find(({ id }) => id[0] !== renamedClient.id[0]);
  const newClient = { id: `${deletedClient.id[0]}-new`, name: 'Ash' };
  const deletedIds = { clients: [deletedClient.id] };
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('crash'));
  await expect(cache.applyPull([createPage([renamedClient], { deletedIds })])).rejects.toThrow();

  await (await openCache(storage)).applyPull([createPage([renamedClient, newClient], { deletedIds })]);

  expect(getClients(await openCache(storage)).get(renamedClient.id)).toEqual(renamedClient);
});
