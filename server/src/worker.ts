import { setTimeout as sleep } from 'node:timers/promises';

import type { Dependencies } from './dependencies.js';

/** Periodic work. Every instance runs every job, so a job claims rows with SKIP LOCKED. */
export interface Job {
  name: string;
  /** The delay between the end of one run and the start of the next. */
  intervalMs: number;
  /** Processes the rows that are due by `dependencies.clock`. */
  run(dependencies: Dependencies): Promise<void>;
}

export interface Worker {
  /** Resolves when the runs in progress have finished. */
  stop(): Promise<void>;
}

async function pollJob(job: Job, dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error, job: job.name }, 'job failed');
    }
    // The timer rejects only when `signal` aborts, which ends the loop.
    await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Polls each job in its own loop, so that a slow job delays no other. */
export function startWorker(jobs: Job[], dependencies: Dependencies): Worker {
  const loops = jobs.map((job) => {
    const abortController = new AbortController();
    return { abortController, completion: pollJob(job, dependencies, abortController.signal) };
  });
  return {
    async stop() {
      loops.forEach((loop) => loop.abortController.abort());
      await Promise.all(loops.map((loop) => loop.completion));
    },
  };
}

/** Waits for every row before it throws the first failure, so that no work outlives the run. */
export async function processConcurrently<Row>(
  rows: Row[],
  processRow: (row: Row) => Promise<void>,
): Promise<void> {
  const results = await Promise.allSettled(rows.map(processRow));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
