import { randomUUID } from 'node:crypto';

import type { DatabaseTransaction } from '../../db/database.js';
import { getGuideDisplayName } from '../notifications/queries.js';
import type { TripStatus } from '../trips/status.js';
import type { TripRow } from '../trips/tables.js';
import { insertMessage } from './queries.js';

const STATUS_MESSAGES: Partial<Record<TripStatus, (guideName: string) => string>> = {
  matching: (guideName) => `${guideName} can’t make it. We’re finding you another guide`,
  accepted: (guideName) => `${guideName} accepted your trip`,
  guide_en_route: (guideName) => `${guideName} is on the way`,
  arrived: (guideName) => `${guideName} has arrived`,
  in_progress: () => 'Your trip has started',
  completed: () => 'Your trip has ended',
  cancelled: () => 'This trip was cancelled',
  no_match: () => 'No guide was available',
};

/** Records a status change in the trip's chat. The caller holds the lock on the trip. */
export async function insertStatusMessage(
  transaction: DatabaseTransaction,
  previousTrip: TripRow,
  trip: TripRow,
  now: Date,
): Promise<void> {
  const formatBody = STATUS_MESSAGES[trip.status];
  const isFirstMatching = trip.status === 'matching' && !trip.hasGuideWithdrawn;
  if (!formatBody || isFirstMatching) {
    return;
  }
  const guideName = await getGuideDisplayName(transaction, trip.guideId ?? previousTrip.guideId);
  await insertMessage(transaction, trip, {
    senderRole: 'system',
    clientId: randomUUID(),
    body: formatBody(guideName),
    sentAt: now,
  });
}
