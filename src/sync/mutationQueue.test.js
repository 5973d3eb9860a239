import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { createMutationQueue } from './mutationQueue';

test('a save that the user repeats after a storage error is queued once, even if the failed write was stored', async () => {
  const keyValueStorage = createMemoryStorage();
  const { multiSet } = keyValueStorage;
  const queue = createMutationQueue({ keyValueStorage, createId: randomUUID }, 'member');
  jest.spyOn(keyValueStorage, 'multiSet').mockImplementationOnce(async (pairs) => {
    await multiSet(pairs);
    throw new Error('Failed to write manifest file');
  });
  await expect(queue.addMutation({ label: 'First attempt' })).rejects.toMatchObject({ code: 'storage_failed' });

  await queue.addMutation({ label: 'Second attempt' });
  await queue.loadQueue();

  expect(queue.getValue()).toMatchObject([{ label: 'Second attempt' }]);
});
