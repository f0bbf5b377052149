import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createPlaceFixture } from '../../test/fixtures/placeFixture';
import { createListStorage } from './listStorage';

const ANDROID_MAX_VALUE_BYTE_COUNT = 2_000_000;

/** Each has the longest name in three-byte characters, and ten long photo URLs. */
const LARGE_PLACES = Array.from({ length: 1000 }, (_, index) =>
  createPlaceFixture({
    id: String(index),
    name: '山'.repeat(200),
    photos: Array(10).fill(`https://photos.test/${'a'.repeat(300)}.jpg`),
  }),
);

function createList(isWritable = () => true) {
  const storage = createFakeStorage();
  return { storage, list: createListStorage(storage, 'places', isWritable) };
}

it("stores 1,000 large places in values below Android's limit", async () => {
  const { storage, list } = createList();

  await list.writeItems(LARGE_PLACES);

  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTE_COUNT);
  expect(await list.readItems()).toEqual(LARGE_PLACES);
});

it('distinguishes an empty list from none', async () => {
  const { list } = createList();
  expect(await list.readItems()).toBeNull();

  await list.writeItems([]);

  expect(await list.readItems()).toEqual([]);
});

it('removes the chunks of the previous list', async () => {
  const { storage, list } = createList();
  await list.writeItems(['old']);

  await list.writeItems(['new']);

  expect([...storage.values.values()].join()).not.toContain('old');
});

it('keeps the previous list when a write fails', async () => {
  const { storage, list } = createList();
  await list.writeItems(['old']);
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await list.writeItems(['new']);

  expect(await list.readItems()).toEqual(['old']);
});

it('keeps the previous list when a write stops between chunks', async () => {
  const isWritable = jest.fn(() => true);
  const { list } = createList(isWritable);
  await list.writeItems(['old']);
  isWritable.mockReturnValue(false).mockReturnValueOnce(true);

  await list.writeItems(LARGE_PLACES);

  expect(await list.readItems()).toEqual(['old']);
});

it('reads a corrupt value as no list', async () => {
  const { storage, list } = createList();
  storage.values.set('places', '["pla');

  expect(await list.readItems()).toBeNull();
});
