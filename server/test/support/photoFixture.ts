import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import sharp from 'sharp';

import type { TestApp } from './testApp.js';

export function createImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

interface UploadOptions {
  bytes?: Buffer;
  clientId?: string;
  takenAt?: string;
}

export async function postPhoto(
  app: TestApp,
  trip: { id: string; user: { token: string } },
  { bytes, clientId = randomUUID(), takenAt = app.clock.now().toISOString() }: UploadOptions = {},
) {
  const body = new FormData();
  body.set('clientId', clientId);
  body.set('takenAt', takenAt);
  body.set(
    'file',
    new File([bytes ?? (await createImage().toBuffer())], 'photo.jpg', { type: 'image/jpeg' }),
  );
  return app.request('POST', `/trips/${trip.id}/photos`, { token: trip.user.token, body });
}

export async function listPhotoFiles(app: TestApp, userId: string) {
  const paths = await readdir(app.photoDirectory, { recursive: true });
  return paths.filter((path) => path.includes(userId) && path.endsWith('.jpg'));
}
