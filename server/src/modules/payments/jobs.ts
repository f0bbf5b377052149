import type { Job } from '../../worker.js';

export const paymentJobs: Job[] = [];
