export type MatchingTables = Record<never, never>;
