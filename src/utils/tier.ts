export const HIGHEST_TIER = 3;
