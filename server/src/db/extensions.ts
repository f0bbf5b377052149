export const REQUIRED_EXTENSIONS = ['postgis', 'pgrouting'];
