import { addMilliseconds, DAY_MS } from '../../src/clock.js';
import type { Session } from '../../src/modules/auth/schemas.js';
import type { CardSetup } from '../../src/modules/payments/schemas.js';
import { type ApiClient, createApiClient } from '../apiClient.js';
import { APPROVED_CARD_NUMBER } from '../cardProcessor/cardValidation.js';
import { getPlaceId } from './catalog.js';
import type { SampleContext } from './context.js';
import { PAST_TRIPS } from './pastTrips.js';
import testLogins from './testLogins.json' with { type: 'json' };
import { replayTrip } from './tripReplay.js';

const RETURNING_EMAIL = 'returning@trailhail.test';
const RETURNING_ACCOUNT_AGE_DAYS = 60;

const PROFILE = { name: 'Alex Morgan', phone: '(719) 555-0142', birthDate: '1991-05-14' };
const CARD = { cardNumber: APPROVED_CARD_NUMBER, expiry: '12/45', cvc: '123' };
const FAVORITE_GUIDE_IDS = ['elena-v', 'grace-l', 'maya-r'];
const SAVED_PLACE_SOURCE_IDS = [
  'sky-pond-trail',
  'pinon-flats-campground',
  'west-spanish-peak-trail',
  'south-colony-lakes-trail',
  'zapata-falls-trail',
];

async function addCard(explorerClient: ApiClient): Promise<void> {
  const { id, formUrl } = await explorerClient.send<CardSetup>('POST', '/me/card-setups');
  const response = await fetch(formUrl, { method: 'POST', body: new URLSearchParams(CARD) });
  await response.body?.cancel();
  await explorerClient.send('POST', `/me/card-setups/${id}/confirm`);
}

async function populateAccount(context: SampleContext, explorerClient: ApiClient): Promise<void> {
  await explorerClient.send('PATCH', '/me', PROFILE);
  await addCard(explorerClient);
  for (const sourceId of SAVED_PLACE_SOURCE_IDS) {
    context.clock.advanceMinutes(1);
    await explorerClient.send('PUT', `/saved/${await getPlaceId(context.db, sourceId)}`);
  }
  for (const guideId of FAVORITE_GUIDE_IDS) {
    context.clock.advanceMinutes(1);
    await explorerClient.send('PUT', `/favorites/${guideId}`);
  }
  for (const pastTrip of PAST_TRIPS) {
    await replayTrip({ ...context, explorerClient }, pastTrip);
  }
}

export async function createTestAccounts(context: SampleContext): Promise<void> {
  const { apiUrl, clock, loadedAt } = context;
  const anonymousClient = createApiClient(apiUrl);
  for (const { email, password } of testLogins) {
    const isReturning = email === RETURNING_EMAIL;
    const ageDays = isReturning ? RETURNING_ACCOUNT_AGE_DAYS : 0;
    clock.setTime(addMilliseconds(loadedAt, -ageDays * DAY_MS));
    const { token } = await anonymousClient.send<Session>('POST', '/auth/signup', {
      email,
      password,
    });
    if (isReturning) {
      await populateAccount(context, createApiClient(apiUrl, token));
    }
  }
}
