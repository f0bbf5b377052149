import type { Job } from '../../worker.js';

export const photoJobs: Job[] = [];
