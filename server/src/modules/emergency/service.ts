import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/problem.js';
import { publishEvents } from '../../realtime/events.js';
import type { AlertInput } from './alertInput.js';
import {
  anonymizeAlert,
  findAlert,
  insertAlert,
  markAlertAcknowledged,
  updateAlertPosition,
} from './queries.js';
import type { EmergencyAlertRow } from './tables.js';

function publishAlert(
  db: Database,
  type: 'alert_created' | 'alert_updated',
  { id, userId }: EmergencyAlertRow,
): Promise<void> {
  return publishEvents(db, [{ type, alertId: id, userId }]);
}

export async function getAlert(db: Database, id: string): Promise<EmergencyAlertRow> {
  const alert = await findAlert(db, { id });
  if (!alert) {
    throw createNotFoundError('emergency alert', id);
  }
  return alert;
}

/** Stores an alert once. A repeat returns its current state, and applies a newer position. */
export async function recordAlert(
  { db, clock }: Dependencies,
  userId: string,
  input: AlertInput,
): Promise<EmergencyAlertRow> {
  const identity = { userId, clientId: input.clientId };
  const alert = await db.transaction().execute(async (transaction) => {
    const createdAlert = await insertAlert(transaction, userId, input, clock.now());
    if (createdAlert) {
      await publishAlert(transaction, 'alert_created', createdAlert);
      return createdAlert;
    }
    const updatedAlert =
      input.position && (await updateAlertPosition(transaction, identity, input.position));
    if (updatedAlert) {
      await publishAlert(transaction, 'alert_updated', updatedAlert);
      return updatedAlert;
    }
    return findAlert(transaction, identity);
  });
  // Account deletion can remove an acknowledged alert between the statements.
  if (!alert) {
    throw createNotFoundError('emergency alert', input.clientId);
  }
  return alert;
}

export function acknowledgeAlert(
  { db, clock }: Dependencies,
  id: string,
): Promise<EmergencyAlertRow> {
  return db.transaction().execute(async (transaction) => {
    const alert = await markAlertAcknowledged(transaction, id, clock.now());
    if (alert) {
      await publishAlert(transaction, 'alert_updated', alert);
    }
    if (alert?.userId === null) {
      await anonymizeAlert(transaction, id);
    }
    return getAlert(transaction, id);
  });
}
