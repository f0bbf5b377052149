import type { Generated, Selectable } from 'kysely';

interface EmergencyAlertTable {
  id: Generated<string>;
  /** Null once the account is deleted. */
  userId: string | null;
  clientId: string;
  /** `name` and `phone` are copied from the user, so that they outlive the account. */
  name: string | null;
  phone: string | null;
  tripId: string | null;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  locatedAt: Date | null;
  /** On the phone's clock. */
  createdAt: Date;
  deliveredAt: Date;
  acknowledgedAt: Date | null;
}

export type EmergencyAlertRow = Selectable<EmergencyAlertTable>;

export interface EmergencyTables {
  emergencyAlerts: EmergencyAlertTable;
}
