import { sql } from 'kysely';

import type { Database } from '../../src/db/database.js';
import type { TripStatus } from '../../src/modules/trips/status.js';

/** Written apart from the transition table, so that a mistake in that table fails a test. */
export const LEGAL_NEXT_STATUSES: Record<TripStatus, TripStatus[]> = {
  scheduled: ['matching', 'cancelled'],
  requested: ['matching'],
  matching: ['accepted', 'no_match', 'cancelled'],
  accepted: ['guide_en_route', 'matching', 'cancelled'],
  guide_en_route: ['arrived', 'matching', 'cancelled'],
  arrived: ['in_progress', 'matching', 'cancelled'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
  no_match: [],
};

interface StatusChange {
  tripId: string;
  guideId: string | null;
  fromStatus: TripStatus;
  toStatus: TripStatus;
}

/** Adds a trigger that records every committed status change, whichever code makes it. */
export async function recordStatusChanges(db: Database) {
  await sql`
    CREATE TABLE status_changes (
      id serial, trip_id uuid, guide_id text, from_status text, to_status text
    );
    CREATE FUNCTION record_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO status_changes (trip_id, guide_id, from_status, to_status)
      VALUES (NEW.id, coalesce(NEW.guide_id, OLD.guide_id), OLD.status, NEW.status);
      RETURN NULL;
    END $$;
    CREATE TRIGGER record_status_change AFTER UPDATE ON trips
      FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION record_status_change();
  `.execute(db);
}

export async function listStatusChanges(db: Database) {
  return (await sql<StatusChange>`SELECT * FROM status_changes ORDER BY id`.execute(db)).rows;
}

export function findIllegalChanges(changes: StatusChange[]) {
  return changes.filter(
    ({ fromStatus, toStatus }) => !LEGAL_NEXT_STATUSES[fromStatus].includes(toStatus),
  );
}

/** Returns each acceptance by a guide who still held another trip. */
export function findDoubleBookings(changes: StatusChange[]) {
  const busyGuideIds = new Set();
  const doubleBookings = [];
  for (const change of changes) {
    if (change.toStatus === 'accepted') {
      if (busyGuideIds.has(change.guideId)) {
        doubleBookings.push(change);
      }
      busyGuideIds.add(change.guideId);
    } else if (['matching', 'completed', 'cancelled'].includes(change.toStatus)) {
      busyGuideIds.delete(change.guideId);
    }
  }
  return doubleBookings;
}
