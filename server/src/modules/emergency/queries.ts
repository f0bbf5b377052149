import type { Database } from '../../db/database.js';
import { createPage, type Page } from '../../http/pagination.js';
import type { AlertInput, AlertPosition } from './alertInput.js';
import type { AlertSortKey } from './schemas.js';
import type { EmergencyAlertRow } from './tables.js';

export const ALERT_PAGE_SIZE = 500;

/** Returns undefined when the user already has an alert with this `clientId`. */
export function insertAlert(
  db: Database,
  userId: string,
  { clientId, createdAt, tripId, position }: AlertInput,
  deliveredAt: Date,
): Promise<EmergencyAlertRow | undefined> {
  const user = db.selectFrom('users').where('id', '=', userId);
  const ownTrip = db.selectFrom('trips').where('id', '=', tripId).where('userId', '=', userId);
  return db
    .insertInto('emergencyAlerts')
    .values({
      ...position,
      userId,
      clientId,
      name: user.select('name'),
      phone: user.select('phone'),
      tripId: ownTrip.select('id'),
      createdAt,
      deliveredAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Returns undefined unless `position` is newer than the stored one. */
export function updateAlertPosition(
  db: Database,
  identity: Pick<EmergencyAlertRow, 'userId' | 'clientId'>,
  position: AlertPosition,
): Promise<EmergencyAlertRow | undefined> {
  return db
    .updateTable('emergencyAlerts')
    .set(position)
    .where((eb) => eb.and(identity))
    .where((eb) => eb('locatedAt', 'is', null).or('locatedAt', '<', position.locatedAt))
    .returningAll()
    .executeTakeFirst();
}

export function findAlert(
  db: Database,
  criteria: Pick<EmergencyAlertRow, 'id'> | Pick<EmergencyAlertRow, 'userId' | 'clientId'>,
): Promise<EmergencyAlertRow | undefined> {
  return db
    .selectFrom('emergencyAlerts')
    .selectAll()
    .where((eb) => eb.and(criteria))
    .executeTakeFirst();
}

/** Lists one page of the unacknowledged alerts, oldest first. */
export async function listUnacknowledgedAlerts(
  db: Database,
  cursor?: AlertSortKey,
): Promise<Page<EmergencyAlertRow>> {
  let query = db
    .selectFrom('emergencyAlerts')
    .selectAll()
    .where('acknowledgedAt', 'is', null)
    .orderBy('deliveredAt')
    .orderBy('id')
    .limit(ALERT_PAGE_SIZE + 1);
  if (cursor) {
    query = query.where((eb) =>
      eb(eb.refTuple('deliveredAt', 'id'), '>', eb.tuple(cursor.deliveredAt, cursor.id)),
    );
  }
  const alerts = await query.execute();
  return createPage(alerts, ALERT_PAGE_SIZE, ({ deliveredAt, id }) => ({ deliveredAt, id }));
}

/** Returns undefined when the alert does not exist or is already acknowledged. */
export function markAlertAcknowledged(
  db: Database,
  id: string,
  acknowledgedAt: Date,
): Promise<EmergencyAlertRow | undefined> {
  return db
    .updateTable('emergencyAlerts')
    .set({ acknowledgedAt })
    .where('id', '=', id)
    .where('acknowledgedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

export async function anonymizeAlert(db: Database, id: string): Promise<void> {
  await db
    .updateTable('emergencyAlerts')
    .set({ name: null, phone: null, tripId: null })
    .set({ lat: null, lon: null, accuracyM: null, locatedAt: null })
    .where('id', '=', id)
    .execute();
}
