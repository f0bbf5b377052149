import { randomUUID } from 'node:crypto';

import { afterAll, expect, inject, it } from 'vitest';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { createDatabase } from '../../src/db/database.js';
import { createMigrator, migrateDatabase } from '../../src/db/migrate.js';
import { insertCharge, isPaymentBlocked } from '../../src/modules/payments/charges.js';
import type { ChargeStatus } from '../../src/modules/payments/tables.js';
import { searchPlaces } from '../../src/modules/places/search.js';
import type { TripStatus } from '../../src/modules/trips/status.js';
import { findTrip } from '../../src/modules/trips/views.js';
import { createFakeClock } from '../support/fakeClock.js';
import { createGuideInput } from '../support/guideFixture.js';
import { createPlaceFixture } from '../support/placeFixtures.js';
import { createUserFixture } from '../support/userFixture.js';

const LAST_MIGRATION_OF_VERSION_1_0_0 = '0012_notifications';

const templateUrl = inject('templateDatabaseUrl');
const databaseUrl = replaceDatabaseName(templateUrl, `${getDatabaseName(templateUrl)}_upgrade`);
await createDatabaseIfAbsent(databaseUrl);
const db = createDatabase(databaseUrl);
afterAll(async () => {
  await db.destroy();
  await dropDatabase(databaseUrl);
});

await createMigrator(db).migrateTo(LAST_MIGRATION_OF_VERSION_1_0_0);
const clock = createFakeClock();
const user = await createUserFixture({ db, clock });
const place = await createPlaceFixture(db, { name: 'Zapata Falls Trailhead' });

async function insertTrip(guideId: string, status: TripStatus) {
  const id = randomUUID();
  await db
    .insertInto('guides')
    .values(createGuideInput({ id: guideId }))
    .execute();
  await db
    .insertInto('trips')
    .values({
      id,
      clientId: id,
      userId: user.id,
      guideId,
      status,
      placeId: place.id,
      placeLat: place.lat,
      placeLon: place.lon,
      activity: 'hiking',
      groupSize: 1,
      createdAt: clock.now(),
    })
    .execute();
  return id;
}

async function insertChargedTrip(guideId: string, status: ChargeStatus) {
  const tripId = await insertTrip(guideId, 'completed');
  await insertCharge(db, { userId: user.id, tripId, kind: 'fare', amountCents: 1500 }, clock.now());
  await db.updateTable('charges').set({ status }).where('tripId', '=', tripId).execute();
  return tripId;
}

const paidTripId = await insertChargedTrip('paid', 'succeeded');
await insertChargedTrip('unpaid', 'failed');
await insertTrip('driving', 'guide_en_route');
await migrateDatabase(db);

it('marks only the guide of an unfinished trip as on a trip', async () => {
  const guides = await db.selectFrom('guides').select('id').where('isOnTrip', '=', true).execute();

  expect(guides).toEqual([{ id: 'driving' }]);
});

it('keeps the payment of a paid trip', async () => {
  expect(await findTrip(db, paidTripId, clock.now())).toMatchObject({
    chargeStatus: 'succeeded',
    chargedCard: { last4: '4242' },
  });
});

it('keeps the block of a user with a failed charge', async () => {
  expect(await isPaymentBlocked(db, user.id)).toBe(true);
});

it('finds an existing place by two of its words', async () => {
  const search = { query: 'falls zapata', activities: [], landTypes: [], limit: 1 };

  expect((await searchPlaces(db, search)).items).toMatchObject([{ name: place.name }]);
});
