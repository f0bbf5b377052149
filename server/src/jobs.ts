import type { Dependencies } from './dependencies.js';
import { authJobs } from './modules/auth/jobs.js';
import { paymentJobs } from './modules/payments/jobs.js';
import { photoJobs } from './modules/photos/jobs.js';
import { trackingJobs } from './modules/tracking/jobs.js';
import { tripJobs } from './modules/trips/jobs.js';
import type { Job } from './worker.js';

export const allJobs: Job[] = [
  ...tripJobs,
  ...trackingJobs,
  ...paymentJobs,
  ...photoJobs,
  ...authJobs,
];

export async function runJobsOnce(dependencies: Dependencies, jobs = allJobs): Promise<void> {
  for (const job of jobs) {
    await job.run(dependencies);
  }
}
