import type { Job } from '../../worker.js';

export const matchingJobs: Job[] = [];
