import type { Job } from '../../worker.js';

export const trackingJobs: Job[] = [];
