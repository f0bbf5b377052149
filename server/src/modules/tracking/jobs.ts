import type { Job } from '../../worker.js';
import { rerouteDueTrips } from './rerouting.js';

export const trackingJobs: Job[] = [
  { name: 'rerouteDueTrips', intervalMs: 500, run: rerouteDueTrips },
];
