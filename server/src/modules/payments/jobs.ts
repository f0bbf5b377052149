import { SECOND_MS } from '../../clock.js';
import type { Job } from '../../worker.js';
import { detachDueCards } from './cardDetachment.js';
import { sendDueCharges } from './chargeWorker.js';

export const paymentJobs: Job[] = [
  { name: 'sendDueCharges', intervalMs: 250, run: sendDueCharges },
  { name: 'detachDueCards', intervalMs: 2 * SECOND_MS, run: detachDueCards },
];
