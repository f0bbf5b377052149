import type { Job } from '../../worker.js';

export const authJobs: Job[] = [];
