import { MINUTE_MS } from '../../clock.js';
import type { Job } from '../../worker.js';
import { deleteDuePhotoFiles } from './userDeletion.js';

export const photoJobs: Job[] = [
  { name: 'deleteDuePhotoFiles', intervalMs: MINUTE_MS, run: deleteDuePhotoFiles },
];
