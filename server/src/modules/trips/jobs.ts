import type { Job } from '../../worker.js';

export const tripJobs: Job[] = [];
