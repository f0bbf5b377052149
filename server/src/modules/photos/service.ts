import { randomUUID } from 'node:crypto';

import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundError, ProblemError } from '../../http/problem.js';
import { changeTrip } from '../trips/updates.js';
import { encodeImage } from './image.js';
import {
  type Photo,
  PHOTO_VARIANTS,
  type PhotoListQuery,
  type PhotoUpload,
  type PhotoVariant,
} from './schemas.js';
import type { PhotoRow } from './tables.js';

export const MAX_PHOTOS_PER_TRIP = 1000;

function getFileName(photoId: string, variant: PhotoVariant): string {
  return `${photoId}.${variant}.jpg`;
}

function serializePhoto(row: PhotoRow): Photo {
  return {
    ...row,
    url: `/photos/${row.id}/full`,
    thumbnailUrl: `/photos/${row.id}/thumbnail`,
    takenAt: row.takenAt.toISOString(),
  };
}

async function assertTripOwner(db: Database, userId: string, tripId: string): Promise<void> {
  await db
    .selectFrom('trips')
    .select('id')
    .where('id', '=', tripId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('trip', tripId));
}

async function assertBelowPhotoLimit(db: Database, tripId: string): Promise<void> {
  const { photoCount } = await db
    .selectFrom('photos')
    .select((eb) => eb.fn.countAll<number>().as('photoCount'))
    .where('tripId', '=', tripId)
    .executeTakeFirstOrThrow();
  if (photoCount >= MAX_PHOTOS_PER_TRIP) {
    throw new ProblemError(409, 'photo_limit_reached', `trip has ${photoCount} photos`, {
      userMessage: `A trip can hold up to ${MAX_PHOTOS_PER_TRIP.toLocaleString('en-US')} photos.`,
    });
  }
}

/** Writes the files before the row, so that a listed photo can always be read. */
export async function uploadPhoto(
  { db, clock, photoStorage }: Dependencies,
  userId: string,
  tripId: string,
  { clientId, takenAt, watermarked, file }: PhotoUpload,
): Promise<Photo> {
  await assertTripOwner(db, userId, tripId);
  const photoQuery = db
    .selectFrom('photos')
    .selectAll()
    .where('tripId', '=', tripId)
    .where('clientId', '=', clientId);
  const existingRow = await photoQuery.executeTakeFirst();
  if (existingRow) {
    return serializePhoto(existingRow);
  }
  await assertBelowPhotoLimit(db, tripId);

  const { width, height, files } = await encodeImage(await file.arrayBuffer());
  const id = randomUUID();
  for (const variant of PHOTO_VARIANTS) {
    await photoStorage.writeFile(userId, getFileName(id, variant), files[variant]);
  }
  await changeTrip({ db, clock }, { id: tripId }, (transaction) =>
    transaction
      .insertInto('photos')
      .values({ id, tripId, clientId, takenAt, watermarked: watermarked === 'true', width, height })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );

  const row = await photoQuery.executeTakeFirstOrThrow(() => createNotFoundError('trip', tripId));
  if (row.id !== id) {
    // A simultaneous request with the same clientId was inserted first.
    for (const variant of PHOTO_VARIANTS) {
      await photoStorage.deleteFile(userId, getFileName(id, variant));
    }
  }
  return serializePhoto(row);
}

/** Lists a trip's photos, newest first. */
export async function listPhotos(
  db: Database,
  userId: string,
  tripId: string,
  { limit, cursor }: PhotoListQuery,
): Promise<Page<Photo>> {
  await assertTripOwner(db, userId, tripId);
  let query = db.selectFrom('photos').selectAll().where('tripId', '=', tripId);
  if (cursor) {
    query = query.where((eb) => eb(eb.refTuple('takenAt', 'id'), '<', eb.tuple(...cursor)));
  }
  const rows = await query
    .orderBy('takenAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(serializePhoto), limit, (photo) => [photo.takenAt, photo.id]);
}

export async function readPhotoFile(
  { db, photoStorage }: Dependencies,
  userId: string,
  photoId: string,
  variant: PhotoVariant,
): Promise<Uint8Array<ArrayBuffer>> {
  await db
    .selectFrom('photos')
    .innerJoin('trips', 'trips.id', 'photos.tripId')
    .select('photos.id')
    .where('photos.id', '=', photoId)
    .where('trips.userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('photo', photoId));
  return photoStorage.readFile(userId, getFileName(photoId, variant));
}
