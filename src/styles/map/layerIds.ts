export const NATIONAL_RELIEF_SOURCE_ID = 'national-relief';
export const NATIONAL_VECTOR_SOURCE_ID = 'national-vectors';
export const CATALOG_SOURCE_ID = 'catalog';

/** Overlays that tint the land are inserted below this layer. */
export const FIRST_WATER_LAYER_ID = 'river';

/** Overlays that must not cover text are inserted below this layer. */
export const FIRST_LABEL_LAYER_ID = 'river-label';
