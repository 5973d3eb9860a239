import { randomUUID } from 'node:crypto';
import { MAX_DELIVERY_LOG_LENGTH } from '@truckside/domain/limits';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { createDeliveryLog } from './deliveryLog';

const emptyServerApi = { sendRequest: async ({ data }) => data };

async function createFilledLog(mutationIds) {
  const keyValueStorage = createMemoryStorage();
  const deliveryLog = createDeliveryLog({ keyValueStorage, createId: randomUUID }, 'member', emptyServerApi);
  for (const id of mutationIds) await deliveryLog.addMutation({ id });
  return { keyValueStorage, lostIds: (await deliveryLog.fetchLostMutations()).map((mutation) => mutation.id) };
}

test('a full log drops its oldest mutation', async () => {
  const mutationIds = Array.from({ length: MAX_DELIVERY_LOG_LENGTH + 1 }, () => randomUUID());

  const { keyValueStorage, lostIds } = await createFilledLog(mutationIds);

  expect(lostIds).toEqual(mutationIds.slice(1));
  expect(await keyValueStorage.getAllKeys()).toHaveLength(MAX_DELIVERY_LOG_LENGTH);
});

test('a mutation that is delivered twice keeps its first position', async () => {
  const { lostIds } = await createFilledLog(['first', 'second', 'first']);

  expect(lostIds).toEqual(['first', 'second']);
});
