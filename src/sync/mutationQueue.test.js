import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { createMutationQueue } from './mutationQueue';

/** The queue's first write is stored, and then reports an error. */
function createQueueWithFailingWrite() {
  const keyValueStorage = createMemoryStorage();
  const { multiSet } = keyValueStorage;
  jest.spyOn(keyValueStorage, 'multiSet').mockImplementationOnce(async (pairs) => {
    await multiSet(pairs);
    throw new Error('Failed to write manifest file');
  });
  return { keyValueStorage, queue: createMutationQueue({ keyValueStorage, createId: randomUUID }, 'member') };
}

test('a save that reported an error is not sent after a restart', async () => {
  const { queue } = createQueueWithFailingWrite();
  await expect(queue.addMutation({ label: 'Failed' })).rejects.toMatchObject({ code: 'storage_failed' });

  await queue.loadQueue();

  expect(queue.getValue()).toEqual([]);
});

test('a repeated save is queued once, even if the failed save could not be removed at first', async () => {
  const { keyValueStorage, queue } = createQueueWithFailingWrite();
  jest.spyOn(keyValueStorage, 'multiRemove').mockRejectedValueOnce(new Error('Failed to write manifest file'));
  await expect(queue.addMutation({ label: 'First attempt' })).rejects.toMatchObject({ code: 'storage_failed' });

  await queue.addMutation({ label: 'Second attempt' });
  await queue.loadQueue();

  expect(queue.getValue()).toMatchObject([{ label: 'Second attempt' }]);
});
