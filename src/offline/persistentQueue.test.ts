import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { clearUserStorage } from './clearUserStorage';
import { getQueue, PersistentQueue } from './persistentQueue';
import { buildUserKey } from './storageKeys';

it('appends to the stored items when an item is added before they have loaded', async () => {
  const storage = createFakeStorage();
  await new PersistentQueue(storage, 'queue').addItem({ clientId: 'first' });

  const restartedQueue = new PersistentQueue(storage, 'queue');
  await restartedQueue.addItem({ clientId: 'second' });

  expect(restartedQueue.getItems()).toEqual([{ clientId: 'first' }, { clientId: 'second' }]);
});

it('keeps an item in memory when the write fails', async () => {
  const storage = createFakeStorage();
  storage.setItem.mockRejectedValue(new Error('disk full'));
  const queue = new PersistentQueue(storage, 'queue');

  await expect(queue.addItem({ clientId: 'first' })).rejects.toThrow('disk full');

  expect(queue.getItems()).toEqual([{ clientId: 'first' }]);
});

it("is empty after its user's storage is cleared", async () => {
  const storage = createFakeStorage();
  const storageKey = buildUserKey('user-1', 'queue');
  await getQueue(storage, storageKey).addItem({ clientId: 'first' });

  await clearUserStorage(storage, 'user-1');
  await getQueue(storage, storageKey).waitForStorage();

  expect(getQueue(storage, storageKey).getItems()).toEqual([]);
});
