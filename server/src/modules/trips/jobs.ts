import type { DatabaseTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { type Job, processConcurrently } from '../../worker.js';
import { retryWaitingTrips } from '../matching/retries.js';
import { processDeadline } from './deadlines.js';
import type { TripRow } from './tables.js';

const CONCURRENT_TRANSACTION_COUNT = 4;

function claimDueTrip(
  transaction: DatabaseTransaction,
  dueAt: Date,
  excludedIds: string[],
): Promise<TripRow | undefined> {
  return transaction
    .selectFrom('trips')
    .selectAll()
    .where('nextDeadlineAt', '<=', dueAt)
    .$if(excludedIds.length > 0, (query) => query.where('id', 'not in', excludedIds))
    .orderBy('nextDeadlineAt')
    .orderBy('createdAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
}

/** Gives each trip its own transaction. One that fails is left for the next run and delays no other. */
async function processDueTrips({ db, clock, logger }: Dependencies): Promise<void> {
  const dueAt = clock.now();
  const failedIds: string[] = [];

  async function processNextTrip(): Promise<boolean> {
    let tripId: string | undefined;
    try {
      await db.transaction().execute(async (transaction) => {
        const trip = await claimDueTrip(transaction, dueAt, failedIds);
        if (trip) {
          tripId = trip.id;
          await processDeadline(transaction, trip, clock.now());
        }
      });
    } catch (error) {
      if (!tripId) {
        throw error;
      }
      failedIds.push(tripId);
      logger.error({ err: error, tripId }, 'trip deadline failed');
    }
    return tripId !== undefined;
  }

  async function processRemainingTrips(): Promise<void> {
    let hasClaimedTrip = true;
    while (hasClaimedTrip) {
      hasClaimedTrip = await processNextTrip();
    }
  }

  // An idle instance polls with one transaction.
  if (await processNextTrip()) {
    await processConcurrently(
      Array.from({ length: CONCURRENT_TRANSACTION_COUNT }),
      processRemainingTrips,
    );
  }
}

export const tripJobs: Job[] = [
  { name: 'retryWaitingTrips', intervalMs: 200, run: retryWaitingTrips },
  { name: 'processDueTrips', intervalMs: 200, run: processDueTrips },
];
