export const REQUIRED_EXTENSIONS = [
  'postgis',
  'pgrouting',
  'pg_trgm',
  'cube',
  'intarray',
  'btree_gist',
  'fuzzystrmatch',
];
