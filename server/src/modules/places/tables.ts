import type { Generated, GeneratedAlways } from 'kysely';

import type { BoundingBox } from './boundingBox.js';

export const PLACE_KINDS = ['trail', 'trailhead', 'water_access', 'campsite', 'overlook'] as const;
export const LAND_TYPES = [
  'national_park',
  'national_forest',
  'blm',
  'tribal',
  'state_park',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];
export type LandType = (typeof LAND_TYPES)[number];

interface ActivityTable {
  key: string;
  label: string;
  sortOrder: GeneratedAlways<number>;
}

interface ImportedColumns {
  id: Generated<number>;
  source: string;
  sourceId: string;
  name: string;
  /** Always `getNameWords(name)`. */
  nameWords: string[];
  /** Accepts WKT, such as `POINT(-105.5 37.7)`. */
  geometry: string;
  deletedAt: Date | null;
}

export interface LandUnitTable extends ImportedColumns {
  type: LandType;
  agency: string;
  authorizationMayBeRequired: boolean;
  lastVerifiedAt: string;
  /** Square meters. */
  area: GeneratedAlways<number>;
  bbox: GeneratedAlways<BoundingBox>;
}

export interface PlaceTable extends ImportedColumns {
  lat: GeneratedAlways<number>;
  lon: GeneratedAlways<number>;
  kind: PlaceKind;
  activities: string[];
  photos: Generated<string[]>;
  rating: Generated<number>;
  ratingCount: Generated<number>;
  trailMiles: number | null;
  elevationGainFt: number | null;
  parkingDistanceMi: number | null;
  trailGeometry: string | null;
  timeZone: string;
  landUnitId: number | null;
  /** The type of the land unit. It is set together with `landUnitId`. */
  landType: LandType | null;
}

export interface SavedPlaceTable {
  userId: string;
  placeId: number;
  createdAt: Date;
}

/** Maintained by the triggers on `places`. */
interface PlacePrefixCountTable {
  prefix: GeneratedAlways<string>;
  prefixCount: GeneratedAlways<number>;
  wordCount: GeneratedAlways<number>;
}

export interface PlaceTables {
  activities: ActivityTable;
  landUnits: LandUnitTable;
  places: PlaceTable;
  placePrefixCounts: PlacePrefixCountTable;
  savedPlaces: SavedPlaceTable;
}
