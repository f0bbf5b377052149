import type { Generated } from 'kysely';

export const ROAD_CLASSES = ['highway', 'primary', 'secondary', 'local', 'track'] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** `forward` and `backward` are relative to the order of the line's coordinates. */
export const ROAD_DIRECTIONS = ['both', 'forward', 'backward'] as const;
export type RoadDirection = (typeof ROAD_DIRECTIONS)[number];

interface RoadTable {
  id: Generated<number>;
  source: string;
  name: string | null;
  roadClass: RoadClass;
  direction: RoadDirection;
  speedMph: number;
  geometry: string;
}

export interface RoutingTables {
  roads: RoadTable;
}
