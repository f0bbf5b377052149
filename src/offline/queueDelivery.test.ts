import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { PersistentQueue } from './persistentQueue';
import { startQueueDelivery } from './queueDelivery';

function createDeliveryFixture() {
  const storage = createFakeStorage();
  const queue = new PersistentQueue(storage, 'queue');
  const transmitItem = jest.fn(async () => {});
  const delivery = startQueueDelivery(queue, {
    isPending: () => true,
    async sendItem({ clientId }) {
      await transmitItem(clientId);
      await queue.removeItem(clientId);
    },
  });
  return { storage, queue, transmitItem, delivery };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not send an item before it is stored', async () => {
  const { storage, queue, transmitItem } = createDeliveryFixture();
  storage.setItem.mockReturnValue(new Promise(() => {}));

  queue.addItem({ clientId: 'first' });
  await jest.advanceTimersByTimeAsync(0);

  expect(transmitItem).not.toHaveBeenCalled();
});

it('retries a failed item before it sends a later one', async () => {
  const { queue, transmitItem } = createDeliveryFixture();
  transmitItem.mockRejectedValueOnce(new Error('offline'));

  await queue.changeItems(() => [{ clientId: 'first' }, { clientId: 'second' }]);
  await jest.advanceTimersByTimeAsync(2000);

  expect(transmitItem.mock.calls.flat()).toEqual(['first', 'first', 'second']);
});

it('doubles the retry delay', async () => {
  const { queue, transmitItem } = createDeliveryFixture();
  transmitItem.mockRejectedValue(new Error('offline'));

  await queue.addItem({ clientId: 'first' });
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

  expect(transmitItem).toHaveBeenCalledTimes(4);
});

it('retries at once when flushed', async () => {
  const { queue, transmitItem, delivery } = createDeliveryFixture();
  transmitItem.mockRejectedValueOnce(new Error('offline'));
  await queue.addItem({ clientId: 'first' });
  await jest.advanceTimersByTimeAsync(0);

  delivery.flush();
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.getItems()).toEqual([]);
});

it('sends nothing after it is stopped', async () => {
  const { queue, transmitItem, delivery } = createDeliveryFixture();

  delivery.stop();
  await queue.addItem({ clientId: 'first' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(transmitItem).not.toHaveBeenCalled();
});
