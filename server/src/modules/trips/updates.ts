import assert from 'node:assert';

import type { DatabaseTransaction } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError, ProblemError } from '../../http/problem.js';
import { buildPublishColumn, createTripEvent, type TripEvent } from '../../realtime/events.js';
import { insertStatusMessage } from '../chat/systemMessages.js';
import { retryMatchingNearGuide } from '../matching/retries.js';
import { updateTracking } from '../tracking/lifecycle.js';
import { ASSIGNED_STATUSES, type TripStatus } from './status.js';
import type { TripProgress, TripRow } from './tables.js';
import { getNextStatus, type TripAction } from './transitions.js';

/** Omit a column to keep it: `undefined` writes NULL. */
export type TripChanges = Partial<TripProgress>;

export type LockedTripCallback<Result> = (
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
) => Promise<Result>;

const lockTripQuery = prepareQuery((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('trips').selectAll().where('id', '=', id).forNoKeyUpdate(),
);

/**
 * Locks the trip until the transaction ends. Hold the lock to insert a row that belongs to the trip:
 * no foreign key stops an insert that follows the trip's deletion.
 */
export function lockTrip(
  transaction: DatabaseTransaction,
  id: string,
): Promise<TripRow | undefined> {
  return lockTripQuery.executeTakeFirst(transaction, { id });
}

/** Runs `change` in a transaction with the trip locked. Throws 404 unless `userId`, if given, owns it. */
export function changeTrip<Result>(
  { db, clock }: Pick<Dependencies, 'db' | 'clock'>,
  { id, userId }: { id: string; userId?: string },
  change: LockedTripCallback<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, id);
    if (!trip || (userId !== undefined && trip.userId !== userId)) {
      throw createNotFoundError('trip', id);
    }
    return change(transaction, trip, clock.now());
  });
}

type VersionUpdate = TripChanges & Pick<TripRow, 'id' | 'version'> & { event: TripEvent };

const updateTripQuery = prepareQuery((db, { id, event, ...changes }: Placeholders<VersionUpdate>) =>
  db
    .updateTable('trips')
    .set(changes)
    .where('id', '=', id)
    .where('version', '<', changes.version)
    .returning(buildPublishColumn(event)),
);

async function writeNextVersion(
  transaction: DatabaseTransaction,
  previous: TripRow,
  changes: TripChanges & { status?: TripStatus },
): Promise<TripRow> {
  const version = previous.version + 1;
  // The lock keeps every other column as it was read.
  const trip = { ...previous, ...changes, version };
  const event = createTripEvent(previous, trip);
  const rows = await updateTripQuery.execute(transaction, {
    ...changes,
    id: trip.id,
    version,
    event,
  });
  assert(rows.length > 0, `trip ${trip.id} is not at version ${previous.version}`);
  return trip;
}

/** Changes a locked trip within its status, increments its version and publishes it. */
export function updateTrip(
  transaction: DatabaseTransaction,
  trip: TripRow,
  changes: TripChanges = {},
): Promise<TripRow> {
  return writeNextVersion(transaction, trip, changes);
}

/** Throws 409 when the trip's status forbids `action`. */
export function requireNextStatus({ status }: TripRow, action: TripAction): TripStatus {
  const nextStatus = getNextStatus(status, action);
  if (!nextStatus) {
    throw new ProblemError(409, 'illegal_transition', `status ${status} does not allow ${action}`, {
      userMessage: 'This trip has changed, so that’s no longer possible.',
    });
  }
  return nextStatus;
}

/** Moves a locked trip along the transition table. */
export async function transitionTrip(
  transaction: DatabaseTransaction,
  previous: TripRow,
  action: TripAction,
  now: Date,
  changes: TripChanges = {},
): Promise<TripRow> {
  const status = requireNextStatus(previous, action);
  // A route search can be slow, so it precedes the write, whose trigger locks the guide's row.
  await updateTracking(transaction, { ...previous, ...changes, status }, now);
  // Deadlines end with the status that set them.
  const trip = await writeNextVersion(transaction, previous, {
    nextDeadlineAt: null,
    nextRetryAt: null,
    offerExpiresAt: null,
    ...changes,
    status,
  });
  await insertStatusMessage(transaction, previous, trip, now);
  if (previous.guideId && !ASSIGNED_STATUSES.includes(status)) {
    await retryMatchingNearGuide(transaction, previous.guideId, now);
  }
  return trip;
}

/** Moves the deadlines of a locked trip. Clients do not see them, so the version stays. */
export function postponeDeadlines(
  transaction: DatabaseTransaction,
  trip: TripRow,
  { nextDeadlineAt, nextRetryAt }: Pick<TripChanges, 'nextDeadlineAt' | 'nextRetryAt'>,
): Promise<TripRow> {
  return transaction
    .updateTable('trips')
    .set({ nextDeadlineAt, nextRetryAt })
    .where('id', '=', trip.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
