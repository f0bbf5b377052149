import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it, vi } from 'vitest';

import { createBatchWriter } from './batchWriter.js';

describe('createBatchWriter', () => {
  it('merges the calls made during a write into the next write', async () => {
    let finishFirstWrite = () => {};
    const firstWrite = new Promise<void>((resolve) => (finishFirstWrite = resolve));
    const write = vi.fn(() => firstWrite);
    const writeItems = createBatchWriter<number>(write, 0);

    const calls = [];
    for (const item of [1, 2, 3]) {
      calls.push(writeItems([item]));
      await sleep(2);
    }
    finishFirstWrite();
    await Promise.all(calls);

    expect(write.mock.calls).toEqual([[[1]], [[2, 3]]]);
  });

  it('rejects every call of a failed batch', async () => {
    const writeItems = createBatchWriter(vi.fn().mockRejectedValue(new Error('write failed')), 0);

    const results = await Promise.allSettled([writeItems([1]), writeItems([2])]);

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  });

  it('writes only new items after a failed batch', async () => {
    const write = vi.fn().mockRejectedValueOnce(new Error('write failed'));
    const writeItems = createBatchWriter(write, 0);
    await writeItems([1]).catch(() => undefined);

    await writeItems([2]);

    expect(write).toHaveBeenLastCalledWith([2]);
  });
});
