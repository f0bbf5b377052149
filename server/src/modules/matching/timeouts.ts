import { MINUTE_MS, SECOND_MS } from '../../clock.js';

export const MATCHING_TIMEOUT_MS = 10 * MINUTE_MS;
export const OFFER_TIMEOUT_MS = 60 * SECOND_MS;
/** The interval of guide positions, so a guide who drives into range is found on the next one. */
export const RETRY_INTERVAL_MS = 5 * SECOND_MS;
