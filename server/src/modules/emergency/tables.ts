export type EmergencyTables = Record<never, never>;
